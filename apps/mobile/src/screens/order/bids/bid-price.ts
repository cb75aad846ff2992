import type { ListedBid, OrderDetail } from '@brickbid/domain/contract';
import { dueOn } from '@brickbid/domain/order-rules';

/** The order as it would stand with this bid accepted. */
export function withBid(order: OrderDetail, bid: ListedBid) {
  const accepted = { status: 'bid_accepted', delivery_fee_minor: bid.fee_minor } as const;
  return {
    ...order,
    ...accepted,
    total_minor: order.subtotal_minor + bid.fee_minor,
    due_minor: dueOn({ ...order, ...accepted }),
  };
}
