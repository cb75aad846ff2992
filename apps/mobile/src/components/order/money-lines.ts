import { formatFullDate, formatTime } from '@brickbid/domain/calendar';
import type { Market, Order, OrderDetail, Payment } from '@brickbid/domain/contract';
import { isClosed } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { balanceOf } from '@brickbid/domain/order-rules';

/** One line of a bill, as the screens and the printed receipt both show it. */
export interface MoneyLine {
  label: string;
  value: string;
  note?: string;
  total?: boolean;
}

export const TEST_PAYMENT = 'Test payment: no money moves';

export const DELIVERY_TO_COME: MoneyLine = { label: 'Delivery: set by the bid you choose', value: '' };

type Bricks = Pick<Order, 'quantity' | 'unit_price_minor' | 'subtotal_minor'>;

export const bricksLine = (bricks: Bricks, market: Market): MoneyLine => ({
  label: `${formatNumber(bricks.quantity, market)} × ${formatMoney(bricks.unit_price_minor, market)}`,
  value: formatMoney(bricks.subtotal_minor, market),
});

export function priceLines(order: Order, market: Market): MoneyLine[] {
  const { delivery_fee_minor: fee, total_minor: total } = order;
  const { label: note, value } = bricksLine(order, market);
  const bricks = { label: 'Subtotal', value, note };
  if (fee === null || total === null) {
    return [
      bricks,
      isClosed(order.status) ? { label: 'Delivery', value: 'No bid chosen' } : DELIVERY_TO_COME,
    ];
  }
  return [
    bricks,
    { label: 'Delivery fee', value: formatMoney(fee, market) },
    { label: 'Total', value: formatMoney(total, market), total: true },
  ];
}

/** The price, then what is left to pay of it when the bricks were paid for under an earlier trucker. */
export function dueLines(order: Order, market: Market): MoneyLine[] {
  const lines = priceLines(order, market);
  if (order.due_minor === order.total_minor) return lines;
  return [
    ...lines.map((line) => ({ ...line, total: false })),
    { label: 'Already paid', value: formatMoney(-order.subtotal_minor, market) },
    { label: 'Amount due', value: formatMoney(order.due_minor, market), total: true },
  ];
}

const REFUND_CAUSES: Record<NonNullable<Payment['cause']>, string> = {
  cancelled: 'The order was cancelled',
  expired: 'The order expired',
  trucker_cancelled: 'The trucker cancelled',
  late_payment: 'The payment came too late',
  operator: 'From BrickBid',
};

function transferLine(payment: Payment, market: Market): MoneyLine {
  const isRefund = payment.kind === 'refund';
  const name = isRefund ? 'Refund' : 'Payment';
  const when = `${formatFullDate(payment.at, market)}, ${formatTime(payment.at, market)}`;
  const why = payment.reason ?? (payment.cause && REFUND_CAUSES[payment.cause]);
  return {
    label: payment.status === 'pending' ? `${name} under way` : name,
    value: formatMoney(isRefund ? -payment.amount_minor : payment.amount_minor, market),
    note: why ? `${when} · ${why}` : when,
  };
}

/** Every charge and refund, then what they come to. A failed attempt moved nothing, so it has no line. */
export function paymentLines(order: OrderDetail, market: Market): MoneyLine[] {
  const transfers = order.payments.filter((payment) => payment.status !== 'failed');
  const lines = transfers.map((payment) => transferLine(payment, market));
  if (!transfers.some((payment) => payment.kind === 'refund')) return lines;

  const kept = order.status === 'cancelled' ? order.owed_to_trucker_minor : 0;
  const note = kept > 0 ? `${formatMoney(kept, market)} is kept for the trucker, who had loaded.` : undefined;
  const value = formatMoney(balanceOf(order), market);
  return [...lines, { label: 'Paid after refunds', value, note, total: true }];
}
