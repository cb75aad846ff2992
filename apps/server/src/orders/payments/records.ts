import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { after } from '@brickbid/domain/time';
import type { Db } from '../../platform/database/engine';
import type { PaymentRow } from '../../platform/database/tables';
import { earlierRecord, type RequestMark } from '../../platform/idempotency';
import { newId } from '../../platform/ids';
import type { OrderChange } from '../lifecycle/change';

export function readPayment(db: Db, id: string): Promise<PaymentRow> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function earlierPayment({ tx, order }: OrderChange, kind: PaymentRow['kind'], mark: RequestMark) {
  return earlierRecord(mark, (key) =>
    tx.db
      .selectFrom('payments')
      .selectAll()
      .where((eb) => eb.and({ order_id: order.id, kind, idempotency_key: key }))
      .executeTakeFirst(),
  );
}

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
  tx.write(tx.db.insertInto('payments').values(payment));
  return payment;
}
