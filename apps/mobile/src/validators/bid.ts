import type { JobDetail, Market } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { feeProblem } from '@brickbid/domain/pricing';
import { formatSlot, overlaps, slotProblem, type Slot } from '@brickbid/domain/slots';
import { after, type Instant } from '@brickbid/domain/time';
import { number, object, string } from 'yup';
import { optionalText, typedMoney } from './rules';

export interface BidValues {
  fee_minor: string;
  slot_start: Instant;
  /** Held in place of the end, so that moving the start moves the whole slot. */
  length_ms: number;
  note: string;
}

export const slotFrom = (start: Instant, lengthMs: number): Slot => ({
  slot_start: start,
  slot_end: after(start, lengthMs),
});

/** Why the trucker can't offer this slot for the job. */
export function slotFault(slot: Slot, job: JobDetail, market: Market): string | undefined {
  const clash = job.booked.find((booking) => overlaps(booking, slot));
  return clash
    ? `That slot overlaps your job ${clash.reference} (${formatSlot(clash, market)}).`
    : slotProblem(slot, job.wanted_date, market)?.message;
}

export const bidSchema = (job: JobDetail, market: Market) =>
  object({
    fee_minor: typedMoney(
      { label: 'Fee', problem: (minor) => feeProblem(minor, job.max_fee_minor, market)?.message },
      market,
    ),
    slot_start: string().required(),
    length_ms: number()
      .required()
      .test((length, context) => {
        const fault = slotFault(slotFrom((context.parent as BidValues).slot_start, length), job, market);
        return !fault || context.createError({ message: () => fault });
      }),
    note: optionalText(FIELDS.bid_note),
  });
