import type { InsertObject, Selectable } from 'kysely';
import type { Db, Write } from './engine';
import { prepared, type Placeholders } from './prepared';
import { inBatches } from './queries';
import type { Tables } from './tables';

const MOST_SENT_SINGLY = 4;
const ROWS_PER_INSERT = 200;

/** Gives a function that adds whole rows to the table, without waiting for the answer. */
export function inserter<Table extends keyof Tables>(table: Table) {
  type Row = Selectable<Tables[Table]>;
  const insert = (db: Db, rows: (Row | Placeholders<Row>)[]) =>
    db.insertInto(table).values(rows as InsertObject<Tables, Table>[]);
  const insertOne = prepared((db, row: Placeholders<Row>) => insert(db, [row]));

  return ({ db, write }: { db: Db; write: Write }, rows: Row[]): void => {
    if (rows.length <= MOST_SENT_SINGLY) for (const row of rows) write(insertOne(db, row));
    else for (const batch of inBatches(rows, ROWS_PER_INSERT)) write(insert(db, batch));
  };
}
