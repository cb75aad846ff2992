import { PAYMENT_TIMEOUT } from '@brickbid/domain/lifecycle';
import { after, msBetween, SECOND } from '@brickbid/domain/time';
import type { Clock } from './clock';
import type { Engine } from './database/engine';
import { prepared, type Placeholders } from './database/prepared';
import type { LedgerRow } from './database/tables';
import type { ChargeOutcome, PaymentGateway, Transfer } from './gateway';

const SLOW_ANSWER = PAYMENT_TIMEOUT + 2 * SECOND;

/** Gives the first entry made under the key. */
const recordingOnce = prepared((db, entry: Placeholders<LedgerRow>) =>
  db
    .insertInto('gateway_ledger')
    .values(entry)
    .onConflict((clash) => clash.column('key').doUpdateSet({ key: entry.key }))
    .returning(['outcome', 'answer_at']),
);

/** Moves no money. Like a real processor, it keeps its own durable record, apart from our payments. */
export function localGateway(engine: Engine, clock: Clock): PaymentGateway {
  function record({ key, order_id, amount_minor }: Transfer, outcome: LedgerRow['outcome'], delay = 0) {
    const entry = { key, order_id, amount_minor, outcome, answer_at: after(clock.now(), delay) };
    return engine.transactionOfOne((db) => recordingOnce(db, entry).executeTakeFirstOrThrow());
  }

  async function answerTo(entry: Pick<LedgerRow, 'outcome' | 'answer_at'>): Promise<ChargeOutcome> {
    const wait = Math.min(msBetween(clock.now(), entry.answer_at), SLOW_ANSWER);
    if (wait > 0) await clock.timer(wait).rung;
    return entry.outcome === 'charged' ? 'succeeded' : 'declined';
  }

  return {
    test: true,
    async charge(transfer, method) {
      const outcome = method === 'test_decline' ? 'declined' : 'charged';
      return answerTo(await record(transfer, outcome, method === 'test_slow' ? SLOW_ANSWER : 0));
    },
    closeCharge: async (transfer) => answerTo(await record(transfer, 'declined')),
    async refund(transfer) {
      await record(transfer, 'refunded');
    },
  };
}
