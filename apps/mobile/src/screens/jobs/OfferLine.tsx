import type { JobDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatSlot } from '@brickbid/domain/slots';
import { useFormikContext } from 'formik';
import { Muted, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { slotFault, slotFrom, type BidValues } from '@/validators/bid';

/** What the button under it would offer, since the fields may be out of sight. */
export function OfferLine({ job, feeMinor }: { job: JobDetail; feeMinor: number | null }) {
  const market = useMarket();
  const { values } = useFormikContext<BidValues>();
  const slot = slotFrom(values.slot_start, values.length_ms);

  if (feeMinor === null) return <Muted textAlign="center">Set your fee and pickup slot.</Muted>;
  if (slotFault(slot, job, market)) {
    return (
      <Small color="$danger" textAlign="center">
        Choose a slot that is free.
      </Small>
    );
  }
  return (
    <Small textAlign="center">
      {formatMoney(feeMinor, market)} for {formatSlot(slot, market)}
    </Small>
  );
}
