import type { Product } from '@brickbid/domain/contract';
import { canBeOrdered } from '@brickbid/domain/product-facts';
import { useMedia } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue } from 'react';
import { Button } from '@/components/button/Button';
import { QueryView } from '@/components/feedback/QueryView';
import { Screen } from '@/components/layout/Screen';
import { useProduct } from '@/services/products';
import { CheckoutBar } from './CheckoutBar';
import { Overview } from './Overview';
import { QuantitySection } from './QuantitySection';
import { Specifications } from './Specifications';
import { useQuantity } from './useQuantity';
import { WallCalculator } from './wall/WallCalculator';
import { WallWorking } from './wall/WallWorking';

export function ProductScreen() {
  const query = useProduct(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <ProductDetail key={query.id} product={query.data} />;
  return (
    <Screen title="Product" back="/catalogue">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function ProductDetail({ product }: { product: Product }) {
  const { roomy } = useMedia();
  const { typed, setTyped, quantity, problem, working, followWall } = useQuantity(product);
  // The working may follow a keystroke; the quantity and its subtotal never lag.
  const settledWorking = useDeferredValue(working);
  const specifications = <Specifications product={product} />;

  const footer = canBeOrdered(product) ? (
    <CheckoutBar product={product} quantity={quantity} blocked={Boolean(problem)} />
  ) : (
    <Button variant="secondary" onPress={() => router.dismissTo('/catalogue')}>
      Choose another brick
    </Button>
  );

  return (
    <Screen wide title={product.name} back="/catalogue" footer={footer}>
      <XStack flexDirection={roomy ? 'row' : 'column'} gap="$lg">
        <YStack gap="$lg" $roomy={{ flex: 1 }}>
          <Overview product={product} />
          {roomy && specifications}
        </YStack>
        <YStack gap="$lg" $roomy={{ flex: 1 }}>
          {product.active && (
            <>
              <WallCalculator>
                {settledWorking && <WallWorking {...settledWorking} />}
                {working && working.estimate.quantity !== quantity && (
                  <Button small variant="outline" onPress={followWall}>
                    Use this count
                  </Button>
                )}
              </WallCalculator>
              <QuantitySection product={product} typed={typed} quantity={quantity} onChange={setTyped} />
            </>
          )}
          {!roomy && specifications}
        </YStack>
      </XStack>
    </Screen>
  );
}
