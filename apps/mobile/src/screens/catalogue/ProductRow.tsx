import type { Product } from '@brickbid/domain/contract';
import { formatSize } from '@brickbid/domain/product-facts';
import { XStack } from '@tamagui/stacks';
import { memo } from 'react';
import { Tappable } from '@/components/button/Tappable';
import { Checkbox } from '@/components/input/Checkbox';
import { AvailabilityTag } from '@/components/product/AvailabilityTag';
import { FACTS } from '@/components/product/facts';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Body, Caption, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useTicks } from '@/stores/ticks';
import { size } from '@/styles/tokens';

interface ProductRowProps {
  product: Product;
  onTick: (product: Product) => void;
  onEnlarge: (product: Product) => void;
}

const LINE = { flexWrap: 'wrap', alignItems: 'baseline', columnGap: '$xs' } as const;

function TickBox({ product, onTick }: Omit<ProductRowProps, 'onEnlarge'>) {
  const ticked = useTicks(({ ticks }) => ticks.some(({ id }) => id === product.id));
  return (
    <Checkbox hideLabel label={`Compare ${product.name}`} checked={ticked} onChange={() => onTick(product)} />
  );
}

export const ProductRow = memo(function ProductRow({ product, onTick, onEnlarge }: ProductRowProps) {
  const market = useMarket();
  const [url] = product.image_urls;
  const picture = <ProductPicture url={url} size={size.thumbnail} />;

  return (
    <XStack
      alignItems="center"
      paddingLeft="$md"
      paddingRight="$xxs"
      borderRadius="$panel"
      backgroundColor="$card"
      $narrow={{ paddingLeft: '$sm', paddingRight: 0 }}
    >
      {url ? (
        <Tappable
          aria-label={`Enlarge picture of ${product.name}`}
          borderRadius="$control"
          onPress={() => onEnlarge(product)}
        >
          {picture}
        </Tappable>
      ) : (
        picture
      )}
      <Tappable
        href={`/products/${product.id}`}
        flex={1}
        gap="$xxs"
        paddingVertical="$md"
        paddingLeft="$md"
        paddingRight="$xxs"
        borderRadius="$control"
        outlineOffset={-2}
        $narrow={{ paddingLeft: '$sm', paddingRight: 0 }}
      >
        <Body numberOfLines={3}>{product.name}</Body>
        <XStack {...LINE}>
          <Caption>{formatSize(product)}</Caption>
          <Price flexGrow={1}>{FACTS.unitPrice.text(product, market)}</Price>
        </XStack>
        <XStack {...LINE}>
          <Caption>{FACTS.strength.text(product, market)}</Caption>
          <Caption
            flexGrow={1}
            textAlign="right"
          >{`${FACTS.costPerM2.text(product, market)} per m²`}</Caption>
        </XStack>
        <AvailabilityTag product={product} />
      </Tappable>
      <TickBox product={product} onTick={onTick} />
    </XStack>
  );
});
