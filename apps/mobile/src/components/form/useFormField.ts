import { useField, useFormikContext } from 'formik';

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
