import type { Dispute } from '@brickbid/domain/contract';
import { useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { UnderlineTabs } from '@/components/input/UnderlineTabs';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/list/PagedList';
import { useDisputes } from '@/services/disputes';
import { Problem } from './Problem';

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

export function ProblemsScreen() {
  const [status, setStatus] = useState<Dispute['status']>('open');
  const disputes = useDisputes(status);
  return (
    <Screen
      title="Reported problems"
      back="/operator/orders"
      scroll={false}
      toolbar={<UnderlineTabs label="State" options={TABS} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={disputes}
        renderItem={(dispute) => <Problem linksOrder dispute={dispute} />}
        empty={
          <EmptyState
            icon="flag-outline"
            title={`No ${status} problems`}
            message="You will be notified when a client or a trucker reports one."
          />
        }
      />
    </Screen>
  );
}
