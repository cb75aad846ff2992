import type { OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { balanceOf, settlementFor } from '@brickbid/domain/order-rules';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { MoneyLines } from '@/components/order/MoneyLines';
import { Dialog } from '@/components/overlay/Dialog';
import { useMarket } from '@/services/market';
import { useCancelOrder } from '@/services/orders';

export function CancelOrder({ order }: { order: OrderDetail }) {
  const [seenRefund, setSeenRefund] = useState<number>();
  if (!order.actions.includes('cancel')) return null;
  const review = () => setSeenRefund(order.cancel_refund_minor);
  return (
    <>
      <Button variant="quietDanger" onPress={review}>
        Cancel order
      </Button>
      {seenRefund !== undefined && (
        <CancelDialog
          key={seenRefund}
          order={order}
          seenRefund={seenRefund}
          onReview={review}
          onClose={() => setSeenRefund(undefined)}
        />
      )}
    </>
  );
}

interface CancelDialogProps {
  order: OrderDetail;
  seenRefund: number;
  onReview: () => void;
  onClose: () => void;
}

function CancelDialog({ order, seenRefund, onReview, onClose }: CancelDialogProps) {
  const market = useMarket();
  const cancel = useCancelOrder(order.id);
  const money = (minor: number) => formatMoney(minor, market);
  const shared = { open: true, cancelLabel: 'Keep order', onClose };

  if (order.cancel_refund_minor !== seenRefund) {
    return (
      <Dialog
        {...shared}
        title="The refund has changed"
        message={`It was ${money(seenRefund)} and is now ${money(order.cancel_refund_minor)}. Nothing has been cancelled.`}
        confirmLabel="See why"
        onConfirm={onReview}
      />
    );
  }

  const paid = balanceOf(order);
  const { kept } = settlementFor('cancel', order);
  const keptLine = {
    label: 'Kept for the trucker',
    value: money(-kept),
    note: 'Half the fee, as the truck is loaded.',
  };
  return (
    <Dialog
      {...shared}
      danger
      title="Cancel this order?"
      message={paid === 0 ? 'Cancelling is free: nothing has been charged.' : undefined}
      confirmLabel="Cancel order"
      loading={cancel.isPending}
      error={cancel.error?.message}
      onConfirm={() => cancel.mutate({ expected_refund_minor: seenRefund })}
    >
      {paid > 0 && (
        <MoneyLines
          lines={[
            { label: 'You have paid', value: money(paid) },
            ...(kept > 0 ? [keptLine] : []),
            { label: 'Your refund', value: money(seenRefund), total: true },
          ]}
        />
      )}
    </Dialog>
  );
}
