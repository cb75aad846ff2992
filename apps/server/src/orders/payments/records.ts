import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { after } from '@brickbid/domain/time';
import type { Db } from '../../platform/database/engine';
import { inserter } from '../../platform/database/inserts';
import { prepared, type Placeholders } from '../../platform/database/prepared';
import type { PaymentRow } from '../../platform/database/tables';
import { earlierRecord, type RequestMark } from '../../platform/idempotency';
import { newId } from '../../platform/ids';
import type { OrderChange } from '../lifecycle/change';

export function readPayment(db: Db, id: string): Promise<PaymentRow> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

const paymentWithKey = prepared(
  (db, { orderId, kind, key }: Placeholders<{ orderId: string; kind: PaymentRow['kind']; key: string }>) =>
    db
      .selectFrom('payments')
      .selectAll()
      .where('order_id', '=', orderId)
      .where('kind', '=', kind)
      .where('idempotency_key', '=', key),
);

export function earlierPayment({ tx, order }: OrderChange, kind: PaymentRow['kind'], mark: RequestMark) {
  return earlierRecord(mark, (key) =>
    paymentWithKey(tx.db, { orderId: order.id, kind, key }).executeTakeFirst(),
  );
}

const insertPayments = inserter('payments');

/** Records the intent before the gateway is called, so that a sweep can settle whatever a crash leaves. */
export function recordIntent(
  { tx, order }: OrderChange,
  details: Pick<PaymentRow, 'kind' | 'amount_minor'> & Partial<PaymentRow>,
): PaymentRow {
  const payment: PaymentRow = {
    id: newId(),
    order_id: order.id,
    status: 'pending',
    method: null,
    cause: null,
    reason: null,
    author_id: null,
    idempotency_key: null,
    request_hash: null,
    settle_at: after(tx.now, PAYMENT_TIMEOUT),
    at: tx.now,
    ...details,
  };
  insertPayments(tx, [payment]);
  return payment;
}
