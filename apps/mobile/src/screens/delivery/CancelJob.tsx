import type { OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { Dialog } from '@/components/overlay/Dialog';
import { useMarket } from '@/services/market';
import { useCancelOrder } from '@/services/orders';

export function CancelJob({ order }: { order: OrderDetail }) {
  const market = useMarket();
  const [asking, setAsking] = useState(false);
  const cancel = useCancelOrder(order.id);
  const consequence =
    order.status === 'bid_accepted'
      ? "The client hasn't paid yet, so it won't count on your profile."
      : `The client gets ${formatMoney(order.cancel_refund_minor, market)} back, and the cancellation shows on your profile.`;

  return (
    <>
      <Button variant="quietDanger" onPress={() => setAsking(true)}>
        Cancel job
      </Button>
      <Dialog
        open={asking}
        danger
        title="Cancel this job?"
        message={`It goes back to other truckers, and you can't bid on it again. ${consequence}`}
        confirmLabel="Yes, cancel"
        cancelLabel="Keep job"
        loading={cancel.isPending}
        error={cancel.error?.message}
        onConfirm={() => cancel.mutate({ expected_refund_minor: order.cancel_refund_minor })}
        onClose={() => {
          setAsking(false);
          cancel.reset();
        }}
      />
    </>
  );
}
