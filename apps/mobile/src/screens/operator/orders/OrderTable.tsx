import { formatDate } from '@brickbid/domain/calendar';
import type { Order } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { XStack, YStack } from '@tamagui/stacks';
import { Tappable } from '@/components/button/Tappable';
import { siteName } from '@/components/order/DeliveryFacts';
import { StatusTag } from '@/components/order/StatusTag';
import { Caption, Price, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';

/** Each column's share of the width. */
const SHARE = { order: 3, bricks: 5, site: 5, date: 3, status: 3.5, money: 3 };
const ROW = { flexDirection: 'row', alignItems: 'center', gap: '$md', paddingHorizontal: '$lg' } as const;

export function OrderTableHead() {
  return (
    <XStack {...ROW} aria-hidden>
      <Caption flex={SHARE.order}>Order</Caption>
      <Caption flex={SHARE.bricks}>Bricks</Caption>
      <Caption flex={SHARE.site}>Site</Caption>
      <Caption flex={SHARE.date}>Wanted</Caption>
      <Caption flex={SHARE.status}>Status</Caption>
      <Caption flex={SHARE.money} textAlign="right">
        Total
      </Caption>
    </XStack>
  );
}

export function OrderTableRow({ order, href }: { order: Order; href: string }) {
  const market = useMarket();
  return (
    <Tappable
      {...ROW}
      href={href}
      minHeight={60}
      paddingVertical="$sm"
      borderRadius="$panel"
      backgroundColor="$card"
      pressStyle={{ backgroundColor: '$pressed' }}
    >
      <Small bold flex={SHARE.order} color="$brandText">
        {order.reference}
      </Small>
      <Small flex={SHARE.bricks} numberOfLines={2}>
        {formatNumber(order.quantity, market)} × {order.product.name}
      </Small>
      <Small flex={SHARE.site} numberOfLines={2}>
        {siteName(order)}
      </Small>
      <Small flex={SHARE.date}>{formatDate(order.wanted_date, market)}</Small>
      <YStack flex={SHARE.status}>
        <StatusTag status={order.status} />
      </YStack>
      <YStack flex={SHARE.money}>
        <Price>{formatMoney(order.total_minor ?? order.subtotal_minor, market)}</Price>
        {order.total_minor === null && <Caption textAlign="right">plus delivery</Caption>}
        {order.refunded_minor > 0 && (
          <Caption textAlign="right">{formatMoney(order.refunded_minor, market)} refunded</Caption>
        )}
      </YStack>
    </Tappable>
  );
}
