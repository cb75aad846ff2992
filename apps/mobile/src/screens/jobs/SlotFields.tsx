import { formatDate, startOfDate } from '@brickbid/domain/calendar';
import type { JobDetail } from '@brickbid/domain/contract';
import { formatSlot, LONGEST_SLOT, overlaps } from '@brickbid/domain/slots';
import { addDays, after } from '@brickbid/domain/time';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { Section } from '@/components/card/Section';
import { FormSelect } from '@/components/form/FormChoices';
import { Select } from '@/components/input/Select';
import { FactRow } from '@/components/list/FactRow';
import { useMarket } from '@/services/market';
import { slotFault, slotFrom, type BidValues } from '@/validators/bid';
import { allLoads } from './job-figures';
import { lengthChoices, startChoices } from './slot-choices';

export function SlotFields({ job }: { job: JobDetail }) {
  const market = useMarket();
  const { values, initialValues, setFieldValue } = useFormikContext<BidValues>();
  const { slot_start: start, length_ms: length } = values;
  const { wanted_date: date, booked } = job;

  // Zone arithmetic is slow on phones, and this draws again with every digit of the fee.
  const starts = useMemo(
    () =>
      startChoices(date, market, booked, [initialValues.slot_start, ...booked.map((each) => each.slot_end)]),
    [date, market, booked, initialValues.slot_start],
  );
  const lengths = useMemo(() => lengthChoices(start, market, length), [start, market, length]);

  const reach = {
    slot_start: startOfDate(date, market.time_zone),
    slot_end: after(startOfDate(addDays(date, 1), market.time_zone), LONGEST_SLOT),
  };
  const nearby = booked
    .filter((booking) => overlaps(booking, reach))
    .sort((a, b) => a.slot_start.localeCompare(b.slot_start));

  return (
    <Section title={`Pickup slot on ${formatDate(date, market)}`}>
      <FormSelect
        name="slot_start"
        label="Start"
        hint={`Times are in ${market.time_zone.replaceAll('_', ' ')}.`}
        options={starts}
      />
      <Select
        label="Length"
        hint={job.truckloads > 1 ? `Allow for ${allLoads(job)}.` : undefined}
        error={slotFault(slotFrom(start, length), job, market)}
        options={lengths}
        value={length}
        onChange={(ms) => void setFieldValue('length_ms', ms)}
      />
      {nearby.map((booking) => (
        <FactRow
          key={booking.order_id}
          label={`Booked: ${booking.reference}`}
          value={formatSlot(booking, market)}
        />
      ))}
    </Section>
  );
}
