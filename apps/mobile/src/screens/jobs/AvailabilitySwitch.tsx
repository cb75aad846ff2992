import { RowGroup } from '@/components/card/RowGroup';
import { Notice } from '@/components/feedback/Notice';
import { SwitchRow } from '@/components/input/SwitchRow';
import { useMe, useUpdateMe } from '@/services/me';

export function AvailabilitySwitch() {
  const { trucker } = useMe();
  const update = useUpdateMe();
  const available = (update.isPending ? update.variables : { trucker }).trucker?.available ?? false;

  return (
    <>
      <RowGroup>
        <SwitchRow
          padded
          label="Available for jobs"
          description={
            available
              ? 'Keep it on to be offered new jobs.'
              : "You get no new jobs, and your open bids can't be accepted. Accepted jobs go on."
          }
          checked={available}
          onChange={(next) => update.mutate({ trucker: { available: next } })}
        />
      </RowGroup>
      {update.error && <Notice tone="danger">{update.error.message}</Notice>}
    </>
  );
}
