import type { Market } from '@brickbid/domain/contract';
import { instantAt, MINUTE, type Instant } from '@brickbid/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { send } from './http';
import { keys } from './keys';
import { useSignedIn } from './signed-in';

/** For screens that may be seen signed out, which don't wait for it. */
export const useMarketQuery = () =>
  useQuery({ queryKey: keys.market, queryFn: () => send<Market>({ url: '/market' }) });

export const useMarket = (): Market => useSignedIn().market;

/** The time by the server's clock, renewed at an interval. */
export function useNow(intervalMs = MINUTE): Instant {
  const { market, marketReadAt } = useSignedIn();
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return instantAt(Date.parse(market.now) + Math.max(0, deviceNow - marketReadAt));
}
