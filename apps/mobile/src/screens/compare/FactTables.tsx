import type { Product } from '@brickbid/domain/contract';
import { Card } from '@/components/card/Card';
import { SwitchRow } from '@/components/input/SwitchRow';
import { FACTS, PER_M2_BASIS } from '@/components/product/facts';
import { Caption, Muted } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { differs, factRow } from './rows';
import { Table } from './Table';

const GROUPS = [
  { title: 'Per square metre', facts: [FACTS.costPerM2, FACTS.bricksPerM2, FACTS.weightPerM2] },
  {
    title: 'Specifications',
    facts: [FACTS.type, FACTS.length, FACTS.width, FACTS.height, FACTS.strength, FACTS.weight],
  },
  { title: 'Price and stock', facts: [FACTS.unitPrice, FACTS.minOrder, FACTS.stock] },
];

interface FactTablesProps {
  products: Product[];
  onlyDifferences: boolean;
  onSwitch: (onlyDifferences: boolean) => void;
}

export function FactTables({ products, onlyDifferences, onSwitch }: FactTablesProps) {
  const market = useMarket();
  const several = products.length > 1;
  const tables = GROUPS.map(({ title, facts }) => ({
    title,
    rows: facts
      .map((fact) => factRow(fact, products, market))
      .filter((row) => !(several && onlyDifferences) || differs(row)),
  }));

  return (
    <>
      {several && (
        <Card flush>
          <SwitchRow padded label="Only the differences" checked={onlyDifferences} onChange={onSwitch} />
        </Card>
      )}
      {tables.map((table) => (
        <Table key={table.title} {...table} />
      ))}
      {tables.every(({ rows }) => rows.length === 0) ? (
        <Muted textAlign="center">These bricks are the same in every figure.</Muted>
      ) : (
        <Caption paddingHorizontal="$xs">{PER_M2_BASIS}</Caption>
      )}
    </>
  );
}
