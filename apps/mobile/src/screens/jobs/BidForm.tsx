import { dateAt } from '@brickbid/domain/calendar';
import type { Market } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { formatAmount, formatMoney, parseMoney } from '@brickbid/domain/money';
import { msBetween } from '@brickbid/domain/time';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Card } from '@/components/card/Card';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormError } from '@/components/form/FormError';
import { FormMoneyField } from '@/components/form/FormMoneyField';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { ThreadLinks } from '@/screens/chat/ThreadLinks';
import { usePutBid } from '@/services/jobs';
import { useMarket } from '@/services/market';
import { bidSchema, slotFrom, type BidValues } from '@/validators/bid';
import { submitWith } from '@/validators/submit';
import { FeeRates } from './FeeRates';
import { allLoads, wholeJobMs } from './job-figures';
import { JOB_HEADER, JobFacts, type JobProps } from './JobFacts';
import { OfferLine } from './OfferLine';
import { suggestSlot } from './slot-choices';
import { SlotFields } from './SlotFields';

/** The trucker's earlier bid, as far as it still fits: reopening a job can move its date. */
function firstValues({ job, base }: JobProps, market: Market): BidValues {
  const { my_bid: bid, wanted_date: date } = job;
  const slot =
    bid && dateAt(bid.slot_start, market.time_zone) === date
      ? bid
      : suggestSlot(date, market.time_zone, wholeJobMs(job, base), job.booked);
  return {
    fee_minor: bid ? formatAmount(bid.fee_minor, market) : '',
    slot_start: slot.slot_start,
    length_ms: msBetween(slot.slot_start, slot.slot_end),
    note: bid?.note ?? '',
  };
}

const BID_AGAIN: Partial<Record<string, string>> = {
  withdrawn: 'You withdrew your bid. You can bid again until bidding closes.',
  lost: 'This job is open for bids again. Submit yours to be back in the running.',
};

export function BidForm({ job, base, onClose }: JobProps & { onClose: () => void }) {
  const market = useMarket();
  const { mutateAsync: putBid } = usePutBid(job.id);
  const [initialValues] = useState(() => firstValues({ job, base }, market));
  const schema = bidSchema(job, market);
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: submitWith(schema, ({ fee_minor, slot_start, length_ms, note }) =>
      putBid({ fee_minor, note, ...slotFrom(slot_start, length_ms) }).then(onClose),
    ),
  });

  const editing = job.my_bid?.status === 'active';
  const invitation = job.my_bid && BID_AGAIN[job.my_bid.status];
  const fee = parseMoney(form.values.fee_minor, market);
  const feeMinor = fee.ok && fee.value > 0 ? fee.value : null;
  const covers = job.truckloads > 1 ? `For ${allLoads(job)}` : 'For the whole job';
  const range = `${formatMoney(1, market)} to ${formatMoney(job.max_fee_minor, market)}`;

  return (
    <FormikProvider value={form}>
      <Screen
        {...JOB_HEADER}
        subtitle={job.reference}
        footer={
          <>
            <FormError />
            <OfferLine job={job} feeMinor={feeMinor} />
            <ButtonRow>
              {editing && (
                <Button variant="secondary" onPress={onClose}>
                  Keep as it was
                </Button>
              )}
              <SubmitButton>{editing ? 'Save bid' : 'Submit bid'}</SubmitButton>
            </ButtonRow>
          </>
        }
      >
        {invitation && <Notice>{invitation}</Notice>}
        {!editing && <JobFacts job={job} base={base} />}
        <Section title="Your bid">
          <FormMoneyField name="fee_minor" label="Fee" hint={`${covers}, from ${range}.`} />
          <FeeRates job={job} base={base} feeMinor={feeMinor} />
        </Section>
        <SlotFields job={job} />
        <Card>
          <FormTextField
            multiline
            name="note"
            label="Note (optional)"
            hint="The client reads it beside your fee."
            limit={FIELDS.bid_note.max}
          />
        </Card>
        {editing && <JobFacts job={job} base={base} />}
        <ThreadLinks orderId={job.id} />
        <DiscardGuard />
      </Screen>
    </FormikProvider>
  );
}
