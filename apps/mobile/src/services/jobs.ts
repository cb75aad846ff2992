import type { Bid, BidOffer, Job, JobDetail, Order, OwnBid, Page } from '@brickbid/domain/contract';
import { SECOND } from '@brickbid/domain/time';
import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { rereadOrder } from './query-client';

/** New jobs are announced, but a trucker isn't told of rivals' bids, nor of a job taken that they didn't bid on. */
const RECHECK_INTERVAL = 30 * SECOND;

export function useJobs() {
  const query = usePagedQuery<Job>(keys.jobs, '/jobs');
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      const recheck = () => void refetch({ cancelRefetch: false });
      recheck();
      const timer = setInterval(recheck, RECHECK_INTERVAL);
      return () => clearInterval(timer);
    }, [refetch]),
  );
  return query;
}

export const useJob = (id: string) =>
  useQuery({
    queryKey: keys.job(id),
    queryFn: () => api.get<JobDetail>(`/jobs/${encodeURIComponent(id)}`),
    refetchInterval: RECHECK_INTERVAL,
  });

export const useOwnBids = () => usePagedQuery<OwnBid>(keys.ownBids, '/me/bids');

async function activeOrders(cursor?: string): Promise<Order[]> {
  const page = await api.get<Page<Order>>('/orders', { state: 'active', limit: 100, cursor });
  return page.next_cursor ? [...page.items, ...(await activeOrders(page.next_cursor))] : page.items;
}

/** Every page at once, since the server lists by age and a schedule runs by slot. */
export const scheduleQuery = queryOptions({ queryKey: keys.schedule, queryFn: () => activeOrders() });

export const useSchedule = () => useQuery(scheduleQuery);

function useBidChange<Input>(jobId: string, send: (path: string, input: Input) => Promise<Bid>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(`/orders/${jobId}/bid`, input),
    onSuccess(my_bid) {
      client.setQueryData<JobDetail>(keys.job(jobId), (job) => job && { ...job, my_bid });
    },
    onSettled: () => void rereadOrder(client, jobId),
  });
}

export const usePutBid = (jobId: string) => useBidChange<BidOffer>(jobId, api.put);

export const useWithdrawBid = (jobId: string) => useBidChange<undefined>(jobId, api.delete);
