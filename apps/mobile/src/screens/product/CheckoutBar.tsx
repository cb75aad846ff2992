import type { Product } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { subtotalOf } from '@brickbid/domain/pricing';
import { XStack, YStack } from '@tamagui/stacks';
import { memo, useDeferredValue } from 'react';
import { Button } from '@/components/button/Button';
import { checkoutLink } from '@/components/product/checkout-link';
import { Caption, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { scalable } from '@/styles/fonts';
import { useQuantity } from './quantity';

interface SubtotalProps {
  product: Product;
  quantity: number | undefined;
  blocked: boolean;
}

const Subtotal = memo(function Subtotal({ product, quantity, blocked }: SubtotalProps) {
  const market = useMarket();
  return (
    <YStack role="group" aria-label="Subtotal" flexGrow={1} flexShrink={1}>
      <Caption>{quantity ? `Subtotal for ${formatNumber(quantity, market)}` : 'Subtotal'}</Caption>
      <Price large textAlign="left">
        {quantity ? formatMoney(subtotalOf(quantity, product.unit_price_minor), market) : '–'}
      </Price>
      <Caption color={blocked ? '$danger' : '$muted'}>
        {blocked ? 'Check the quantity' : 'Before delivery'}
      </Caption>
    </YStack>
  );
});

/** The figures may follow a keystroke. The button never lags, so it can't order an earlier quantity. */
export function CheckoutBar({ product }: { product: Product }) {
  const { quantity, problem } = useQuantity();
  const blocked = Boolean(problem);
  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap="$lg" rowGap="$sm">
      <Subtotal product={product} quantity={useDeferredValue(quantity)} blocked={useDeferredValue(blocked)} />
      <Button
        flexGrow={1}
        flexBasis={scalable(120)}
        disabled={blocked}
        href={quantity ? checkoutLink(product.id, quantity) : undefined}
      >
        Checkout
      </Button>
    </XStack>
  );
}
