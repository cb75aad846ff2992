import { formatFullDate } from '@brickbid/domain/calendar';
import type { DeletionStatus } from '@brickbid/domain/contract';
import { DAYS_TO_DELETE } from '@brickbid/domain/privacy';
import type { Role } from '@brickbid/domain/vocabulary';
import { Card, Divider } from '@/components/card/Card';
import { StepIndicator } from '@/components/feedback/StepIndicator';
import { FactRow } from '@/components/list/FactRow';
import { IconRow } from '@/components/list/IconRow';
import { Heading, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { requestCode } from './data-kinds';

const STEPS = ['Request', 'Finish up', 'Erasure'];

const WHILE_HIDDEN: Partial<Record<Role, string>> = {
  client: "You can finish your active orders, but can't place new ones.",
  trucker: "Your open bids are withdrawn. You can finish your jobs, but can't bid.",
};

function Outlook() {
  const { role } = useMe();
  return (
    <>
      <IconRow
        icon="eye-off-outline"
        title="You are hidden at once"
        subtitle={role ? WHILE_HIDDEN[role] : undefined}
      />
      <IconRow
        icon="trash-outline"
        title={`Erased within ${DAYS_TO_DELETE} days`}
        subtitle="Until the operator does it, you can take the request back."
      />
    </>
  );
}

/** Where the person's request stands, or what making one would do. */
export function RequestCard({ status: { requested_at, due_at, blockers } }: { status: DeletionStatus }) {
  const market = useMarket();
  const { id } = useMe();
  const blocked = blockers.length > 0;

  return (
    <Card>
      <StepIndicator steps={STEPS} current={!requested_at ? 0 : blocked ? 1 : 2} />
      <Divider />
      {requested_at && due_at ? (
        <>
          <Heading>Deletion requested</Heading>
          <Muted>
            Others now see you as “Hidden user”.{' '}
            {blocked
              ? 'Your data can be erased once the list below is clear.'
              : 'The operator can erase your data at any time now.'}{' '}
            You will then be signed out, and this device will forget your account.
          </Muted>
          <FactRow label="Requested" value={formatFullDate(requested_at, market)} />
          <FactRow label="Request code" value={requestCode(id)} />
          <FactRow total label="Due by" value={formatFullDate(due_at, market)} />
        </>
      ) : (
        <Outlook />
      )}
    </Card>
  );
}
