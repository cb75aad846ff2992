import type { TruckerProfile } from '@brickbid/domain/contract';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { AvailabilitySwitch } from './AvailabilitySwitch';

/** Why the board shows no jobs to this trucker, and what opens it. */
export function BoardClosed({ trucker, leaving }: { trucker: TruckerProfile; leaving: boolean }) {
  if (leaving) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="warning"
        title="Deletion requested"
        message="Your profile is hidden, so you get no new jobs. You can still finish those in your schedule."
      >
        <Button variant="outline" href="/profile/deletion">
          See the request
        </Button>
      </EmptyState>
    );
  }
  if (trucker.approval === 'pending') {
    return (
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title="Awaiting approval."
        message="The operator is checking your details. Jobs near you show here as soon as you are approved."
      />
    );
  }
  if (trucker.approval === 'rejected') {
    return (
      <EmptyState
        icon="close-circle-outline"
        tone="danger"
        title="Your application was not approved"
        message={trucker.rejection_reason ?? 'The operator gave no reason.'}
      >
        <Button href="/profile/edit">Edit and resubmit</Button>
      </EmptyState>
    );
  }
  return (
    <>
      <AvailabilitySwitch />
      <EmptyState
        icon="pause-circle-outline"
        tone="neutral"
        title="You are unavailable"
        message="Switch availability on to see jobs near you."
      />
    </>
  );
}
