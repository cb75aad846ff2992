import { formatFullDate } from '@brickbid/domain/calendar';
import type { TruckerProfile, User } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { baseOf } from '@brickbid/domain/geo';
import { formatNumber } from '@brickbid/domain/numbers';
import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Card, Divider } from '@/components/card/Card';
import { Notice } from '@/components/feedback/Notice';
import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { Beside } from '@/components/layout/Beside';
import { Avatar } from '@/components/media/Avatar';
import { Rating } from '@/components/media/Rating';
import { Body, Caption, Muted, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useDecideApproval } from '@/services/operator';
import { reasonSchema } from '@/validators/operator';

function Decision({ name, trucker }: { name: string; trucker: TruckerProfile }) {
  const [rejecting, setRejecting] = useState(false);
  const approve = useDecideApproval(trucker.user_id);
  const reject = useDecideApproval(trucker.user_id);
  return (
    <>
      {approve.error && <Notice tone="danger">{approve.error.message}</Notice>}
      <YStack $roomy={{ alignSelf: 'flex-end', width: trucker.approval === 'pending' ? 320 : 160 }}>
        <ButtonRow>
          {trucker.approval !== 'rejected' && (
            <Button small variant="outline" aria-label={`Reject ${name}`} onPress={() => setRejecting(true)}>
              Reject
            </Button>
          )}
          {trucker.approval !== 'approved' && (
            <Button
              small
              aria-label={`Approve ${name}`}
              loading={approve.isPending}
              onPress={() => approve.mutate({ approval: 'approved' })}
            >
              Approve
            </Button>
          )}
        </ButtonRow>
      </YStack>
      <FormDialog
        danger
        open={rejecting}
        title={`Reject ${name}?`}
        message="They see your reason and can resubmit. Until they are approved, they can't bid."
        confirmLabel="Reject"
        schema={reasonSchema}
        initialValues={{ reason: '' }}
        onSubmit={({ reason }) => reject.mutateAsync({ approval: 'rejected', reason })}
        onClose={() => setRejecting(false)}
      >
        <FormTextField multiline name="reason" label="Reason" limit={FIELDS.reason.max} />
      </FormDialog>
    </>
  );
}

function Fact({ label, value }: { label: string; value: string | null }) {
  return (
    <YStack width="50%" paddingRight="$sm" $roomy={{ width: '25%' }}>
      <Caption>{label}</Caption>
      <Small userSelect="text">{value}</Small>
    </YStack>
  );
}

export function Applicant({ user }: { user: User }) {
  const market = useMarket();
  const { trucker, email, phone, company } = user;
  if (!trucker) return null;
  const name = user.name ?? email;
  const { lat, lng } = baseOf(trucker);

  return (
    <Card>
      <Beside picture={<Avatar name={name} />}>
        <Body bold>{name}</Body>
        {company ? <Muted>{company}</Muted> : null}
        {trucker.rating_count > 0 && <Rating average={trucker.rating_avg} count={trucker.rating_count} />}
      </Beside>
      <Divider />
      <XStack flexWrap="wrap" rowGap="$md">
        <Fact label="Vehicle" value={trucker.vehicle_type} />
        <Fact label="Plate" value={trucker.plate} />
        <Fact label="One load" value={`${formatNumber(trucker.capacity_bricks, market)} bricks`} />
        <Fact label="Area" value={`${trucker.radius_km} km from ${lat.toFixed(2)}, ${lng.toFixed(2)}`} />
        <Fact label="Joined" value={formatFullDate(user.created_at, market)} />
        <Fact label="Jobs" value={`${trucker.completed_jobs} finished, ${trucker.cancellations} cancelled`} />
        <Fact label="Phone" value={phone} />
        <Fact label="Email" value={email} />
      </XStack>
      {trucker.rejection_reason ? (
        <Notice tone="warning" title="Rejected">
          {trucker.rejection_reason}
        </Notice>
      ) : null}
      <Decision name={name} trucker={trucker} />
    </Card>
  );
}
