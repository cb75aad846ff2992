import { formatDateTime } from '@brickbid/domain/calendar';
import type { MarketOptions } from '@brickbid/domain/contract';
import type { Instant } from '@brickbid/domain/time';
import { YStack } from '@tamagui/stacks';
import { useFormikContext } from 'formik';
import { Section } from '@/components/card/Section';
import { FormSelect } from '@/components/form/FormChoices';
import { FormTextField } from '@/components/form/FormTextField';
import { Body, Muted } from '@/components/text/Text';
import { useMarket, useNow } from '@/services/market';

interface RegionValues {
  currency: string;
  time_zone: string;
  locale: string;
}

const EXAMPLE_PRICE = 12_500;

/** Nothing while the choices are incomplete: Intl throws on them, or knows no such locale. */
function exampleOf({ currency, time_zone, locale: typed }: RegionValues, now: Instant): string | undefined {
  try {
    const [locale] = Intl.NumberFormat.supportedLocalesOf(typed.trim().replace(/[_\s]+/g, '-'));
    if (!locale) return undefined;
    const price = new Intl.NumberFormat(locale, { style: 'currency', currency, numberingSystem: 'latn' });
    return `${price.format(EXAMPLE_PRICE)} · ${formatDateTime(now, { time_zone, locale })}`;
  } catch {
    return undefined;
  }
}

export function RegionFields({ options }: { options: MarketOptions }) {
  const { currency_locked } = useMarket();
  const { values, initialValues } = useFormikContext<RegionValues>();
  const example = exampleOf(values, useNow());
  // A device may know its zone by a newer name than the server lists.
  const zones = [...new Set([initialValues.time_zone, ...options.time_zones])];

  return (
    <Section title="Money and time">
      <FormSelect
        name="currency"
        label="Currency"
        disabled={currency_locked}
        hint={
          currency_locked ? 'Fixed, because products are priced in it' : 'Fixed once the first product exists'
        }
        options={options.currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }))}
      />
      <FormSelect
        name="time_zone"
        label="Time zone"
        hint="Every date, deadline and slot is in this zone"
        options={zones.map((zone) => ({ value: zone, label: zone.replace(/_/g, ' ') }))}
      />
      <FormTextField
        name="locale"
        label="Locale"
        hint="How numbers and dates are written, such as en-GB, en-IN or de-DE"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <YStack aria-live="polite" gap="$xxs" padding="$md" borderRadius="$control" backgroundColor="$page">
        <Muted>A price and the time now</Muted>
        {example ? <Body bold>{example}</Body> : <Body>Choose a currency and a locale to see them.</Body>}
      </YStack>
    </Section>
  );
}
