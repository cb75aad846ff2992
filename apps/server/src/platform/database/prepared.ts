import {
  NoResultError,
  sql,
  type QueryNode,
  type Compilable,
  type CompiledQuery,
  type Expression,
  type QueryResult,
} from 'kysely';
import type { Db } from './engine';

/** Stand-ins for values that come later. A query can hold them, but not compute with them. */
export type Placeholders<Values> = { [Name in keyof Values]: Expression<Values[Name]> };

export interface Statement<Row> extends Compilable<Row> {
  execute: () => Promise<Row[]>;
  executeTakeFirst: () => Promise<Row | undefined>;
  executeTakeFirstOrThrow: () => Promise<Row>;
}

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * A query whose SQL is built once for each set of names that it is given, since building costs as
 * much as running. For the queries that every order makes; write the rest in place.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, placeholders: Placeholders<Values>) => Compilable<Row>,
): (db: Db, values: Values) => Statement<Row> {
  const templates = new Map<string, CompiledQuery<Row>>();

  function templateFor(db: Db, names: string[]): CompiledQuery<Row> {
    const key = `${db.getExecutor().adapter.constructor.name} ${names.join()}`;
    let template = templates.get(key);
    if (!template) {
      const placeholders = Object.fromEntries(names.map((name) => [name, sql.val(new Placeholder(name))]));
      template = build(db, placeholders as unknown as Placeholders<Values>).compile();
      templates.set(key, template);
    }
    return template;
  }

  return (db, values) => {
    // As elsewhere in Kysely, a column given as undefined is left alone.
    const names = Object.keys(values).filter((name) => values[name as keyof Values] !== undefined);
    const template = templateFor(db, names);
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const query = { ...template, parameters };
    const run = (): Promise<QueryResult<Row>> => db.executeQuery(query);
    return {
      compile: () => query,
      execute: () => run().then(({ rows }) => rows),
      executeTakeFirst: () => run().then(({ rows }) => rows[0]),
      executeTakeFirstOrThrow: () =>
        run().then(({ rows }) => rows[0] ?? Promise.reject(new NoResultError(query.query as QueryNode))),
    };
  };
}
