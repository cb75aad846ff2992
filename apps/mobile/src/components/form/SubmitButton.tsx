import { useFormikContext } from 'formik';

import { Button, type ButtonProps } from '../button/Button';

export function SubmitButton(props: ButtonProps) {
  const { isSubmitting, handleSubmit } = useFormikContext();
  return <Button loading={isSubmitting} onPress={() => handleSubmit()} {...props} />;
}
