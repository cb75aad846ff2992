import { id, type Page, type PageQuery } from '@brickbid/domain/contract';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { badField } from '../refusal';

export const badCursor = () =>
  badField('cursor', { reason: 'bad_cursor', message: 'The cursor must be a next_cursor from this list.' });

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
