import type { Acceptance } from '@brickbid/domain/contract';
import { TIME_TO_PAY } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { formatSlot } from '@brickbid/domain/slots';
import { after } from '@brickbid/domain/time';
import { lockTrucker } from '../../accounts/truckers';
import { readProduct } from '../../catalogue/products';
import { shortOfStock } from '../../catalogue/stock';
import { prepared, type Placeholders } from '../../platform/database/prepared';
import { conflict, found } from '../../platform/refusal';
import type { OrderChange } from '../lifecycle/change';
import { applyMove, requireMove } from '../lifecycle/moves';
import { clashWith, obstacleToAccept } from './eligibility';
import { sameTerms } from './offers';

const bidOn = prepared((db, { orderId, id }: Placeholders<{ orderId: string; id: string }>) =>
  db.selectFrom('bids').selectAll().where('id', '=', id).where('order_id', '=', orderId),
);

export async function acceptBid(change: OrderChange, seen: Acceptance): Promise<void> {
  const { tx, order } = change;
  requireMove('accept', order);
  const bid = found(await bidOn(tx.db, { orderId: order.id, id: seen.bid_id }).executeTakeFirst(), 'bid');
  const { fee_minor, slot_start, slot_end } = bid;
  if (bid.status !== 'active')
    throw conflict({ reason: 'bid_not_active', message: 'This bid is no longer open.' });
  if (!sameTerms(bid, seen)) {
    const message = `The trucker has changed this bid. It is now ${formatMoney(fee_minor, tx.market)} for ${formatSlot(bid, tx.market)}.`;
    throw conflict({ reason: 'bid_changed', message }, { fee_minor, slot_start, slot_end });
  }

  // Without this lock, two clients could each find the same trucker free.
  const [trucker, clash, { stock }] = await Promise.all([
    lockTrucker(tx, bid.trucker_id),
    clashWith(tx.db, bid.trucker_id, bid),
    readProduct(tx.db, order.product_id),
  ]);
  const obstacle = obstacleToAccept(trucker, bid, clash ? [clash] : []);
  if (obstacle) throw conflict(obstacle);
  if (!order.stock_held && stock < order.quantity) throw shortOfStock(tx, stock);

  order.accepted_bid_id = bid.id;
  order.trucker_id = bid.trucker_id;
  order.delivery_fee_minor = fee_minor;
  order.slot_start = slot_start;
  order.slot_end = slot_end;
  order.pay_by = after(tx.now, TIME_TO_PAY);
  await applyMove(change, 'accept', order.client_id);
}
