import type { OrderDetail } from '@brickbid/domain/contract';
import type { OrderStatus } from '@brickbid/domain/lifecycle';
import { formatMoney, type MoneyStyle } from '@brickbid/domain/money';
import { settlementFor } from '@brickbid/domain/order-rules';
import type { MoneyLine } from '@/components/order/money-lines';

/** What cancelling would give back at each stage, once the amount due has been paid. */
export function cancellationTerms(order: OrderDetail, style: MoneyStyle): MoneyLine[] {
  const paid = { ...order, charged_minor: order.charged_minor + order.due_minor };
  const cancellingAt = (status: OrderStatus) => settlementFor('cancel', { ...paid, status });
  const loaded = cancellingAt('loading');
  return [
    { label: 'Before loading', value: `${formatMoney(cancellingAt('confirmed').refund, style)} back` },
    {
      label: 'Once loaded',
      value: `${formatMoney(loaded.refund, style)} back`,
      note: `The trucker keeps ${formatMoney(loaded.kept, style)}. Once the truck has left, you can’t cancel.`,
    },
  ];
}
