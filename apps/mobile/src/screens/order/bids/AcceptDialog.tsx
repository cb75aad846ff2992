import type { ListedBid, OrderDetail } from '@brickbid/domain/contract';
import { TIME_TO_PAY } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { formatSlot } from '@brickbid/domain/slots';
import { formatDuration } from '@brickbid/domain/time';
import { router } from 'expo-router';
import { Notice } from '@/components/feedback/Notice';
import { dueLines } from '@/components/order/money-lines';
import { MoneyLines } from '@/components/order/MoneyLines';
import { refusalWords } from '@/components/order/refusal-words';
import { Dialog } from '@/components/overlay/Dialog';
import { Small } from '@/components/text/Text';
import { useAcceptBid } from '@/services/bids';
import { useMarket } from '@/services/market';
import { withBid } from './bid-price';
import { whyClosed } from './ClosedBids';

interface AcceptDialogProps {
  order: OrderDetail;
  /** As the client saw it. Only this is ever accepted. */
  bid: ListedBid;
  /** As it stands now; missing once withdrawn. */
  latest: ListedBid | undefined;
  onReview: (latest: ListedBid) => void;
  onClose: () => void;
}

const TERMS = ['fee_minor', 'slot_start', 'slot_end'] as const;

export function AcceptDialog({ order, bid, latest, onReview, onClose }: AcceptDialogProps) {
  const market = useMarket();
  const accept = useAcceptBid(order.id);
  const termsOf = (each: ListedBid) =>
    `${formatMoney(each.fee_minor, market)} for ${formatSlot(each, market)}`;

  if (!accept.isPending && !accept.isSuccess) {
    if (!latest?.available) {
      const closed = { title: 'This bid can’t be taken', message: whyClosed(latest) };
      return (
        <Dialog
          open
          {...closed}
          cancelLabel={null}
          confirmLabel="Back to the bids"
          onConfirm={onClose}
          onClose={onClose}
        />
      );
    }
    if (TERMS.some((term) => latest[term] !== bid[term])) {
      const review = () => {
        accept.reset();
        onReview(latest);
      };
      return (
        <Dialog
          open
          title="This bid has changed"
          message={`It was ${termsOf(bid)}. Nothing has been accepted.`}
          cancelLabel="Back"
          confirmLabel="See the new total"
          onConfirm={review}
          onClose={onClose}
        >
          <Notice tone="warning">{`It is now ${termsOf(latest)}.`}</Notice>
        </Dialog>
      );
    }
  }

  // Not a `mutate` callback: the accepted order takes this dialog off the screen before one could run.
  const confirm = () =>
    accept.mutateAsync(bid).then(
      () => router.push(`/orders/${order.id}/payment`),
      () => undefined,
    );

  return (
    <Dialog
      open
      title="Accept this bid?"
      message={`${bid.trucker.name}\n${formatSlot(bid, market)}`}
      cancelLabel="Back"
      confirmLabel="Accept bid"
      loading={accept.isPending}
      error={accept.error && refusalWords(accept.error, order, market)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {latest?.note && <Small textAlign="center">“{latest.note}”</Small>}
      <MoneyLines lines={dueLines(withBid(order, bid), market)} />
      <Notice icon="timer-outline">
        {`You then have ${formatDuration(TIME_TO_PAY)} to pay, and any other bids are turned down. Nothing is charged yet.`}
      </Notice>
    </Dialog>
  );
}
