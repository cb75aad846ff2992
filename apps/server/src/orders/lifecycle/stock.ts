import { changeStock } from '../../catalogue/stock';
import type { OrderChange } from './change';

export async function holdStock({ tx, order }: OrderChange): Promise<void> {
  if (order.stock_held) return;
  await changeStock(tx, order.product_id, -order.quantity);
  order.stock_held = true;
}

export async function releaseStock({ tx, order }: OrderChange): Promise<void> {
  if (!order.stock_held) return;
  await changeStock(tx, order.product_id, order.quantity);
  order.stock_held = false;
}
