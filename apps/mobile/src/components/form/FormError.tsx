import { useFormikContext } from 'formik';

import { Notice } from '../feedback/Notice';

/** Why the form as a whole was refused: formik's `status`. */
export function FormError() {
  const status: unknown = useFormikContext().status;
  return typeof status === 'string' && status ? <Notice tone="danger">{status}</Notice> : null;
}
