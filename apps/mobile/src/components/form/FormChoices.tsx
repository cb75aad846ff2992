import { ChoiceChips, type ChoiceChipsProps } from '../input/ChoiceChips';
import { Select, type SelectProps } from '../input/Select';
import { useFormField } from './useFormField';

type Named<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function FormChoiceChips<Value>({ name, ...props }: Named<ChoiceChipsProps<Value>>) {
  const { value, error, onChange } = useFormField<Value>(name);
  return <ChoiceChips {...props} value={value} error={error} onChange={onChange} />;
}

export function FormSelect<Value>({ name, ...props }: Named<SelectProps<Value>>) {
  const { value, error, onChange } = useFormField<Value>(name);
  return <Select {...props} value={value} error={error} onChange={onChange} />;
}
