import { orderForWall } from '@brickbid/domain/comparison';
import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { useDeferredValue, useMemo, useState } from 'react';
import { ListRow } from '@/components/list/ListRow';
import { useMarket } from '@/services/market';
import { useWall } from '../product/wall/useWall';
import { WallCalculator } from '../product/wall/WallCalculator';
import { describeOptions } from '../product/wall/WallOptions';
import { wallRows } from './rows';
import { Table } from './Table';

/** The calculator starts folded, so that the first thing in view is the comparison. */
export function WallPanel({ products }: { products: Product[] }) {
  const market = useMarket();
  const [open, setOpen] = useState(false);
  const { plan, net_m2 = 0 } = useDeferredValue(useWall());

  const table = useMemo(() => {
    if (!plan) return null;
    const columns = products.map((product) => ({ product, order: orderForWall(product, plan, market) }));
    return (
      <Table title={`For your ${formatNumber(net_m2, market, 2)} m² wall`} rows={wallRows(columns, market)} />
    );
  }, [plan, net_m2, products, market]);

  return (
    <>
      {open ? (
        <WallCalculator />
      ) : (
        <ListRow
          bold
          icon="calculator-outline"
          title={plan ? 'Change your wall' : 'Enter a wall'}
          subtitle={plan ? describeOptions(plan, market) : 'See the count, weight and cost with each brick'}
          onPress={() => setOpen(true)}
        />
      )}
      {table}
    </>
  );
}
