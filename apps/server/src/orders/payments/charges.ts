import type { NewPayment } from '@brickbid/domain/contract';
import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { dueOn } from '@brickbid/domain/order-rules';
import { after, type Instant } from '@brickbid/domain/time';
import { prepared, type Placeholders } from '../../platform/database/prepared';
import type { PaymentRow } from '../../platform/database/tables';
import type { ChargeOutcome, Transfer } from '../../platform/gateway';
import type { Caller } from '../../platform/http/api';
import type { RequestMark } from '../../platform/idempotency';
import type { Platform } from '../../platform/platform';
import { conflict } from '../../platform/refusal';
import { changeOwnOrder } from '../act';
import type { OrderChange } from '../lifecycle/change';
import { changeOrder } from '../lifecycle/change-order';
import { applyMove, requireMove } from '../lifecycle/moves';
import { holdStock } from '../lifecycle/stock';
import { failAttempt } from './attempts';
import { earlierPayment, readPayment, recordIntent } from './records';
import { promiseRefund } from './refunds';
import { toTransfer } from './views';

const timedOut = (charge: PaymentRow, now: Instant) => now >= after(charge.at, PAYMENT_TIMEOUT);

async function startCharge(change: OrderChange, request: NewPayment, mark: RequestMark): Promise<PaymentRow> {
  const { tx, order } = change;
  requireMove('confirm', order);
  if (order.pending_payment_id && !timedOut(await readPayment(tx.db, order.pending_payment_id), tx.now)) {
    throw conflict({ reason: 'payment_pending', message: 'A payment for this order is already under way.' });
  }
  await failAttempt(change);

  const amount_minor = dueOn(order);
  if ((request.expected_amount_minor ?? amount_minor) !== amount_minor) {
    const message = `The amount due is now ${formatMoney(amount_minor, tx.market)}. Nothing was charged.`;
    throw conflict({ reason: 'amount_changed', message }, { due_minor: amount_minor });
  }
  const charge = recordIntent(change, {
    ...mark,
    kind: 'charge',
    amount_minor,
    method: request.method,
  });
  order.pending_payment_id = charge.id;
  // Last, since everyone who is buying this product waits for its row.
  await holdStock(change);
  return charge;
}

const settlingOnce = prepared((db, { id, status }: Placeholders<Pick<PaymentRow, 'id' | 'status'>>) =>
  db
    .updateTable('payments')
    .set({ status, settle_at: null })
    .where('id', '=', id)
    .where('settle_at', 'is not', null)
    .returningAll(),
);

/** Records the gateway's answer, once, however late it comes and however many callers hear it. */
async function recordAnswer(
  change: OrderChange,
  charge: PaymentRow,
  succeeded: boolean,
): Promise<PaymentRow> {
  const { tx, order } = change;
  const isPending = order.pending_payment_id === charge.id;
  const confirms = succeeded && isPending && !timedOut(charge, tx.now);
  if (isPending && !confirms) await failAttempt(change);

  const status = confirms ? 'success' : succeeded ? 'refunded' : 'failed';
  const settled = await settlingOnce(tx.db, { id: charge.id, status }).executeTakeFirst();
  if (!settled) return readPayment(tx.db, charge.id);

  if (succeeded) order.charged_minor += charge.amount_minor;
  if (confirms) {
    order.pending_payment_id = null;
    await applyMove(change, 'confirm', order.client_id);
    order.bricks_paid = true;
  } else if (succeeded) {
    await promiseRefund(change, { amount_minor: charge.amount_minor, cause: 'late_payment' });
  }
  return settled;
}

/** Puts a question to the gateway and records the answer. Undefined if the charge is still unsettled. */
export async function settleCharge(
  platform: Platform,
  charge: PaymentRow,
  ask: (transfer: Transfer) => Promise<ChargeOutcome>,
): Promise<PaymentRow | undefined> {
  try {
    const succeeded = (await ask(await toTransfer(platform, charge))) === 'succeeded';
    return await changeOrder(platform, charge.order_id, (change) => recordAnswer(change, charge, succeeded));
  } catch (err) {
    platform.log.warn({ err, payment: charge.id }, 'A charge is not settled yet');
    return undefined;
  }
}

export function giveUpOn(platform: Platform, charge: PaymentRow): Promise<PaymentRow> {
  return changeOrder(platform, charge.order_id, async (change) => {
    if (change.order.pending_payment_id === charge.id) await failAttempt(change);
    return readPayment(change.tx.db, charge.id);
  });
}

/** The gateway is called between two transactions, never inside one. */
export async function pay(
  platform: Platform,
  caller: Caller,
  orderId: string,
  request: NewPayment,
  mark: RequestMark,
) {
  const { charge, isRepeat } = await changeOwnOrder(platform, caller, orderId, async (change) => {
    const earlier = await earlierPayment(change, 'charge', mark);
    return { charge: earlier ?? (await startCharge(change, request, mark)), isRepeat: earlier !== undefined };
  });
  if (isRepeat) return charge;

  // A lost reply is asked for again at once, under the same key.
  const attempt = () =>
    settleCharge(platform, charge, (transfer) => platform.gateway.charge(transfer, request.method));
  const settling = attempt().then((settled) => settled ?? attempt());
  return (await platform.clock.within(PAYMENT_TIMEOUT, settling)) ?? giveUpOn(platform, charge);
}
