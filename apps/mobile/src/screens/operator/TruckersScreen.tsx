import type { Approval } from '@brickbid/domain/vocabulary';
import { useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { UnderlineTabs } from '@/components/input/UnderlineTabs';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/list/PagedList';
import { useTruckers } from '@/services/operator';
import { Applicant } from './Applicant';

const TABS = [
  { value: 'pending', label: 'Pending' },
  { value: 'approved', label: 'Approved' },
  { value: 'rejected', label: 'Rejected' },
] as const;

const EMPTY: Record<Approval, { title: string; message: string }> = {
  pending: { title: 'Nobody is waiting', message: 'You will be notified when a trucker applies.' },
  approved: { title: 'No approved truckers', message: 'Approve one under Pending, and they can bid.' },
  rejected: { title: 'No rejected truckers', message: 'Anyone you reject stays here until they resubmit.' },
};

export function TruckersScreen() {
  const [approval, setApproval] = useState<Approval>('pending');
  const truckers = useTruckers(approval);
  return (
    <Screen
      tab
      wide
      title="Trucker approvals"
      scroll={false}
      toolbar={<UnderlineTabs label="Approval" options={TABS} value={approval} onChange={setApproval} />}
    >
      <PagedList
        query={truckers}
        renderItem={(user) => <Applicant user={user} />}
        empty={<EmptyState icon="people-outline" {...EMPTY[approval]} />}
      />
    </Screen>
  );
}
