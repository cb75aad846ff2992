import type { ActionableOrder, NewOrder, Order, OrderDetail, Page, Site } from '@brickbid/domain/contract';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { rereadOrder } from './query-client';

export const orderQuery = (id: string) =>
  queryOptions({
    queryKey: keys.orderDetail(id),
    queryFn: () => api.get<OrderDetail>(`/orders/${encodeURIComponent(id)}`),
  });

export const useOrder = (id: string) => useQuery(orderQuery(id));

interface OrderFilter {
  state?: 'active' | 'past';
  q?: string;
}

export const useOrders = (filter: OrderFilter = {}) =>
  usePagedQuery<Order>(keys.orders(filter), '/orders', filter, {
    persist: !filter.q,
    keepPrevious: Boolean(filter.q),
  });

export const useEarlierSites = () =>
  useQuery({ queryKey: keys.sites, queryFn: async () => (await api.get<Page<Site>>('/me/sites')).items });

export const postOrder = (request: NewOrder, key: string) =>
  api.post<ActionableOrder>('/orders', request, { headers: { 'Idempotency-Key': key } });

/** A write to one order. Whatever the answer, it stays pending until the order has been read again. */
export function useOrderMutation<Input, Result>(id: string, write: (input: Input) => Promise<Result>) {
  const client = useQueryClient();
  return useMutation({ mutationFn: write, onSettled: () => rereadOrder(client, id) });
}

/** For the client or the assigned trucker. Refused if the refund is no longer the one they saw. */
export const useCancelOrder = (id: string) =>
  useOrderMutation(id, (seen: { expected_refund_minor?: number }) =>
    api.post<ActionableOrder>(`/orders/${id}/cancel`, seen),
  );
