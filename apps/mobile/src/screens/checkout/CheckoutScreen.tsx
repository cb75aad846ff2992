import type { Order, Product } from '@brickbid/domain/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { useMarket, useNow } from '@/services/market';
import { useMe } from '@/services/me';
import { useOrder } from '@/services/orders';
import { useProduct } from '@/services/products';
import { useCheckoutDraft } from '@/stores/checkout-draft';
import { CheckoutForm } from './CheckoutForm';
import { startingValues } from './starting-values';

const FRAME = { title: 'Checkout', back: '/catalogue' };

interface Opened {
  productId: string;
  quantity?: string;
  earlier?: Order;
}

export function CheckoutScreen() {
  const { product, quantity, again } = useLocalSearchParams<{
    product?: string;
    quantity?: string;
    again?: string;
  }>();
  if (!product) return <NothingToOrder title="Choose a brick first." />;
  const opened = { productId: product, quantity };
  return again ? <OrderAgain orderId={again} {...opened} /> : <WithProduct {...opened} />;
}

function NothingToOrder({ title }: { title: string }) {
  return (
    <Screen {...FRAME}>
      <EmptyState icon="cube-outline" title={title}>
        <Button href="/catalogue">Browse bricks</Button>
      </EmptyState>
    </Screen>
  );
}

function OrderAgain({ orderId, ...opened }: Opened & { orderId: string }) {
  return (
    <LoadedScreen {...FRAME} query={useOrder(orderId)}>
      {(earlier) => <WithProduct {...opened} earlier={earlier} />}
    </LoadedScreen>
  );
}

function WithProduct({ productId, quantity, earlier }: Opened) {
  const origin = JSON.stringify([productId, quantity, earlier?.id]);
  return (
    <LoadedScreen {...FRAME} query={useProduct(productId)}>
      {(product) =>
        product.active ? (
          <WithDraft key={origin} {...{ origin, product, quantity, earlier }} />
        ) : (
          <NothingToOrder title={`${product.name} is no longer on sale.`} />
        )
      }
    </LoadedScreen>
  );
}

function WithDraft({
  origin,
  product,
  quantity,
  earlier,
}: Omit<Opened, 'productId'> & { origin: string; product: Product }) {
  const context = { me: useMe(), market: useMarket(), now: useNow() };
  const [values] = useState(() => {
    const { origin: draftOrigin, values: draft } = useCheckoutDraft.getState();
    return draft && draftOrigin === origin
      ? draft
      : startingValues({ product, quantity, earlier, draft, ...context });
  });
  return <CheckoutForm product={product} origin={origin} initialValues={values} />;
}
