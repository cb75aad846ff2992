import { formatFullDate } from '@brickbid/domain/calendar';
import type { Deletion } from '@brickbid/domain/contract';
import { countOf } from '@brickbid/domain/numbers';
import { DAYS_OF_WARNING } from '@brickbid/domain/privacy';
import { XStack } from '@tamagui/stacks';
import { RowGroup } from '@/components/card/RowGroup';
import { Tag } from '@/components/feedback/Tag';
import { ListRow } from '@/components/list/ListRow';
import { ROLE_LABELS } from '@/screens/account/role-labels';
import { useMarket } from '@/services/market';
import { blockerKey, BlockerRow } from '../BlockerRow';
import { requestCode } from '../data-kinds';

export const titleOf = ({ role, user_id }: Deletion) =>
  `${role ? ROLE_LABELS[role] : 'Account'} ${requestCode(user_id)}`;

function OpenTags({ days_left: days, blockers }: Deletion) {
  return (
    <>
      {days < 0 ? (
        <Tag tone="danger" icon="alert-circle">{`${countOf(-days, 'day')} overdue`}</Tag>
      ) : (
        <Tag tone={days <= DAYS_OF_WARNING ? 'warning' : 'neutral'}>{`${countOf(days, 'day')} left`}</Tag>
      )}
      {blockers.length > 0 ? (
        <Tag tone="warning" icon="lock-closed-outline">
          Blocked
        </Tag>
      ) : (
        <Tag tone="success">Ready</Tag>
      )}
    </>
  );
}

function CompletedTags({ days_left: days, clean_up_owed }: Deletion) {
  return (
    <>
      {days < 0 ? (
        <Tag tone="danger">{`${countOf(-days, 'day')} late`}</Tag>
      ) : (
        <Tag tone="success">On time</Tag>
      )}
      {clean_up_owed && <Tag tone="warning">Files still to clean</Tag>}
    </>
  );
}

export function DeletionCard({ deletion, onOpen }: { deletion: Deletion; onOpen: () => void }) {
  const market = useMarket();
  const { requested_at, due_at, completed_at, blockers } = deletion;
  const end = completed_at
    ? `Erased ${formatFullDate(completed_at, market)}`
    : `Due ${formatFullDate(due_at, market)}`;

  return (
    <RowGroup>
      <ListRow
        bold
        title={titleOf(deletion)}
        subtitle={`Asked ${formatFullDate(requested_at, market)}\n${end}`}
        onPress={onOpen}
      >
        <XStack flexWrap="wrap" gap="$xs" paddingTop="$xs">
          {completed_at ? <CompletedTags {...deletion} /> : <OpenTags {...deletion} />}
        </XStack>
      </ListRow>
      {blockers.map((blocker) => (
        <BlockerRow key={blockerKey(blocker)} blocker={blocker} />
      ))}
    </RowGroup>
  );
}
