import type { OrderedProduct } from '@brickbid/domain/contract';
import { formatSize } from '@brickbid/domain/product-facts';
import { XStack, YStack } from '@tamagui/stacks';
import { size } from '@/styles/tokens';
import { ProductPicture } from '../product/ProductPicture';
import { Body, Muted } from '../text/Text';

export function BrickSummary({ brick }: { brick: OrderedProduct }) {
  return (
    <XStack alignItems="center" gap="$md">
      <ProductPicture url={brick.image_url} size={size.thumbnail} />
      <YStack flex={1} gap="$xxs">
        <Body bold>{brick.name}</Body>
        <Muted>{formatSize(brick)}</Muted>
      </YStack>
    </XStack>
  );
}
