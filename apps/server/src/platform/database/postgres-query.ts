import pg from 'pg';
import { asJsonIfObject } from './engine';
import { rowReader, type Column, type RowReader } from './row-reader';

/** From a server in UTC, as most are, an instant needs only respelling, which is far quicker than parsing. */
function toInstant(stored: string): string {
  if (!stored.endsWith('+00')) return new Date(stored).toISOString();
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const DECODERS: Record<number, Column['decode']> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: toInstant,
};
const driversDecoder = pg.types.getTypeParser as (typeId: number) => Column['decode'];

const readers = new Map<string, RowReader>();

function readerFor(fields: pg.FieldDef[]): RowReader {
  const shape = fields.map(({ name, dataTypeID }) => `${name} ${dataTypeID}`).join();
  let reader = readers.get(shape);
  if (!reader) {
    reader = rowReader(
      fields.map(({ name, dataTypeID }) => ({
        name,
        decode: DECODERS[dataTypeID] ?? driversDecoder(dataTypeID),
      })),
    );
    readers.set(shape, reader);
  }
  return reader;
}

/** Keeps rows as they arrive. The driver would work out how to read them afresh for every answer. */
class RawQuery extends pg.Query {
  name: string | undefined;
  fields: pg.FieldDef[] = [];
  readonly rawRows: unknown[][] = [];

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.fields = fields;
  }

  handleDataRow({ fields }: { fields: unknown[] }): void {
    this.rawRows.push(fields);
  }
}

/** Sends a statement, which the connection prepares once if it has a name. */
export async function send(
  client: pg.PoolClient,
  name: string | undefined,
  text: string,
  values: readonly unknown[],
): Promise<pg.QueryResult> {
  let query!: RawQuery;
  const result = await new Promise<pg.QueryResult>((resolve, reject) => {
    query = new RawQuery(text, values.map(asJsonIfObject), (error, answer) =>
      error ? reject(error) : resolve(answer as pg.QueryResult),
    );
    query.name = name;
    client.query(query);
  });
  if (query.rawRows.length > 0) result.rows = query.rawRows.map(readerFor(query.fields));
  return result;
}
