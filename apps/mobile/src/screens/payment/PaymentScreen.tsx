import type { OrderDetail } from '@brickbid/domain/contract';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Card, Divider } from '@/components/card/Card';
import { SkeletonRows } from '@/components/feedback/Skeleton';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { Screen } from '@/components/layout/Screen';
import { BrickSummary } from '@/components/order/BrickSummary';
import { Countdown } from '@/components/order/Countdown';
import { DeliveryFacts } from '@/components/order/DeliveryFacts';
import { dueLines } from '@/components/order/money-lines';
import { MoneyLines } from '@/components/order/MoneyLines';
import { TruckerRow } from '@/components/order/TruckerRow';
import { useMarket } from '@/services/market';
import { useOrder } from '@/services/orders';
import { PaymentSheet } from './PaymentSheet';

export function PaymentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const frame = { title: 'Payment', back: `/orders/${id}` };
  const toOrder = useCallback(() => router.dismissTo(`/orders/${id}`), [id]);

  // The order decides when this screen is done, so a payment whose reply was lost still ends well.
  const isDone = query.data?.actions.includes('pay') === false && !query.isFetching;
  useFocusEffect(
    useCallback(() => {
      if (isDone) toOrder();
    }, [isDone, toOrder]),
  );

  return (
    <LoadedScreen {...frame} query={query}>
      {(order) =>
        order.actions.includes('pay') ? (
          <Bill order={order} onLeave={toOrder} />
        ) : (
          <Screen {...frame}>
            <SkeletonRows />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}

function Bill({ order, onLeave }: { order: OrderDetail; onLeave: () => void }) {
  const market = useMarket();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const footer = (
    <ButtonRow>
      <Button variant="secondary" onPress={onLeave}>
        Later
      </Button>
      <Button onPress={() => setIsSheetOpen(true)}>Pay now</Button>
    </ButtonRow>
  );

  return (
    <Screen title="Payment" subtitle={`Order ${order.reference}`} back={onLeave} footer={footer}>
      {order.trucker && <TruckerRow trucker={order.trucker} />}
      <Card>
        <BrickSummary brick={order.product} />
        <MoneyLines lines={dueLines(order, market)} />
        <Divider />
        {order.pay_by && <Countdown purpose="to pay" until={order.pay_by} />}
      </Card>
      <DeliveryFacts order={order} />
      <PaymentSheet order={order} open={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Screen>
  );
}
