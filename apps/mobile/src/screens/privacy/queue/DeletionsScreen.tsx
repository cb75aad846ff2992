import type { Deletion, DeletionQuery } from '@brickbid/domain/contract';
import { DAYS_TO_DELETE } from '@brickbid/domain/privacy';
import { useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { UnderlineTabs } from '@/components/input/UnderlineTabs';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/list/PagedList';
import { useDeletions } from '@/services/privacy';
import { DeletionCard } from './DeletionCard';
import { PreviewDialog } from './PreviewDialog';

const STATES = [
  { value: 'open', label: 'Open' },
  { value: 'completed', label: 'Completed' },
] as const;

const NOTHING = {
  open: {
    title: 'No deletion requests',
    message: `You are notified when one arrives, and have ${DAYS_TO_DELETE} days to complete it.`,
  },
  completed: {
    title: 'Nobody has been erased',
    message: 'Each completed request leaves a record here, with no personal data.',
  },
};

export function DeletionsScreen() {
  const [state, setState] = useState<DeletionQuery['state']>('open');
  const [opened, setOpened] = useState<Deletion>();
  const deletions = useDeletions(state);

  return (
    <Screen
      tab
      title="Deletion requests"
      scroll={false}
      toolbar={<UnderlineTabs label="Requests" options={STATES} value={state} onChange={setState} />}
    >
      <PagedList
        query={deletions}
        keyExtractor={({ user_id }) => user_id}
        renderItem={(deletion) => <DeletionCard deletion={deletion} onOpen={() => setOpened(deletion)} />}
        empty={<EmptyState icon="shield-checkmark-outline" {...NOTHING[state]} />}
      />
      {opened && <PreviewDialog deletion={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
