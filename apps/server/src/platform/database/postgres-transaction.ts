import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { errorCode, type Db, type TransactionWork } from './engine';
import { send } from './postgres-query';
import type { Tables } from './tables';

const DEADLOCK = '40P01';
const TRIES = 3;
const MOST_PREPARED = 400;

export interface Lease {
  query: (text: string, values?: readonly unknown[]) => Promise<pg.QueryResult>;
  release: (broken?: boolean) => void;
}

export function kyselyOver(connect: () => Promise<Lease>, end: PostgresPool['end']): Db {
  // Kysely's type for a client also has a form for cursors, which nothing here uses.
  const pool = { connect: connect as unknown as () => Promise<PostgresPoolClient>, end };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Lends connections that prepare each statement once, and send all that is asked at one time in one packet. */
export function leasesFrom(pool: pg.Pool): () => Promise<Lease> {
  const names = new Map<string, string>();
  function nameOf(text: string, values: readonly unknown[]): string | undefined {
    // Bulk inserts come in every length, and would use up the names.
    const worthNaming = values.length > 0 && values.length < 100 && names.size < MOST_PREPARED;
    if (worthNaming && !names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return async () => {
    const client = await pool.connect();
    const { stream } = client.connection;
    let released = false;
    return {
      query(text, values = []) {
        if (released) return Promise.reject(new Error('The transaction has ended'));
        stream.cork();
        process.nextTick(() => stream.uncork());
        return send(client, nameOf(text, values), text, values);
      },
      release(broken) {
        released = true;
        client.release(broken === true || stream.destroyed);
      },
    };
  };
}

/** `begin` travels with the first read, and the last writes with `commit`, which halves the round trips. */
async function attempt<T>(lease: Lease, work: TransactionWork<T>): Promise<T> {
  const failures: unknown[] = [];
  const sendAhead = (text: string, values?: readonly unknown[]) =>
    void lease.query(text, values).catch((error: unknown) => failures.push(error));
  const keptLease = { query: lease.query, release: () => undefined };

  try {
    sendAhead('begin');
    const db = kyselyOver(
      () => Promise.resolve(keptLease),
      () => Promise.resolve(),
    );
    const result = await work(db, (query) => {
      const { sql, parameters } = query.compile();
      sendAhead(sql, parameters);
    });
    // After a failed write, PostgreSQL answers `commit` by rolling back.
    if ((await lease.query('commit')).command !== 'COMMIT')
      throw new Error('The transaction was rolled back');
    lease.release();
    return result;
  } catch (error) {
    await lease.query('rollback').then(
      () => lease.release(),
      () => lease.release(true),
    );
    // Whatever was sent after the first failure can only say that the transaction is aborted.
    throw failures[0] ?? error;
  }
}

export async function inTransaction<T>(lend: () => Promise<Lease>, work: TransactionWork<T>): Promise<T> {
  for (let tries = 1; ; tries += 1) {
    try {
      return await attempt(await lend(), work);
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || tries === TRIES) throw error;
    }
  }
}
