import {
  id as productId,
  type NewProduct,
  type Page,
  type ProductChanges,
  type ProductQuery,
} from '@brickbid/domain/contract';
import type { z } from 'zod';
import { fixCurrency } from '../market/settings';
import { claimAsPicture } from '../photos/photos';
import type { Db } from '../platform/database/engine';
import { prepared, type Placeholders } from '../platform/database/prepared';
import { badCursor, toPage } from '../platform/database/paging';
import type { ProductRow } from '../platform/database/tables';
import { newId } from '../platform/ids';
import type { Tx } from '../platform/platform';
import { badField, found } from '../platform/refusal';

const productWith = prepared((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('products').selectAll().where('id', '=', id),
);

export async function readProduct(db: Db, id: string): Promise<ProductRow> {
  return found(await productWith(db, { id }).executeTakeFirst(), 'product');
}

/** Cheapest first. */
export const selectOnSale = (db: Db) =>
  db.selectFrom('products').selectAll().where('active', '=', true).orderBy('unit_price_minor').orderBy('id');

export async function listProducts(db: Db, filter: z.output<typeof ProductQuery>): Promise<Page<ProductRow>> {
  let query = selectOnSale(db).limit(filter.limit + 1);
  if (filter.type) query = query.where('type', '=', filter.type);
  if (filter.min_price_minor !== undefined)
    query = query.where('unit_price_minor', '>=', filter.min_price_minor);
  if (filter.max_price_minor !== undefined)
    query = query.where('unit_price_minor', '<=', filter.max_price_minor);
  if (filter.cursor !== undefined) {
    const [, price, id = ''] = /^(\d{1,13})_(.+)$/.exec(filter.cursor) ?? [];
    if (!productId.safeParse(id).success) throw badCursor();
    query = query.where((eb) => eb(eb.refTuple('unit_price_minor', 'id'), '>', eb.tuple(Number(price), id)));
  }
  return toPage(await query.execute(), filter.limit, (row) => `${row.unit_price_minor}_${row.id}`);
}

async function checkDetails(
  tx: Tx,
  operatorId: string,
  details: ProductChanges | NewProduct,
): Promise<string> {
  const currency = await fixCurrency(tx);
  if (details.currency !== undefined && details.currency !== currency) {
    throw badField('currency', {
      reason: 'wrong_currency',
      message: `This market's prices are in ${currency}.`,
    });
  }
  for (const url of details.image_urls ?? []) {
    if (!(await claimAsPicture(tx, url, operatorId))) {
      throw badField('image_urls', {
        reason: 'unknown_photo',
        message: 'Each picture must be a photo that you uploaded.',
      });
    }
  }
  return currency;
}

export async function createProduct(tx: Tx, operatorId: string, details: NewProduct): Promise<ProductRow> {
  const currency = await checkDetails(tx, operatorId, details);
  const { image_urls = [], active = true } = details;
  tx.signal({ type: 'catalogue_changed' });
  return tx.db
    .insertInto('products')
    .values({ ...details, id: newId(), currency, image_urls, active })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function changeProduct(
  tx: Tx,
  operatorId: string,
  id: string,
  changes: ProductChanges,
): Promise<ProductRow> {
  const currency = await checkDetails(tx, operatorId, changes);
  tx.signal({ type: 'catalogue_changed' });
  const changed = await tx.db
    .updateTable('products')
    .set({ ...changes, currency })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return found(changed, 'product');
}
