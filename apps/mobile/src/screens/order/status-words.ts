import { formatTime } from '@brickbid/domain/calendar';
import type { Market, OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';

function reopening(order: OrderDetail): string | undefined {
  const event = order.events.at(-1);
  if (!event?.from_status) return undefined;
  if (!event.actor_id) return 'The time to pay ran out, so the bid is no longer held. Bidding is open again.';
  return order.bricks_paid
    ? 'The trucker cancelled. Your bricks stay paid for and reserved, so you will pay only the new delivery fee.'
    : 'The trucker cancelled, so bidding is open again. Nothing was charged.';
}

function moneyBack(order: OrderDetail, market: Market): string {
  if (order.refunded_minor === 0) return 'Nothing was charged.';
  const inAll = formatMoney(order.refunded_minor, market);
  const closing = order.payments.find((payment) => payment.cause === order.status);
  return closing && closing.amount_minor < order.refunded_minor
    ? `${formatMoney(closing.amount_minor, market)} was refunded, which makes ${inAll} in all.`
    : `${inAll} was refunded.`;
}

/** What the order's status means for its client, where the rest of the screen doesn't already say. */
export function statusWords(order: OrderDetail, market: Market): string | undefined {
  switch (order.status) {
    case 'awaiting_bids':
      return reopening(order);
    case 'bid_accepted':
      return 'Pay to confirm the order. If the time runs out, the trucker is released.';
    case 'confirmed':
      return 'Next, the trucker loads your bricks at the yard.';
    case 'loading':
      return 'Your bricks are loaded. You can follow the truck once it leaves.';
    case 'in_transit':
      return order.arrived_at ? `The truck arrived at ${formatTime(order.arrived_at, market)}.` : undefined;
    case 'delivered':
    case 'completed':
      return undefined;
    case 'expired':
      return `No bid was taken up before bidding closed. ${moneyBack(order, market)}`;
    case 'cancelled':
      return order.cancel_reason
        ? `BrickBid cancelled this order: “${order.cancel_reason}” ${moneyBack(order, market)}`
        : moneyBack(order, market);
  }
}
