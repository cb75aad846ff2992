import type { Product } from '@brickbid/domain/contract';
import { canBeOrdered } from '@brickbid/domain/product-facts';
import { useMedia } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/button/Button';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { Screen } from '@/components/layout/Screen';
import { useProduct } from '@/services/products';
import { CheckoutBar } from './CheckoutBar';
import { Overview } from './Overview';
import { QuantityProvider } from './quantity';
import { QuantitySection } from './QuantitySection';
import { Specifications } from './Specifications';
import { WallCalculator } from './wall/WallCalculator';
import { WallResult } from './WallResult';

export function ProductScreen() {
  const query = useProduct(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedScreen title="Product" back="/catalogue" query={query}>
      {(product) => (
        <QuantityProvider key={query.id} product={product}>
          <ProductDetail product={product} />
        </QuantityProvider>
      )}
    </LoadedScreen>
  );
}

function ProductDetail({ product }: { product: Product }) {
  const { roomy } = useMedia();
  const specifications = <Specifications product={product} />;

  const footer = canBeOrdered(product) ? (
    <CheckoutBar product={product} />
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
                <WallResult />
              </WallCalculator>
              <QuantitySection product={product} />
            </>
          )}
          {!roomy && specifications}
        </YStack>
      </XStack>
    </Screen>
  );
}
