import type { Job } from '@brickbid/domain/contract';
import { countOf, formatNumber } from '@brickbid/domain/numbers';
import { truckloadsFor, weightKg } from '@brickbid/domain/pricing';
import { formatTonnes } from '@brickbid/domain/product-facts';
import { ACCESS_OPTION_LABELS } from '@brickbid/domain/vocabulary';
import { XStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';
import { Card, Divider } from '@/components/card/Card';
import { Tag } from '@/components/feedback/Tag';
import { Beside } from '@/components/layout/Beside';
import { FactRow } from '@/components/list/FactRow';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Body, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useMe } from '@/services/me';
import { size } from '@/styles/tokens';

type LoadCardProps = PropsWithChildren<{ job: Pick<Job, 'product' | 'quantity' | 'access_options'> }>;

/** What there is to carry, in loads of the trucker's own truck. The children are further facts. */
export function LoadCard({ job: { product, quantity, access_options }, children }: LoadCardProps) {
  const market = useMarket();
  const capacity = useMe().trucker?.capacity_bricks ?? quantity;
  const loads = truckloadsFor(quantity, capacity);
  const tonnesOf = (bricks: number) => formatTonnes(weightKg(bricks, product.weight_kg), market);

  return (
    <Card>
      <Beside
        picture={
          <ProductPicture url={product.image_url} size={size.thumbnail} $narrow={{ display: 'none' }} />
        }
      >
        <Body bold>
          {formatNumber(quantity, market)} × {product.name}
        </Body>
        <Muted>
          {tonnesOf(quantity)} in {countOf(loads, 'truckload')}
        </Muted>
      </Beside>
      {access_options.length > 0 && (
        <XStack flexWrap="wrap" gap="$xs">
          {access_options.map((option) => (
            <Tag key={option} tone="warning" icon="warning-outline">
              {ACCESS_OPTION_LABELS[option]}
            </Tag>
          ))}
        </XStack>
      )}
      <Divider />
      {loads > 1 && (
        <FactRow
          label="A full load"
          value={`${formatNumber(capacity, market)} bricks, ${tonnesOf(capacity)}`}
        />
      )}
      {children}
    </Card>
  );
}
