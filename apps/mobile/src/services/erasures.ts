import type { OrderDetail } from '@brickbid/domain/contract';
import { isClosed } from '@brickbid/domain/lifecycle';
import type { Instant } from '@brickbid/domain/time';
import { useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createSessionStore } from '@/stores/session-store';
import { scheduleQuery } from './jobs';
import { keys } from './keys';
import { useMarket } from './market';
import { orderQuery } from './orders';

/** The reads that can hold another person's name, site or words. */
const ABOUT_OTHERS = [keys.everyOrder, keys.truckers, keys.schedule];

const heeded = createSessionStore('erasure', { at: null as Instant | null });

/** What is on screen is read again anyway. Of the rest, work under way is saved afresh, for want of signal later. */
function forgetOthers(client: QueryClient): void {
  const saved = (queryKey: QueryKey) => client.getQueriesData({ queryKey, type: 'inactive' });
  const hadSchedule = saved(keys.schedule).length > 0;
  const underWay = saved(keys.everyOrder)
    .flatMap(([key, data]) => (data && key.at(-1) === 'detail' ? [data as OrderDetail] : []))
    .filter((order) => !isClosed(order.status));

  for (const queryKey of ABOUT_OTHERS) client.removeQueries({ queryKey, type: 'inactive' });
  for (const { id } of underWay) client.query(orderQuery(id)).catch(() => {});
  if (hadSchedule) client.query(scheduleQuery).catch(() => {});
}

/** Clears the offline cache of whoever has been erased since this device last heard from the server. */
export function useErasures(): void {
  const client = useQueryClient();
  const at = useMarket().last_erasure_at;
  useEffect(() => {
    if (at === heeded.getState().at) return;
    forgetOthers(client);
    heeded.setState({ at });
  }, [client, at]);
}
