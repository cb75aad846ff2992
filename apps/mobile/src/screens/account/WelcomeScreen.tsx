import { XStack } from '@tamagui/stacks';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { SegmentedControl } from '@/components/input/SegmentedControl';
import { TextLink } from '@/components/text/TextLink';
import { signIn, signUp } from '@/services/auth';
import { useMarketQuery } from '@/services/market';
import { signInSchema, signUpSchema } from '@/validators/account';
import { submitWith } from '@/validators/submit';
import { DemoRoles } from './DemoRoles';
import { EmailField, PasswordField } from './entry/CredentialFields';
import { EntryFrame } from './entry/EntryFrame';

const SIGN_IN = { label: 'Sign in', schema: signInSchema, enter: signIn };
const SIGN_UP = { label: 'Create account', schema: signUpSchema, enter: signUp };
const WAYS_IN = [SIGN_IN, SIGN_UP].map(({ label }) => ({ value: label, label }));

export function WelcomeScreen() {
  const [chosen, setChosen] = useState(SIGN_IN.label);
  const way = chosen === SIGN_UP.label ? SIGN_UP : SIGN_IN;
  const demo = useMarketQuery().data?.demo;
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: way.schema,
    onSubmit: submitWith(way.schema, way.enter),
  });

  function choose(label: string) {
    setChosen(label);
    form.resetForm({ values: form.values });
  }

  return (
    <EntryFrame title="Welcome to BrickBid" lead="Order bricks. Truckers bid to deliver.">
      {demo && <DemoRoles />}
      <FormikProvider value={form}>
        <EmailField />
        <PasswordField isNew={way === SIGN_UP} />
        <FormError />
        <SubmitButton>{way.label}</SubmitButton>
      </FormikProvider>
      <SegmentedControl label="Account" options={WAYS_IN} value={chosen} onChange={choose} />
      <XStack flexWrap="wrap" justifyContent="center" columnGap="$xl">
        <TextLink href="/reset-password">Forgot password</TextLink>
        <TextLink href="/privacy">Privacy</TextLink>
      </XStack>
    </EntryFrame>
  );
}
