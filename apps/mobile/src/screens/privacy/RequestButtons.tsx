import { DAYS_TO_DELETE } from '@brickbid/domain/privacy';
import { DEMO_PASSWORD } from '@brickbid/domain/vocabulary';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { AskFirstButton } from '@/components/overlay/AskFirstButton';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { useRequestDeletion, useTakeRequestBack } from '@/services/privacy';
import { signInSchema } from '@/validators/account';

const passwordSchema = signInSchema.pick(['password']);

export function RequestButton() {
  const { demo } = useMarket();
  const { trucker } = useMe();
  const [asking, setAsking] = useState(false);
  const request = useRequestDeletion();
  const atOnce = `Your profile is hidden at once${trucker ? ' and your open bids are withdrawn' : ''}.`;

  return (
    <>
      <Button variant="danger" onPress={() => setAsking(true)}>
        Request deletion
      </Button>
      <FormDialog
        danger
        open={asking}
        title="Delete your data?"
        message={`${atOnce} Erasure follows within ${DAYS_TO_DELETE} days, possibly today, and can't be undone.`}
        confirmLabel="Send request"
        schema={passwordSchema}
        initialValues={{ password: '' }}
        onSubmit={request.mutateAsync}
        onClose={() => setAsking(false)}
      >
        <FormTextField
          name="password"
          label="Your password"
          password
          autoComplete="current-password"
          enterKeyHint="go"
          hint={demo ? `Sample accounts use ${DEMO_PASSWORD}` : undefined}
        />
      </FormDialog>
    </>
  );
}

export function TakeBackButton() {
  const { trucker } = useMe();
  const takeBack = useTakeRequestBack();

  return (
    <AskFirstButton
      label="Take the request back"
      variant="secondary"
      title="Keep your account?"
      message={`Nothing is erased, and your profile is shown again.${trucker ? ' Withdrawn bids stay withdrawn.' : ''}`}
      confirmLabel="Keep account"
      onConfirm={() => takeBack.mutate()}
      write={takeBack}
    />
  );
}
