import { useLocalSearchParams } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { Button } from '@/components/button/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { becomeFirstOperator } from '@/services/auth';
import { signUpSchema } from '@/validators/account';
import { submitWith } from '@/validators/submit';
import { EmailField, PasswordField } from './entry/CredentialFields';
import { EntryFrame } from './entry/EntryFrame';

function OperatorForm({ code }: { code: string }) {
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: signUpSchema,
    onSubmit: submitWith(signUpSchema, (credentials) => becomeFirstOperator({ ...credentials, code })),
  });
  return (
    <FormikProvider value={form}>
      <EmailField />
      <PasswordField isNew />
      <FormError />
      <SubmitButton>Create operator account</SubmitButton>
    </FormikProvider>
  );
}

export function SetupScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return (
    <EntryFrame
      title="Set up your market"
      lead="The operator keeps the catalogue, approves truckers and settles problems."
    >
      {code ? (
        <OperatorForm code={code} />
      ) : (
        <Notice tone="warning">
          This link has no code. Open the whole link that the server printed when it started.
        </Notice>
      )}
      <Button variant="quiet" href="/welcome" replace>
        Sign in instead
      </Button>
    </EntryFrame>
  );
}
