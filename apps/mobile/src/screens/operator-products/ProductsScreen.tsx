import type { Product } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { formatSize } from '@brickbid/domain/product-facts';
import { XStack, YStack } from '@tamagui/stacks';
import { useDeferredValue, useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/input/SearchField';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/list/ListRow';
import { PagedList } from '@/components/list/PagedList';
import { AvailabilityTag } from '@/components/product/AvailabilityTag';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Caption, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useOperatorProducts } from '@/services/operator-products';
import { size } from '@/styles/tokens';

function Row({ product }: { product: Product }) {
  const market = useMarket();
  return (
    <ListRow
      href={`/operator/products/${product.id}`}
      title={product.name}
      dimmed={!product.active}
      leading={<ProductPicture url={product.image_urls[0]} size={size.thumbnail} />}
    >
      <Caption>{formatSize(product)}</Caption>
      <XStack flexWrap="wrap" alignItems="baseline" columnGap="$sm">
        <Caption>{formatNumber(product.stock, market)} in stock</Caption>
        <Price flexGrow={1}>{formatMoney(product.unit_price_minor, market)}</Price>
      </XStack>
      <AvailabilityTag product={product} />
    </ListRow>
  );
}

export function ProductsScreen() {
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const query = useOperatorProducts(search);

  return (
    <Screen
      tab
      title="Products"
      scroll={false}
      right={
        <Button small icon="add" flexShrink={1} href="/operator/products/new">
          New product
        </Button>
      }
      toolbar={
        <YStack paddingBottom="$md">
          <SearchField label="Search products" value={typed} onChangeText={setTyped} />
        </YStack>
      }
    >
      <PagedList
        query={query}
        renderItem={(product) => <Row product={product} />}
        empty={
          search ? (
            <EmptyState icon="search" title="No products match" message="Try another part of the name." />
          ) : (
            <EmptyState
              icon="cube-outline"
              title="No products yet"
              message="Add the first with New product, and clients can order it at once."
            />
          )
        }
      />
    </Screen>
  );
}
