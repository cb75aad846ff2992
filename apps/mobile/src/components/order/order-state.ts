import type { OrderDetail } from '@brickbid/domain/contract';
import { isClosed } from '@brickbid/domain/lifecycle';
import type { OrderState } from '@brickbid/domain/order-rules';

/** The order as the domain's rules take it, so that the app works out amounts exactly as the server will. */
export function stateOf(order: OrderDetail): OrderState {
  return {
    ...order,
    closed_at: order.events.find((event) => isClosed(event.to_status))?.at ?? null,
    reviewed: order.review !== null,
  };
}
