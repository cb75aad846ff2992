import { formatDate } from '@brickbid/domain/calendar';
import type { Market, OrderDetail } from '@brickbid/domain/contract';
import { isClosed } from '@brickbid/domain/lifecycle';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { XStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/button/Button';
import { Icon } from '@/components/icon/Icon';
import { Columns } from '@/components/layout/Columns';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { Screen } from '@/components/layout/Screen';
import { DocumentRow } from '@/components/list/DocumentRow';
import { DeliveryFacts, siteName } from '@/components/order/DeliveryFacts';
import { FootEnd } from '@/components/order/FootEnd';
import { OrderMoney } from '@/components/order/OrderMoney';
import { checkoutLink } from '@/components/product/checkout-link';
import { Small } from '@/components/text/Text';
import { ThreadLinks } from '@/screens/chat/ThreadLinks';
import { DisputeCard } from '@/screens/disputes/DisputeCard';
import { ReviewCard } from '@/screens/reviews/ReviewCard';
import { TrackingCard } from '@/screens/tracking/TrackingCard';
import { useMarket } from '@/services/market';
import { useOrder } from '@/services/orders';
import { LostBids, OpenBids } from './bids/Bids';
import { CancelOrder } from './CancelOrder';
import { PaidSummary } from './PaidSummary';
import { StatusCard } from './StatusCard';
import { TruckerCard } from './TruckerCard';

export function OrderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title="Order" back="/orders" query={useOrder(id)}>
      {(order) => <Order order={order} />}
    </LoadedScreen>
  );
}

function Order({ order }: { order: OrderDetail }) {
  const market = useMarket();
  const foot = footFor(order, market);
  const isBidding = order.status === 'awaiting_bids';
  return (
    <Screen
      // Confirming receipt leaves the reader at the form that follows it.
      stage={order.status === 'completed' ? 'delivered' : order.status}
      wide
      title={`Order ${order.reference}`}
      subtitle={`${formatNumber(order.quantity, market)} × ${order.product.name}`}
      back="/orders"
      footer={foot && <FootEnd>{foot}</FootEnd>}
    >
      <Columns
        first={
          <>
            {order.status === 'confirmed' && <PaidSummary order={order} />}
            <StatusCard order={order} />
            {isBidding && <OpenBids order={order} />}
            <TrackingCard order={order} />
            <ReviewCard order={order} />
            <TruckerCard order={order} />
            <ThreadLinks orderId={order.id} />
          </>
        }
        second={
          <>
            <OrderMoney order={order}>
              {order.charged_minor > 0 && (
                <DocumentRow
                  title="Receipt"
                  subtitle="Save, print or share"
                  href={`/orders/${order.id}/receipt`}
                />
              )}
            </OrderMoney>
            <DeliveryFacts order={order} />
            {!isBidding && <LostBids orderId={order.id} />}
            <DisputeCard order={order} />
            <CancelOrder order={order} />
          </>
        }
      />
    </Screen>
  );
}

function footFor(order: OrderDetail, market: Market) {
  if (order.actions.includes('pay')) {
    return <Button href={`/orders/${order.id}/payment`}>Pay {formatMoney(order.due_minor, market)}</Button>;
  }
  if (isClosed(order.status)) {
    return (
      <Button icon="refresh" href={`${checkoutLink(order.product_id, order.quantity)}&again=${order.id}`}>
        Order again
      </Button>
    );
  }
  if (order.status === 'awaiting_bids') {
    return (
      <XStack alignItems="center" gap="$sm">
        <Icon name="location-outline" size={18} color="brandText" />
        <Small flex={1} numberOfLines={1}>
          {siteName(order)}
        </Small>
        <Icon name="calendar-outline" size={18} color="brandText" />
        <Small>{formatDate(order.wanted_date, market)}</Small>
      </XStack>
    );
  }
}
