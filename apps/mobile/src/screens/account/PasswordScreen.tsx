import { DEMO_PASSWORD } from '@brickbid/domain/vocabulary';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { Button } from '@/components/button/Button';
import { Card } from '@/components/card/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormError } from '@/components/form/FormError';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { Muted } from '@/components/text/Text';
import { changePassword } from '@/services/auth';
import { useMarket } from '@/services/market';
import { passwordChangeSchema } from '@/validators/account';
import { submitWith } from '@/validators/submit';
import { PasswordField } from './entry/CredentialFields';

export function PasswordScreen() {
  const { demo } = useMarket();
  const change = useMutation({ mutationFn: changePassword });
  const form = useFormik({
    initialValues: { current_password: '', password: '' },
    validationSchema: passwordChangeSchema,
    onSubmit: submitWith(passwordChangeSchema, change.mutateAsync),
  });

  return (
    <Screen title="Change password" back="/profile">
      {change.isSuccess ? (
        <EmptyState
          icon="checkmark"
          tone="success"
          title="Password changed"
          message="Your other devices have been signed out."
        >
          <Button onPress={() => router.dismissTo('/profile')}>Done</Button>
        </EmptyState>
      ) : (
        <FormikProvider value={form}>
          <Card>
            <Muted>Changing it signs you out on your other devices.</Muted>
            <FormTextField
              name="current_password"
              label="Current password"
              password
              autoComplete="current-password"
              hint={demo ? `Sample accounts use ${DEMO_PASSWORD}` : undefined}
            />
            <PasswordField label="New password" isNew />
          </Card>
          <FormError />
          <SubmitButton>Change password</SubmitButton>
        </FormikProvider>
      )}
    </Screen>
  );
}
