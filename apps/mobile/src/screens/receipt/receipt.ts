import { formatFullDate } from '@brickbid/domain/calendar';
import type { Market, OrderDetail } from '@brickbid/domain/contract';
import { STATUS_LABELS } from '@brickbid/domain/lifecycle';
import { formatSize } from '@brickbid/domain/product-facts';
import { siteName } from '@/components/order/DeliveryFacts';
import { paymentLines, priceLines, TEST_PAYMENT, type MoneyLine } from '@/components/order/money-lines';

/** What the screen shows and the printed page holds. */
export interface Receipt {
  title: string;
  warning: string | undefined;
  parts: { title: string; lines: MoneyLine[] }[];
}

export function receiptOf(order: OrderDetail, market: Market): Receipt {
  const facts = {
    Ordered: formatFullDate(order.created_at, market),
    Status: STATUS_LABELS[order.status],
    Client: [order.client.name, order.client.company].filter(Boolean).join(', '),
    'Job reference': order.job_reference,
    Site: siteName(order),
    'Delivery date': formatFullDate(order.delivered_at ?? order.wanted_date, market),
    Trucker: order.trucker?.name,
  };
  const brick = { label: 'Brick', value: `${order.product.name}, ${formatSize(order.product)}` };

  return {
    title: `Receipt ${order.reference}`,
    warning: order.test_payments ? TEST_PAYMENT : undefined,
    parts: [
      { title: `Price in ${market.currency}, tax included`, lines: [brick, ...priceLines(order, market)] },
      { title: 'Payments and refunds', lines: paymentLines(order, market) },
      {
        title: 'Order',
        lines: Object.entries(facts).flatMap(([label, value]) => (value ? [{ label, value }] : [])),
      },
    ],
  };
}
