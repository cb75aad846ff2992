import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { SECOND } from '@brickbid/domain/time';
import { sweepEach, type Sweep } from '../../platform/sweeps';
import { giveUpOn, settleCharge } from './charges';
import { sendRefund } from './refunds';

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
    await sweepEach(overdue, (payment) =>
      payment.kind === 'refund'
        ? sendRefund(platform, payment)
        : platform.clock.within(PAYMENT_TIMEOUT, settleCharge(platform, payment)),
    );
  },
};
