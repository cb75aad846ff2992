import { FIELDS } from '@brickbid/domain/fields';
import { parseNumber } from '@brickbid/domain/numbers';
import { Section } from '@/components/card/Section';
import { FormLocationPicker } from '@/components/form/FormLocationPicker';
import { FormNumberField } from '@/components/form/FormNumberField';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormField } from '@/components/form/useFormField';
import { Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';

export function ContactFields() {
  return (
    <Section title="Your details">
      <FormTextField name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <FormTextField
        name="phone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
        hint="Shared only for your deliveries"
      />
      <FormTextField
        name="company"
        label="Company (optional)"
        autoComplete="organization"
        autoCapitalize="words"
      />
    </Section>
  );
}

export function VehicleFields({ note }: { note: string }) {
  return (
    <Section title="Your vehicle">
      <Muted>{note}</Muted>
      <FormTextField name="vehicle_type" label="Vehicle type" placeholder="Flatbed with crane" />
      <FormNumberField
        name="capacity_bricks"
        label="Capacity"
        suffix="bricks"
        hint="How many you carry in one load"
      />
      <FormTextField name="plate" label="Plate" autoCapitalize="characters" autoCorrect={false} />
    </Section>
  );
}

export function AreaFields() {
  const radius = parseNumber(useFormField<string>('radius_km').value, useMarket());
  const { min, max, problem } = FIELDS.radius_km;
  return (
    <Section title="Your service area">
      <FormLocationPicker
        name="base"
        label="Base location"
        kind="base"
        radiusKm={radius.ok && !problem(radius.value) ? radius.value : undefined}
      />
      <FormNumberField
        name="radius_km"
        label="Radius"
        suffix="km"
        hint={`${min} to ${max} km. You see jobs within this straight-line distance.`}
      />
    </Section>
  );
}
