import type { Product } from '@brickbid/domain/contract';
import { strengthClass } from '@brickbid/domain/product-facts';
import { memo } from 'react';
import { Divider } from '@/components/card/Card';
import { Section } from '@/components/card/Section';
import { FactRow } from '@/components/list/FactRow';
import { FACTS, PER_M2_BASIS, type Fact } from '@/components/product/facts';
import { Caption, Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { ScaleDrawing } from './ScaleDrawing';

export const Specifications = memo(function Specifications({ product }: { product: Product }) {
  const market = useMarket();
  const row = (fact: Fact, note?: string) => (
    <FactRow label={fact.label} value={fact.text(product, market)} note={note} />
  );

  return (
    <Section title="Specifications">
      {product.description && <Small>{product.description}</Small>}
      <ScaleDrawing brick={product} />
      <Divider />
      {row(FACTS.type)}
      {row(FACTS.length)}
      {row(FACTS.width)}
      {row(FACTS.height)}
      {row(FACTS.weight)}
      {row(FACTS.strength, `The pressure it bears before crushing: ${strengthClass(product.strength_mpa)}.`)}
      <Divider />
      {row(FACTS.bricksPerM2)}
      {row(FACTS.weightPerM2)}
      <Caption>{PER_M2_BASIS}</Caption>
    </Section>
  );
});
