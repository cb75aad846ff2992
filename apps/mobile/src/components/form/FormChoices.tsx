import { ChoiceChips, type ChoiceChipsProps } from '../input/ChoiceChips';
import { Select, type SelectProps } from '../input/Select';
import { ShownIfRefused } from './ShownIfRefused';
import { useFormField, type Named } from './useFormField';

export function FormChoiceChips<Value>({ name, ...props }: Named<ChoiceChipsProps<Value>>) {
  const { value, error, onChange } = useFormField<Value>(name);
  return (
    <ShownIfRefused error={error}>
      <ChoiceChips {...props} value={value} error={error} onChange={onChange} />
    </ShownIfRefused>
  );
}

export function FormSelect<Value>({ name, ...props }: Named<SelectProps<Value>>) {
  const { value, error, onChange } = useFormField<Value>(name);
  return (
    <ShownIfRefused error={error}>
      <Select {...props} value={value} error={error} onChange={onChange} />
    </ShownIfRefused>
  );
}
