import { stockMessage } from '@brickbid/domain/pricing';
import type { Scope, Tx } from '../platform/platform';
import { conflict, type Refusal } from '../platform/refusal';
import { readProduct } from './products';

export const shortOfStock = ({ market }: Scope, stock: number): Refusal =>
  conflict({ reason: 'insufficient_stock', message: stockMessage(stock, market) }, { stock });

/** Checks and changes in one statement, so that two takers can't both get the last bricks. */
export async function changeStock(tx: Tx, productId: string, delta: number): Promise<void> {
  const changed = await tx.db
    .updateTable('products')
    .set((eb) => ({ stock: eb('stock', '+', delta) }))
    .where('id', '=', productId)
    .where('stock', '>=', -delta)
    .executeTakeFirst();
  if (changed.numUpdatedRows === 0n) throw shortOfStock(tx, (await readProduct(tx.db, productId)).stock);
  tx.signal({ type: 'catalogue_changed' });
}
