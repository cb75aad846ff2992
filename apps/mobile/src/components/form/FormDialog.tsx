import { FormikProvider, useFormik, type FormikValues } from 'formik';
import type { ComponentProps } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { submitWith } from '@/validators/submit';
import { Dialog } from '../overlay/Dialog';
import { FormError } from './FormError';

type FormDialogProps<Schema extends AnyObjectSchema> = Omit<
  ComponentProps<typeof Dialog>,
  'onConfirm' | 'loading' | 'error'
> & {
  schema: Schema;
  initialValues: FormikValues;
  onSubmit: (values: InferType<Schema>) => Promise<unknown>;
};

/** A short form in a dialog. What was typed stays, even while it is closed, until it has been sent. */
export function FormDialog<Schema extends AnyObjectSchema>({
  schema,
  initialValues,
  onSubmit,
  children,
  ...dialog
}: FormDialogProps<Schema>) {
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: (typed, helpers) =>
      submitWith(schema, async (values) => {
        await onSubmit(values);
        dialog.onClose();
        helpers.resetForm();
      })(typed, helpers),
  });

  return (
    <FormikProvider value={form}>
      <Dialog {...dialog} loading={form.isSubmitting} onConfirm={() => form.handleSubmit()}>
        {children}
        <FormError />
      </Dialog>
    </FormikProvider>
  );
}
