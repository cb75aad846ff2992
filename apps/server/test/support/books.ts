import { BOOKED_STATUSES } from '@brickbid/domain/lifecycle';
import { overlaps, type Slot } from '@brickbid/domain/slots';
import { expect } from 'vitest';
import type { Db } from '../../src/platform/database/engine';

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** Reads the books at one instant, though payments may be settling meanwhile. */
function readBooks(db: Db, engine: string) {
  const snapshot =
    engine === 'postgres' ? db.transaction().setIsolationLevel('repeatable read') : db.transaction();
  return snapshot.execute(async (tx) => ({
    products: await tx.selectFrom('products').selectAll().execute(),
    orders: await tx.selectFrom('orders').selectAll().execute(),
    bids: await tx.selectFrom('bids').selectAll().execute(),
    payments: await tx.selectFrom('payments').selectAll().execute(),
    ledger: await tx.selectFrom('gateway_ledger').selectAll().execute(),
  }));
}

/** What must hold whatever has happened. `stockedWith` is what each product began with. Gives the books. */
export async function expectBooksToBalance({ db, name }: { db: Db; name: string }, stockedWith: number) {
  const books = await readBooks(db, name);
  const { products, orders, bids, payments, ledger } = books;

  for (const product of products) {
    const held = orders.filter((order) => order.product_id === product.id && order.stock_held);
    expect(product.stock).toBeGreaterThanOrEqual(0);
    expect(product.stock + sum(held.map((order) => order.quantity))).toBe(stockedWith);
  }

  for (const order of orders) {
    const own = payments.filter((payment) => payment.order_id === order.id);
    const charges = own.filter(
      ({ kind, status }) => kind === 'charge' && ['success', 'refunded'].includes(status),
    );
    const refunds = own.filter(({ kind }) => kind === 'refund');
    expect(order.charged_minor).toBe(sum(charges.map((charge) => charge.amount_minor)));
    expect(order.refunded_minor).toBe(sum(refunds.map((refund) => refund.amount_minor)));
    expect(order.refunded_minor).toBeLessThanOrEqual(order.charged_minor);

    const pending = own.filter(({ kind, status }) => kind === 'charge' && status === 'pending');
    expect(pending.map((charge) => charge.id)).toEqual(
      order.pending_payment_id ? [order.pending_payment_id] : [],
    );
    if (!order.bricks_paid || order.status === 'expired')
      expect(order.refunded_minor).toBe(order.charged_minor);
    if (!order.closed_at) expect(order.stock_held).toBe(order.bricks_paid || pending.length > 0);

    const bidsWith = (status: string) =>
      bids.filter((bid) => bid.order_id === order.id && bid.status === status);
    expect(bidsWith('accepted').map((bid) => bid.id)).toEqual(
      order.accepted_bid_id ? [order.accepted_bid_id] : [],
    );
    expect(order.bid_count).toBe(bidsWith('active').length);
  }

  const entries = new Map(ledger.map((entry) => [entry.key, entry]));
  for (const payment of payments) {
    const entry = entries.get(payment.id);
    entries.delete(payment.id);
    if (payment.settle_at !== null) continue;
    const outcome =
      payment.kind === 'refund' ? 'refunded' : payment.status === 'failed' ? 'declined' : 'charged';
    expect(entry).toMatchObject({ outcome, amount_minor: payment.amount_minor, order_id: payment.order_id });
  }
  expect([...entries.keys()], 'transfers that no payment accounts for').toEqual([]);

  const booked = orders.filter((order) => BOOKED_STATUSES.includes(order.status));
  for (const one of booked) {
    const clashes = booked.filter(
      (other) => other.trucker_id === one.trucker_id && overlaps(one as Slot, other as Slot),
    );
    expect(clashes.map((order) => order.id)).toEqual([one.id]);
  }
  return books;
}
