import { useFormikContext } from 'formik';
import { Button } from '@/components/button/Button';
import { Section } from '@/components/card/Section';
import { FormLocationPicker } from '@/components/form/FormLocationPicker';
import { FormTextField } from '@/components/form/FormTextField';
import { useFormField } from '@/components/form/useFormField';
import { Muted } from '@/components/text/Text';

export function YardFields() {
  const { values, setValues } = useFormikContext<object>();
  const hasPoint = Boolean(useFormField('point').value);
  return (
    <Section title="Pickup yard (optional)">
      <Muted>Where truckers load. Until it is set, orders show the pickup as “to be confirmed”.</Muted>
      <FormTextField name="address" label="Yard address" />
      <FormLocationPicker name="point" label="Yard location" kind="yard" />
      {hasPoint && (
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
