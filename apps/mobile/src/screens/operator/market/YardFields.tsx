import type { Point } from '@brickbid/domain/geo';
import { useFormikContext } from 'formik';
import { Button } from '@/components/button/Button';
import { Section } from '@/components/card/Section';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormField } from '@/components/form/useFormField';
import { LocationPicker } from '@/components/map/LocationPicker';
import { Muted } from '@/components/text/Text';

export function YardFields() {
  const { values, setValues } = useFormikContext<object>();
  const { value, error, onChange } = useFormField<Point | null>('point');
  return (
    <Section title="Pickup yard (optional)">
      <Muted>Where truckers load. Until it is set, orders show the pickup as “to be confirmed”.</Muted>
      <FormTextField name="address" label="Yard address" />
      <LocationPicker label="Yard location" kind="yard" value={value} error={error} onChange={onChange} />
      {value && (
        <Button
          small
          variant="quietDanger"
          alignSelf="flex-start"
          onPress={() => void setValues({ ...values, address: '', point: null })}
        >
          Remove the yard
        </Button>
      )}
    </Section>
  );
}
