import type { ActionableOrder, Step } from '@brickbid/domain/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from './api';
import { rereadOrder } from './query-client';

/** Takes a step of the delivery. It stays pending until the order has been read again, whatever the answer. */
export function useStep(orderId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (step: Step) => api.post<ActionableOrder>(`/orders/${orderId}/steps`, step),
    onSettled: (_order, error) => (error?.offline ? undefined : rereadOrder(client, orderId)),
  });
}
