import type { OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { AskFirstButton } from '@/components/overlay/AskFirstButton';
import { useMarket } from '@/services/market';
import { useCancelOrder } from '@/services/orders';

export function CancelJob({ order }: { order: OrderDetail }) {
  const market = useMarket();
  const cancel = useCancelOrder(order.id);
  const consequence =
    order.status === 'bid_accepted'
      ? "The client hasn't paid yet, so it won't count on your profile."
      : `The client gets ${formatMoney(order.cancel_refund_minor, market)} back, and the cancellation shows on your profile.`;

  return (
    <AskFirstButton
      label="Cancel job"
      variant="quietDanger"
      danger
      title="Cancel this job?"
      message={`It goes back to other truckers, and you can't bid on it again. ${consequence}`}
      confirmLabel="Yes, cancel"
      cancelLabel="Keep job"
      onConfirm={() => cancel.mutate({ expected_refund_minor: order.cancel_refund_minor })}
      write={cancel}
    />
  );
}
