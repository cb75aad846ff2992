import type { Product } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { formatNumber } from '@brickbid/domain/numbers';
import { subtotalOf } from '@brickbid/domain/pricing';
import { XStack, YStack } from '@tamagui/stacks';
import { Button } from '@/components/button/Button';
import { checkoutLink } from '@/components/product/checkout-link';
import { Caption, Price } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { scalable } from '@/styles/fonts';

interface CheckoutBarProps {
  product: Product;
  quantity: number | undefined;
  blocked: boolean;
}

export function CheckoutBar({ product, quantity, blocked }: CheckoutBarProps) {
  const market = useMarket();
  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap="$lg" rowGap="$sm">
      <YStack role="group" aria-label="Subtotal" flexGrow={1} flexShrink={1}>
        <Caption>{quantity ? `Subtotal for ${formatNumber(quantity, market)}` : 'Subtotal'}</Caption>
        <Price large textAlign="left">
          {quantity ? formatMoney(subtotalOf(quantity, product.unit_price_minor), market) : '–'}
        </Price>
        <Caption color={blocked ? '$danger' : '$muted'}>
          {blocked ? 'Check the quantity' : 'Before delivery'}
        </Caption>
      </YStack>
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
