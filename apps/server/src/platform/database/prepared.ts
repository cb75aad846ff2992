import { sql, type Compilable, type CompiledQuery, type Expression, type QueryResult } from 'kysely';
import type { Db } from './engine';

/** Stand-ins for values that come later. A query can hold them, but not compute with them. */
export type Slots<Values> = { [Name in keyof Values]: Expression<Values[Name]> };

export interface Statement<Row> extends Compilable<Row> {
  execute: () => Promise<Row[]>;
  executeTakeFirst: () => Promise<Row | undefined>;
}

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query whose SQL is built once for each set of names that it is given, since building costs as
 * much as running. For the queries that every order makes; write the rest in place.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, slots: Slots<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Statement<Row> {
  const templates = new Map<string, CompiledQuery<Row>>();

  function templateFor(db: Db, names: string[]): CompiledQuery<Row> {
    const key = `${db.getExecutor().adapter.constructor.name} ${names.join()}`;
    let template = templates.get(key);
    if (!template) {
      const slots = Object.fromEntries(names.map((name) => [name, sql.val(new Slot(name))]));
      template = build(db, slots as unknown as Slots<Values>).compile();
      templates.set(key, template);
    }
    return template;
  }

  return (db, values) => {
    const template = templateFor(db, Object.keys(values));
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    const query = { ...template, parameters };
    const run = (): Promise<QueryResult<Row>> => db.executeQuery(query);
    return {
      compile: () => query,
      execute: () => run().then(({ rows }) => rows),
      executeTakeFirst: () => run().then(({ rows }) => rows[0]),
    };
  };
}
