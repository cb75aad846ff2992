import type { User } from '@brickbid/domain/contract';
import { Notice } from '@/components/feedback/Notice';

export function AccountNotices({ me: { trucker, deletion_requested_at } }: { me: User }) {
  return (
    <>
      {deletion_requested_at && (
        <Notice
          tone="warning"
          title="Deletion requested"
          action={{ label: 'See the request', href: '/profile/deletion' }}
        >
          Your profile is hidden from others. You can still finish your active orders.
        </Notice>
      )}
      {trucker?.approval === 'pending' && (
        <Notice tone="warning" icon="hourglass-outline" title="The operator is checking your details">
          You can see jobs and bid as soon as you are approved.
        </Notice>
      )}
      {trucker?.approval === 'rejected' && (
        <Notice
          tone="danger"
          title="Your application was not approved"
          action={{ label: 'Edit and resubmit', href: '/profile/edit' }}
        >
          {trucker.rejection_reason ?? 'The operator gave no reason.'}
        </Notice>
      )}
    </>
  );
}
