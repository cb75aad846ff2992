import type { Dispute, DisputeClosing } from '@brickbid/domain/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { rereadOrder } from './query-client';

export const useDisputes = (status: Dispute['status']) =>
  usePagedQuery<Dispute>(keys.disputes({ status }), '/operator/disputes', { status }, { persist: false });

export function useReportProblem(orderId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (report: { text: string }) => api.post<Dispute>(`/orders/${orderId}/disputes`, report),
    onSuccess: () => rereadOrder(client, orderId),
  });
}

export function useCloseDispute({ id, order_id }: Dispute) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (closing: DisputeClosing) => api.post<Dispute>(`/operator/disputes/${id}/close`, closing),
    onSuccess: () => rereadOrder(client, order_id),
  });
}
