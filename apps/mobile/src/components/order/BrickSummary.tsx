import type { OrderedProduct } from '@brickbid/domain/contract';
import { XStack, YStack } from '@tamagui/stacks';
import { size } from '@/styles/tokens';
import { ProductPicture } from '../product/ProductPicture';
import { Body, Muted } from '../text/Text';

export const sizeOf = (brick: OrderedProduct) =>
  `${brick.length_mm} × ${brick.width_mm} × ${brick.height_mm} mm`;

export function BrickSummary({ brick }: { brick: OrderedProduct }) {
  return (
    <XStack alignItems="center" gap="$md">
      <ProductPicture url={brick.image_url} size={size.thumbnail} />
      <YStack flex={1} gap="$xxs">
        <Body bold>{brick.name}</Body>
        <Muted>{sizeOf(brick)}</Muted>
      </YStack>
    </XStack>
  );
}
