import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { after, MINUTE, msBetween, SECOND } from '@brickbid/domain/time';
import type { PaymentRow } from '../../platform/database/tables';
import type { Platform } from '../../platform/platform';
import { sweepEach, type Sweep } from '../../platform/sweeps';
import { giveUpOn, settleCharge } from './charges';
import { sendRefund } from './refunds';

const LONGEST_WAIT = 5 * MINUTE;

/** While the gateway gives no answer, each wait is as long as the payment is old. */
async function askAgain(platform: Platform, payment: PaymentRow): Promise<void> {
  const { db, clock, gateway } = platform;
  await (payment.kind === 'refund'
    ? sendRefund(platform, payment)
    : clock.within(
        PAYMENT_TIMEOUT,
        settleCharge(platform, payment, (transfer) => gateway.closeCharge(transfer)),
      ));

  const wait = Math.min(msBetween(payment.at, clock.now()), LONGEST_WAIT);
  await db
    .updateTable('payments')
    .set({ settle_at: after(clock.now(), wait) })
    .where('id', '=', payment.id)
    .where('settle_at', 'is not', null)
    .execute();
}

/** Settles what a crash, a slow gateway or a lost reply left open. */
export const paymentSweep: Sweep = {
  name: 'payments',
  everyMs: SECOND,
  async run(platform) {
    const overdue = await platform.db
      .selectFrom('payments')
      .selectAll()
      .where('settle_at', '<=', platform.clock.now())
      .orderBy('settle_at')
      .execute();

    // Stock is freed first, since the gateway may keep each of the questions below waiting.
    const waiting = overdue.filter((payment) => payment.kind === 'charge' && payment.status === 'pending');
    await sweepEach(waiting, (charge) => giveUpOn(platform, charge));
    await sweepEach(overdue, (payment) => askAgain(platform, payment));
  },
};
