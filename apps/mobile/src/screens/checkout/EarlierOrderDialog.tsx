import { formatDate } from '@brickbid/domain/calendar';
import type { Order } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { router } from 'expo-router';
import { Button } from '@/components/button/Button';
import { siteName } from '@/components/order/DeliveryFacts';
import { Dialog } from '@/components/overlay/Dialog';
import { useMarket } from '@/services/market';

interface EarlierOrderDialogProps {
  order: Order;
  onPlaceAnother: () => void;
  onClose: () => void;
}

/** For when a reply was lost, the order went through all the same, and the client has since edited the form. */
export function EarlierOrderDialog({ order, onPlaceAnother, onClose }: EarlierOrderDialogProps) {
  const market = useMarket();
  const bricks = `${formatNumber(order.quantity, market)} × ${order.product.name}`;

  function view() {
    onClose();
    router.replace(`/orders/${order.id}`);
  }

  return (
    <Dialog
      open
      title="Your earlier try went through"
      message={`Order ${order.reference} is for ${bricks}, to ${siteName(order)} on ${formatDate(order.wanted_date, market)}. Your changes since then have not been ordered.`}
      cancelLabel={null}
      confirmLabel="View that order"
      onConfirm={view}
      onClose={onClose}
    >
      <Button variant="outline" onPress={onPlaceAnother}>
        Place a second order
      </Button>
    </Dialog>
  );
}
