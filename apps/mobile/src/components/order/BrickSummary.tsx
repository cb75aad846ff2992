import type { OrderedProduct } from '@brickbid/domain/contract';
import { formatSize } from '@brickbid/domain/product-facts';
import { size } from '@/styles/tokens';
import { Beside } from '../layout/Beside';
import { ProductPicture } from '../product/ProductPicture';
import { Body, Muted } from '../text/Text';

export function BrickSummary({ brick }: { brick: OrderedProduct }) {
  return (
    <Beside picture={<ProductPicture url={brick.image_url} size={size.thumbnail} />}>
      <Body bold>{brick.name}</Body>
      <Muted>{formatSize(brick)}</Muted>
    </Beside>
  );
}
