import { formatDateTime } from '@brickbid/domain/calendar';
import { normaliseEmail } from '@brickbid/domain/fields';
import { Formik } from 'formik';
import { Card } from '@/components/card/Card';
import { FormError } from '@/components/form/FormError';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { Body, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useIssueResetCode } from '@/services/operator';
import { resetRequestSchema } from '@/validators/operator';
import { submitWith } from '@/validators/submit';

export function ResetCodeScreen() {
  const market = useMarket();
  const issue = useIssueResetCode();

  return (
    <Screen title="Password reset codes" back="/profile">
      <Formik
        initialValues={{ email: '' }}
        validationSchema={resetRequestSchema}
        onSubmit={submitWith(resetRequestSchema, (account) => issue.mutateAsync(account))}
      >
        <Card>
          <Body>A code lets its holder into the account, so make sure who is asking for it.</Body>
          <FormTextField
            name="email"
            label="The account's email"
            hint="A new code replaces any earlier one"
            inputMode="email"
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
          />
          <FormError />
          <SubmitButton>Issue a code</SubmitButton>
        </Card>
      </Formik>
      {issue.isSuccess && (
        <Card role="status">
          <Muted textAlign="center">Code for {normaliseEmail(issue.variables.email)}</Muted>
          <Body
            bold
            fontSize="$title"
            lineHeight="$title"
            testID="reset-code"
            textAlign="center"
            userSelect="text"
          >
            {issue.data.code}
          </Body>
          <Muted textAlign="center">
            It works once, until {formatDateTime(issue.data.expires_at, market)}. They enter it under “Forgot
            password” on the sign-in screen.
          </Muted>
        </Card>
      )}
    </Screen>
  );
}
