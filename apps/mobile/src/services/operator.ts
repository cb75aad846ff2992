import type {
  ActionableOrder,
  ApprovalDecision,
  Market,
  MarketChanges,
  MarketOptions,
  NewRefund,
  Order,
  Payment,
  ResetCode,
  TruckerProfile,
  User,
} from '@brickbid/domain/contract';
import type { OrderStatus } from '@brickbid/domain/lifecycle';
import { SECOND } from '@brickbid/domain/time';
import type { Approval } from '@brickbid/domain/vocabulary';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { createSharedSessionStore } from '@/stores/session-store';
import { api } from './api';
import { ApiError } from './api-error';
import { keys } from './keys';
import { useOrderMutation } from './orders';
import { usePagedQuery } from './paging';
import { reread } from './query-client';

export const useMarketOptions = () =>
  useQuery({
    queryKey: keys.marketOptions,
    queryFn: () => api.get<MarketOptions>('/operator/market/options'),
    staleTime: 'static',
    meta: { persist: false },
  });

export function useSaveMarket() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (changes: MarketChanges) => api.patch<Market>('/operator/market', changes),
    async onSuccess(market) {
      await client.cancelQueries({ queryKey: keys.market });
      client.setQueryData(keys.market, market);
    },
  });
}

export const useTruckers = (approval: Approval) =>
  usePagedQuery<User>(
    keys.operatorTruckers({ approval }),
    '/operator/truckers',
    { approval },
    { persist: false },
  );

export function useDecideApproval(truckerId: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (decision: ApprovalDecision) =>
      api.post<TruckerProfile>(`/operator/truckers/${truckerId}/approval`, decision),
    onSuccess: () => reread(client, keys.truckers),
  });
}

export const useFoundOrders = (filter: { status?: OrderStatus; q?: string }) =>
  usePagedQuery<Order>(keys.operatorOrders(filter), '/operator/orders', filter, {
    persist: false,
    keepPrevious: Boolean(filter.q),
    // The socket tells only an order's parties that it has moved on.
    refetchInterval: 30 * SECOND,
  });

export const useForceCancel = (orderId: string) =>
  useOrderMutation(orderId, (cancellation: { reason: string; expected_refund_minor: number }) =>
    api.post<ActionableOrder>(`/operator/orders/${orderId}/cancel`, cancellation),
  );

/** By order, the key of a refund that has had no answer. A retry, even after a restart, can't refund twice. */
const refundKeys = createSharedSessionStore<Partial<Record<string, string>>>('refund-keys', {});

async function sendRefund(orderId: string, refund: NewRefund): Promise<Payment> {
  const key = refundKeys.getState()[orderId] ?? uuid();
  const forgetKey = () => refundKeys.setState({ [orderId]: undefined });
  await refundKeys.setState({ [orderId]: key });
  try {
    const headers = { 'Idempotency-Key': key };
    const payment = await api.post<Payment>(`/operator/orders/${orderId}/refunds`, refund, { headers });
    await forgetKey();
    return payment;
  } catch (error) {
    if (!(error instanceof ApiError && error.reason === 'idempotency_key_reused')) throw error;
    await forgetKey();
    const message = 'Your earlier refund did go through. If this one is due as well, send it again.';
    throw new ApiError(error.status, { reason: error.reason, message });
  }
}

export const useRefund = (orderId: string) =>
  useOrderMutation(orderId, (refund: NewRefund) => sendRefund(orderId, refund));

export const useIssueResetCode = () =>
  useMutation({
    mutationFn: (account: { email: string }) => api.post<ResetCode>('/operator/password-resets', account),
  });
