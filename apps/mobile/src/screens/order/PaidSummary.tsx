import type { OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { YStack } from '@tamagui/stacks';
import { Card } from '@/components/card/Card';
import { Icon } from '@/components/icon/Icon';
import { IconRow } from '@/components/list/IconRow';
import { deliveryTime, siteName } from '@/components/order/DeliveryFacts';
import { TEST_PAYMENT } from '@/components/order/money-lines';
import { Heading } from '@/components/text/Text';
import { useMarket } from '@/services/market';

export function PaidSummary({ order }: { order: OrderDetail }) {
  const market = useMarket();
  return (
    <>
      <YStack alignItems="center">
        <Icon name="checkmark-circle" size={80} color="brand" />
        <Heading textAlign="center">Paid and booked</Heading>
      </YStack>
      <Card>
        <IconRow
          icon="card-outline"
          title={`${formatMoney(order.total_minor ?? 0, market)} paid`}
          subtitle={order.test_payments ? TEST_PAYMENT : undefined}
        />
        <IconRow icon="time-outline" title={deliveryTime(order, market)} subtitle={order.trucker?.name} />
        <IconRow icon="location-outline" title={siteName(order)} />
      </Card>
    </>
  );
}
