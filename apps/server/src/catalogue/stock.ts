import { stockMessage } from '@brickbid/domain/pricing';
import { prepared, type Placeholders } from '../platform/database/prepared';
import type { Scope, Tx } from '../platform/platform';
import { conflict, type Refusal } from '../platform/refusal';
import { readProduct } from './products';

export const shortOfStock = ({ market }: Scope, stock: number): Refusal =>
  conflict({ reason: 'insufficient_stock', message: stockMessage(stock, market) }, { stock });

/** Checks and changes in one statement, so that two takers can't both get the last bricks. */
const changingStock = prepared((db, { id, delta }: Placeholders<{ id: string; delta: number }>) =>
  db
    .updateTable('products')
    .set((eb) => ({ stock: eb('stock', '+', delta) }))
    .where('id', '=', id)
    .where((eb) => eb(eb('stock', '+', delta), '>=', 0))
    .returning('stock'),
);

export async function changeStock(tx: Tx, productId: string, delta: number): Promise<void> {
  const changed = await changingStock(tx.db, { id: productId, delta }).executeTakeFirst();
  if (!changed) throw shortOfStock(tx, (await readProduct(tx.db, productId)).stock);
  tx.signal({ type: 'catalogue_changed' });
}
