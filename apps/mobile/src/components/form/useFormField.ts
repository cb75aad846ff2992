import { useField, useFormikContext } from 'formik';

/** A control's props, with a field's name in place of what the form supplies. */
export type Named<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

/** A formik value for any control. Its error shows once it has been touched or the form submitted. */
export function useFormField<Value>(name: string) {
  const { submitCount } = useFormikContext();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<Value>(name);
  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    onChange: (next: Value) => void setValue(next),
    touch: () => void setTouched(true),
  };
}
