import { ACCESS_OPTION_LABELS, ACCESS_OPTIONS, type AccessOption } from '@brickbid/domain/vocabulary';
import { XStack } from '@tamagui/stacks';
import { Section } from '@/components/card/Section';
import { FormLocationPicker } from '@/components/form/FormLocationPicker';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormField } from '@/components/form/useFormField';
import { Checkbox } from '@/components/input/Checkbox';
import { Field } from '@/components/input/Field';
import { NoTruckersNotice } from '@/components/order/NoTruckersNotice';

export function SiteFields({ truckersNearby }: { truckersNearby: boolean | null }) {
  const hasSite = Boolean(useFormField('site').value);
  const access = useFormField<AccessOption[]>('access_options');
  const setAccess = (option: AccessOption, isOn: boolean) =>
    access.onChange(ACCESS_OPTIONS.filter((each) => (each === option ? isOn : access.value.includes(each))));

  return (
    <Section title="Site">
      <FormLocationPicker name="site" label="Where should the bricks go?" kind="site" />
      {hasSite && truckersNearby === false && <NoTruckersNotice />}
      <FormTextField name="site_address" label="Address" autoComplete="street-address" />
      <FormTextField
        name="site_contact"
        label="Site contact"
        hint="Who meets the truck, and their phone number."
      />
      <Field label="Access" hint="Truckers price these into their bids.">
        <XStack flexWrap="wrap" columnGap="$xl">
          {ACCESS_OPTIONS.map((option) => (
            <Checkbox
              key={option}
              label={ACCESS_OPTION_LABELS[option]}
              checked={access.value.includes(option)}
              onChange={(isOn) => setAccess(option, isOn)}
            />
          ))}
        </XStack>
      </Field>
    </Section>
  );
}
