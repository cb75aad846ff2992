import type { Acceptance, ActionableOrder, ListedBid, Page } from '@brickbid/domain/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';
import { useOrderMutation } from './orders';

async function readBids(orderId: string, cursor?: string): Promise<ListedBid[]> {
  const page = await api.get<Page<ListedBid>>(`/orders/${orderId}/bids`, { limit: 100, cursor });
  return page.next_cursor ? [...page.items, ...(await readBids(orderId, page.next_cursor))] : page.items;
}

/** Every bid on an order, lowest fee first. The best rated or the earliest may be on any page. */
export const useBids = (orderId: string) =>
  useQuery({ queryKey: keys.bids(orderId), queryFn: () => readBids(orderId) });

/** Names the bid's terms as the client saw them, and is refused if they have changed. */
export const useAcceptBid = (orderId: string) =>
  useOrderMutation(orderId, ({ id, fee_minor, slot_start, slot_end }: ListedBid) => {
    const seen: Acceptance = { bid_id: id, fee_minor, slot_start, slot_end };
    return api.post<ActionableOrder>(`/orders/${orderId}/accept`, seen);
  });
