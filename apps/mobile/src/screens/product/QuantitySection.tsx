import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { weightKg } from '@brickbid/domain/pricing';
import { formatTonnes, wallAreaM2 } from '@brickbid/domain/product-facts';
import { memo, useDeferredValue } from 'react';
import { Divider } from '@/components/card/Card';
import { Section } from '@/components/card/Section';
import { FactRow } from '@/components/list/FactRow';
import { FACTS } from '@/components/product/facts';
import { QuantityField } from '@/components/product/QuantityField';
import { useMarket } from '@/services/market';
import { useQuantity } from './quantity';

const Amounts = memo(function Amounts({ product, quantity }: { product: Product; quantity?: number }) {
  const market = useMarket();
  return (
    <>
      <Divider />
      <FactRow
        label="Total weight"
        value={quantity ? formatTonnes(weightKg(quantity, product.weight_kg), market) : '–'}
      />
      <FactRow
        label="Wall area"
        note="Laid in one skin, with no waste"
        value={quantity ? `${formatNumber(wallAreaM2(product, quantity), market, 1)} m²` : '–'}
      />
      {[FACTS.minOrder, FACTS.stock].map(({ label, text }) => (
        <FactRow key={label} label={label} value={text(product, market)} />
      ))}
    </>
  );
});

function QuantityAndAmounts({ product }: { product: Product }) {
  const { typed, isByHand, setTyped, quantity } = useQuantity();
  // A key in the wall's fields is drawn first, and the count follows.
  const following = useDeferredValue(typed);
  return (
    <>
      <QuantityField product={product} value={isByHand ? typed : following} onChange={setTyped} />
      <Amounts product={product} quantity={useDeferredValue(quantity)} />
    </>
  );
}

export function QuantitySection({ product }: { product: Product }) {
  return (
    <Section title="Quantity">
      <QuantityAndAmounts product={product} />
    </Section>
  );
}
