import type { DataCount, Deletion, DeletionPreview } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { YStack } from '@tamagui/stacks';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { Spinner } from '@/components/feedback/Spinner';
import { FactRow } from '@/components/list/FactRow';
import { Dialog } from '@/components/overlay/Dialog';
import { Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useCompleteDeletion, useDeletionPreview } from '@/services/privacy';
import { DATA_KINDS } from '../data-kinds';
import { titleOf } from './DeletionCard';

function Counts({ title, counts }: { title: string; counts: DataCount[] }) {
  const market = useMarket();
  if (counts.length === 0) return null;
  return (
    <YStack gap="$xs">
      <Small bold>{title}</Small>
      {counts.map(({ kind, count }) => (
        <FactRow key={kind} label={DATA_KINDS[kind].title} value={formatNumber(count, market)} />
      ))}
    </YStack>
  );
}

function Effect({ erased, kept, blockers, completed_at, clean_up_owed }: DeletionPreview) {
  return (
    <>
      <Counts title={completed_at ? 'Erased' : 'To be erased'} counts={erased} />
      <Counts title="Kept, under “Deleted user”" counts={kept} />
      {blockers.length > 0 && (
        <Notice tone="warning">Blocked until all that is listed under the request has ended.</Notice>
      )}
      {clean_up_owed && (
        <Notice tone="warning" title="Files still to clean">
          The server tries again each minute. A running backup or a full disk holds it up.
        </Notice>
      )}
    </>
  );
}

/** What completing a request will do; and, once it is completed, its record. */
export function PreviewDialog({ deletion, onClose }: { deletion: Deletion; onClose: () => void }) {
  const preview = useDeletionPreview(deletion.user_id);
  const complete = useCompleteDeletion(deletion.user_id);
  const effect = (
    <QueryView query={preview} loading={<Spinner label="Counting" />}>
      {(data) => <Effect {...data} />}
    </QueryView>
  );

  if ((complete.data ?? preview.data ?? deletion).completed_at) {
    const title = `${titleOf(deletion)} is erased`;
    return (
      <Dialog open title={title} confirmLabel="Done" cancelLabel={null} onConfirm={onClose} onClose={onClose}>
        {effect}
      </Dialog>
    );
  }
  return (
    <Dialog
      open
      danger
      title={`Erase ${titleOf(deletion)}?`}
      message="They are signed out everywhere. This can't be undone."
      confirmLabel="Erase for good"
      confirmDisabled={preview.data?.blockers.length !== 0}
      loading={complete.isPending}
      error={complete.error?.message}
      onConfirm={() => complete.mutate()}
      onClose={onClose}
    >
      {effect}
    </Dialog>
  );
}
