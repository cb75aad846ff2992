import type { Product } from '@brickbid/domain/contract';
import { canBeOrdered } from '@brickbid/domain/product-facts';

import { Tag } from '../feedback/Tag';

/** Says why a product can't be ordered, and nothing if it can. */
export function AvailabilityTag({ product }: { product: Product }) {
  if (canBeOrdered(product)) return null;
  if (!product.active) return <Tag>No longer on sale</Tag>;
  return <Tag tone="warning">{product.stock === 0 ? 'Out of stock' : 'Stock under minimum'}</Tag>;
}
