import { id, type Page, type PageQuery } from '@brickbid/domain/contract';
import { boundsAround, type Bounds, type Point } from '@brickbid/domain/geo';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { badField } from '../refusal';
import type { Slots } from './prepared';

export const badCursor = () =>
  badField('cursor', { reason: 'bad_cursor', message: 'The cursor must be a next_cursor from this list.' });

/**
 * Holds the rows that a query selects until the commit. Lock an order, then a person, then a product.
 * FOR UPDATE would also block inserts that only refer to the row, and deadlock through them.
 */
export const locked = <Database, From extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, From, Row>,
) => query.forNoKeyUpdate();

/** Cuts a page from rows that were read with one to spare. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => string): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, next_cursor: rows.length > limit && last !== undefined ? cursorOf(last) : null };
}

/** A page in the order of an id column, which is the order of creation. The query must select that column. */
export async function pageById<Database, From extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, From, Row>,
  column: StringReference<Database, From>,
  { limit, cursor }: PageQuery,
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Row>> {
  if (cursor !== undefined && !id.safeParse(cursor).success) throw badCursor();
  const rest = cursor ? query.where(sql.ref(column), direction === 'desc' ? '<' : '>', cursor) : query;
  const rows = await rest
    .orderBy(sql.ref(column), direction)
    .limit(limit + 1)
    .execute();
  const field = column.slice(column.indexOf('.') + 1) as keyof Row;
  return toPage(rows, limit, (row) => String(row[field]));
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), next_cursor: page.next_cursor };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next_cursor: null });

/** Matches typed text anywhere in a column, whatever its case; `%` and `_` mean themselves. */
export function containing(column: Expression<unknown>, typed: string): Expression<SqlBool> {
  const pattern = `%${typed.replace(/[!%_]/g, '!$&')}%`;
  return sql`lower(${column}) like lower(${pattern}) escape '!'`;
}

/** Holds every point within `km`. Across the 180th meridian it goes right round, so that it stays one range. */
export function boxAround(centre: Point, km: number): Bounds {
  const bounds = boundsAround(centre, km);
  return bounds.west <= bounds.east ? bounds : { ...bounds, west: -180, east: 180 };
}

export function inside(box: Bounds | Slots<Bounds>, lat: string, lng: string): Expression<SqlBool> {
  return sql`${sql.ref(lat)} between ${box.south} and ${box.north}
    and ${sql.ref(lng)} between ${box.west} and ${box.east}`;
}

export function inBatches<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}
