import type { Product } from '@brickbid/domain/contract';
import { formatSize } from '@brickbid/domain/product-facts';
import { XStack, YStack } from '@tamagui/stacks';
import { memo } from 'react';
import { Card, Divider } from '@/components/card/Card';
import { AvailabilityTag } from '@/components/product/AvailabilityTag';
import { FACTS } from '@/components/product/facts';
import { Body, Caption, Muted, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { CompareRow } from './CompareRow';
import { Gallery } from './Gallery';

const NAME_FITTING_HEADER = 36;

const PRICES = [
  { fact: FACTS.unitPrice, per: 'per brick' },
  { fact: FACTS.pricePer1000, per: 'per 1,000' },
  { fact: FACTS.costPerM2, per: 'per m² of wall' },
];

export const Overview = memo(function Overview({ product }: { product: Product }) {
  const market = useMarket();
  return (
    <Card flush>
      <Gallery product={product} />
      <YStack gap="$md" padding="$lg">
        {product.name.length > NAME_FITTING_HEADER && <Body bold>{product.name}</Body>}
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap="$md" rowGap="$sm">
          {PRICES.map(({ fact, per }) => (
            <YStack key={per} maxWidth="100%">
              <Price large textAlign="left" $narrow={{ fontSize: '$body' }}>
                {fact.text(product, market)}
              </Price>
              <Caption>{per}</Caption>
            </YStack>
          ))}
        </XStack>
        <Divider />
        <Muted>
          {FACTS.type.text(product)} · {formatSize(product)} · {FACTS.strength.text(product, market)}
        </Muted>
        <AvailabilityTag product={product} />
        {product.active && <CompareRow product={product} />}
      </YStack>
    </Card>
  );
});
