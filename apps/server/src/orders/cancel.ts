import type { Party } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { CANCEL_MOVE, settlementFor } from '@brickbid/domain/order-rules';
import { conflict } from '../platform/refusal';
import type { OrderChange } from './lifecycle/change';
import { applyMove, requireMove } from './lifecycle/moves';

export async function cancelOrder(
  change: OrderChange,
  party: Party,
  actorId: string,
  expectedRefund?: number,
) {
  const move = CANCEL_MOVE[party];
  requireMove(move, change.order);
  const { refund } = settlementFor(move, change.order);
  if (expectedRefund !== undefined && expectedRefund !== refund) {
    const message = `The refund would now be ${formatMoney(refund, change.tx.market)}. Nothing was cancelled.`;
    throw conflict({ reason: 'refund_changed', message }, { refund_minor: refund });
  }
  await applyMove(change, move, actorId);
}
