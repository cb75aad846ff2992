import type { OrderDetail } from '@brickbid/domain/contract';
import type { PropsWithChildren } from 'react';
import { useMarket } from '@/services/market';
import { Divider } from '../card/Card';
import { Section } from '../card/Section';
import { BrickSummary } from './BrickSummary';
import { paymentLines, priceLines } from './money-lines';
import { MoneyLines } from './MoneyLines';

/** The bricks, their price, and every charge and refund. Children go at the foot of the card. */
export function OrderMoney({ order, children }: PropsWithChildren<{ order: OrderDetail }>) {
  const market = useMarket();
  const payments = paymentLines(order, market);
  return (
    <Section title="Bricks and price">
      <BrickSummary brick={order.product} />
      <MoneyLines lines={priceLines(order, market)} />
      {payments.length > 0 && (
        <>
          <Divider />
          <MoneyLines lines={payments} />
        </>
      )}
      {children}
    </Section>
  );
}
