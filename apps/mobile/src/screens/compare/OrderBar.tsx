import { orderForWall } from '@brickbid/domain/comparison';
import type { Product } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { quantityProblem, subtotalOf } from '@brickbid/domain/pricing';
import type { WallPlan } from '@brickbid/domain/wall';
import { memo, useDeferredValue } from 'react';
import { Button } from '@/components/button/Button';
import { checkoutLink } from '@/components/product/checkout-link';
import { Caption, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { useWall } from '../product/wall/useWall';
import { fitted } from './fitted';
import { LabelSlot, Line, Slot } from './Grid';

/** A button under each column: for the wall's count, or without a wall for the minimum order. */
export function OrderBar({ products }: { products: Product[] }) {
  return <Offers products={products} plan={useDeferredValue(useWall().plan)} />;
}

const Offers = memo(function Offers({ products, plan }: { products: Product[]; plan: WallPlan | undefined }) {
  const market = useMarket();

  const offers = products.map((product) => {
    const quantity = plan ? orderForWall(product, plan, market).quantity : product.min_order;
    const possible = product.active && !quantityProblem(quantity, product, market);
    return { product, quantity, cost: possible ? subtotalOf(quantity, product.unit_price_minor) : null };
  });
  const cheapest = plan && Math.min(...offers.flatMap(({ cost }) => cost ?? []));

  return (
    <Line marginVertical={-4}>
      <LabelSlot />
      {offers.map(({ product, quantity, cost }) => {
        const count = formatNumber(quantity, market);
        return (
          <Slot key={product.id} justifyContent="flex-end" alignSelf="stretch" gap="$xxs">
            {cost === null ? (
              <Caption textAlign="center">{product.active ? 'Not enough stock' : 'Not on sale'}</Caption>
            ) : (
              <>
                <Small {...fitted(formatMoney(cost, market))} bold textAlign="center">
                  {formatMoney(cost, market)}
                </Small>
                <Caption textAlign="center" marginTop={-2}>
                  for {count}
                </Caption>
              </>
            )}
            <Button
              small
              variant={cost === cheapest ? 'primary' : 'outline'}
              paddingHorizontal="$xs"
              aria-label={`Order ${count} of ${product.name}`}
              disabled={cost === null}
              href={checkoutLink(product.id, quantity)}
            >
              Order
            </Button>
          </Slot>
        );
      })}
    </Line>
  );
});
