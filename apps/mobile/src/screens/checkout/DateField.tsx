import { formatDate, formatDateTime } from '@brickbid/domain/calendar';
import type { Quote } from '@brickbid/domain/contract';
import { addDays, type LocalDate } from '@brickbid/domain/time';
import { useState } from 'react';
import { Section } from '@/components/card/Section';
import { ShownIfRefused } from '@/components/form/ShownIfRefused';
import { useFormField } from '@/components/form/useFormField';
import { Chip } from '@/components/input/Chip';
import { ChoiceChips } from '@/components/input/ChoiceChips';
import { IconRow } from '@/components/list/IconRow';
import { useMarket } from '@/services/market';
import { CalendarSheet } from './CalendarSheet';

const SOONEST_DAYS = [0, 1, 2];

export function DateField({ quote }: { quote: Quote }) {
  const market = useMarket();
  const { value, error, onChange } = useFormField<LocalDate>('wanted_date');
  const [isOpen, setIsOpen] = useState(false);

  const { earliest_date: earliest, latest_date: latest, bid_deadline: deadline } = quote;
  const isPossible = value >= earliest && value <= latest;
  const offered = new Set([
    ...SOONEST_DAYS.map((days) => addDays(earliest, days)),
    ...(isPossible ? [value] : []),
  ]);
  const passed =
    value && !isPossible
      ? `${formatDate(value, market)} is no longer possible. Choose another date.`
      : undefined;

  function choose(date: LocalDate) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <Section title="Delivery date">
      <ShownIfRefused error={error}>
        <ChoiceChips
          label="Delivery date"
          hideLabel
          options={[...offered].map((date) => ({ value: date, label: formatDate(date, market) }))}
          value={value}
          onChange={onChange}
          error={passed ?? error}
        />
      </ShownIfRefused>
      <Chip icon="calendar-outline" alignSelf="flex-start" onPress={() => setIsOpen(true)}>
        Another date
      </Chip>
      {deadline && (
        <IconRow
          icon="timer-outline"
          title={`Bidding will close ${formatDateTime(deadline, market)}`}
          subtitle={`Accept a bid by then. Time zone: ${market.time_zone.replaceAll('_', ' ')}.`}
        />
      )}
      {isOpen && (
        <CalendarSheet {...{ earliest, latest, value }} onChoose={choose} onClose={() => setIsOpen(false)} />
      )}
    </Section>
  );
}
