import type { ActionableOrder } from '@brickbid/domain/contract';
import type { Party } from '@brickbid/domain/lifecycle';
import type { Caller } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import type { OrderChange } from './lifecycle/change';
import { changeOrder } from './lifecycle/change-order';
import { requireParty } from './parties';
import { toActionableOrder } from './views';

type PartyWork<T> = (change: OrderChange, party: Party) => Promise<T>;

/** Changes an order for one of its parties. */
export function changeOwnOrder<T>(
  platform: Platform,
  caller: Caller,
  orderId: string,
  work: PartyWork<T>,
): Promise<T> {
  return changeOrder(platform, orderId, (change) => work(change, requireParty(caller, change.order)));
}

/** The same, answering with the order as the caller may now see it. */
export function actOnOrder(
  platform: Platform,
  caller: Caller,
  orderId: string,
  work: PartyWork<void>,
): Promise<ActionableOrder> {
  return changeOwnOrder(platform, caller, orderId, async (change, party) => {
    await work(change, party);
    return toActionableOrder(change.order, party, change.tx.now);
  });
}
