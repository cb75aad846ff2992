import { orderForWall } from '@brickbid/domain/comparison';
import type { Product } from '@brickbid/domain/contract';
import { formatNumber } from '@brickbid/domain/numbers';
import { useMarket } from '@/services/market';
import { useWall } from '../product/wall/useWall';
import { wallRows } from './rows';
import { Table } from './Table';

export function WallTable({ products }: { products: Product[] }) {
  const market = useMarket();
  const { plan, net_m2 = 0 } = useWall();
  if (!plan) return null;

  const columns = products.map((product) => ({ product, order: orderForWall(product, plan, market) }));
  return (
    <Table title={`For your ${formatNumber(net_m2, market, 2)} m² wall`} rows={wallRows(columns, market)} />
  );
}
