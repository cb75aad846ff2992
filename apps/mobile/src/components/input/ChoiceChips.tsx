import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import { OptionGroup, type ChoiceProps, type Option } from './OptionGroup';

export type ChoiceChipsProps<Value> = FieldProps & ChoiceProps<Value, Option<Value> & { disabled?: boolean }>;

export function ChoiceChips<Value>({ options, value, onChange, ...field }: ChoiceChipsProps<Value>) {
  return (
    <Field {...field}>
      <OptionGroup label={field.label} flexWrap="wrap" gap="$sm">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            selected={option.value === value}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
          >
            {option.label}
          </Chip>
        ))}
      </OptionGroup>
    </Field>
  );
}
