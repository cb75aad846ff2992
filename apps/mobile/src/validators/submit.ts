import { getIn, type FormikHelpers } from 'formik';
import type { AnyObjectSchema, InferType } from 'yup';
import { ApiError } from '@/services/api-error';

/**
 * A form's `onSubmit`. The action gets the values as the schema casts them. A refusal lands on its fields,
 * and in `status` unless a field already says it. `fieldNames` maps the server's names to the form's.
 */
export function submitWith<Schema extends AnyObjectSchema>(
  schema: Schema,
  action: (values: InferType<Schema>) => Promise<unknown>,
  fieldNames: Record<string, string> = {},
) {
  return async <Values>(values: Values, form: FormikHelpers<Values>): Promise<void> => {
    form.setStatus(undefined);
    try {
      await action(schema.cast(values));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        form.setStatus('Something went wrong on this device. Try again.');
        throw error;
      }
      const onFields = Object.entries(error.fields)
        .map(([field, message]) => ({ name: fieldNames[field] ?? field, message }))
        .filter(({ name }) => getIn(values, name) !== undefined);
      onFields.forEach(({ name, message }) => form.setFieldError(name, message));
      if (!onFields.some(({ message }) => message === error.message)) form.setStatus(error.message);
    }
  };
}
