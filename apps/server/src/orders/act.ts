import type { ActionableOrder } from '@brickbid/domain/contract';
import type { Party } from '@brickbid/domain/lifecycle';
import { balanceOf } from '@brickbid/domain/order-rules';
import type { Caller } from '../platform/http/api';
import type { Platform } from '../platform/platform';
import type { OrderChange } from './lifecycle/change';
import { changeOrder } from './lifecycle/change-order';
import { requireParty } from './parties';
import { moneyShownToTrucker, toActionableOrder } from './views';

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
    const { order, tx } = change;
    const before = { ...order };
    await work(change, party);
    const view = toActionableOrder(order, party, tx.now);
    const gaveUp = party === 'trucker' && order.trucker_id === null;
    return gaveUp ? { ...view, ...moneyShownToTrucker(before, balanceOf(order)), actions: [] } : view;
  });
}
