import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { OptionGroup, type ChoiceProps, type Option } from './OptionGroup';

export type ChoiceChipsProps<Value> = FieldProps & ChoiceProps<Value, Option<Value> & { disabled?: boolean }>;

export function ChoiceChips<Value>({ options, value, onChange, ...field }: ChoiceChipsProps<Value>) {
  return (
    <Field {...field}>
      <OptionGroup label={field.label} {...{ options, value, onChange }} flexWrap="wrap" gap="$sm">
        {(option, control, chosen) => (
          <Chip {...control} selected={chosen} disabled={option.disabled}>
            {option.label}
          </Chip>
        )}
      </OptionGroup>
    </Field>
  );
}
