import { router } from 'expo-router';
import { Formik } from 'formik';
import { Button } from '@/components/button/Button';
import { FormError } from '@/components/form/FormError';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { resetPassword } from '@/services/auth';
import { redemptionSchema } from '@/validators/account';
import { submitWith } from '@/validators/submit';
import { EmailField, PasswordField } from './entry/CredentialFields';
import { EntryFrame } from './entry/EntryFrame';

export function ResetPasswordScreen() {
  return (
    <EntryFrame
      title="Reset your password"
      lead="Ask the market's operator for a reset code. It works once, within a day."
    >
      <Formik
        initialValues={{ email: '', code: '', password: '' }}
        validationSchema={redemptionSchema}
        onSubmit={submitWith(redemptionSchema, resetPassword)}
      >
        <>
          <EmailField />
          <FormTextField
            name="code"
            label="Reset code"
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <PasswordField label="New password" isNew />
          <FormError />
          <SubmitButton>Set password and sign in</SubmitButton>
        </>
      </Formik>
      <Button variant="quiet" onPress={() => router.dismissTo('/welcome')}>
        Back to sign in
      </Button>
    </EntryFrame>
  );
}
