import { boundsAround, type Bounds, type Point } from '@brickbid/domain/geo';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Placeholders } from './prepared';

/**
 * Holds the rows that a query selects until the commit. Lock an order, then a person, then a product.
 * FOR UPDATE would also block inserts that only refer to the row, and deadlock through them.
 */
export const locked = <Database, From extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, From, Row>,
) => query.forNoKeyUpdate();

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

export function inside(box: Bounds | Placeholders<Bounds>, lat: string, lng: string): Expression<SqlBool> {
  return sql`${sql.ref(lat)} between ${box.south} and ${box.north}
    and ${sql.ref(lng)} between ${box.west} and ${box.east}`;
}

export function inBatches<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );
}
