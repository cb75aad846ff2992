import { MAX_COMPARED } from '@brickbid/domain/comparison';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SkeletonRows } from '@/components/feedback/Skeleton';
import { Chip } from '@/components/input/Chip';
import { Screen } from '@/components/layout/Screen';
import { Muted } from '@/components/text/Text';

import { Changes } from './Changes';
import { ColumnNames, ColumnPictures } from './Columns';
import { FactTables } from './FactTables';
import { OrderBar } from './OrderBar';
import { ProductPicker } from './ProductPicker';
import { useComparison } from './useComparison';
import { WallPanel } from './WallPanel';

export function CompareScreen() {
  const comparison = useComparison();
  const { chosen, queries, products } = comparison;
  const [picking, setPicking] = useState<{ replacing?: string }>();
  const shown = products.length > 0;
  const loading = !shown && queries.some(({ error, isPaused }) => !error && !isPaused);
  const pickAnother = () => setPicking({});

  return (
    <Screen
      wide
      title="Compare"
      back="/catalogue"
      right={
        shown &&
        chosen.length < MAX_COMPARED && (
          <Chip icon="add" flexShrink={1} onPress={pickAnother}>
            Add a brick
          </Chip>
        )
      }
      toolbar={shown && <ColumnNames products={products} />}
      footer={shown && <OrderBar products={products} />}
    >
      <Changes comparison={comparison} />
      {loading && <SkeletonRows />}
      {chosen.length === 0 && (
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message="Choose two or three bricks to see them side by side."
        >
          <Button onPress={pickAnother}>Add a brick</Button>
        </EmptyState>
      )}
      {shown && (
        <>
          <ColumnPictures
            products={products}
            onSwap={(id) => setPicking({ replacing: id })}
            onRemove={comparison.remove}
          />
          {chosen.length === 1 && (
            <Muted textAlign="center">Add another brick to see them side by side.</Muted>
          )}
          <WallPanel products={products} />
          <FactTables
            products={products}
            onlyDifferences={comparison.onlyDifferences}
            onSwitch={comparison.showOnlyDifferences}
          />
        </>
      )}
      {picking && (
        <ProductPicker
          title={picking.replacing ? 'Swap for' : 'Add a brick'}
          excludedIds={chosen.map(({ id }) => id)}
          onPick={(product) =>
            picking.replacing ? comparison.replace(picking.replacing, product) : comparison.add(product)
          }
          onClose={() => setPicking(undefined)}
        />
      )}
    </Screen>
  );
}
