import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { asJsonIfObject, errorCode, type Db, type Engine } from './engine';
import { postgresSignals } from './postgres-signals';
import type { Tables } from './tables';

const DEADLOCK = '40P01';
const MOST_PREPARED = 400;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (stored) => new Date(stored).toISOString());

/** Names each statement, so that a connection parses and plans it once. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string, values: readonly unknown[]) => {
    // Bulk inserts come in every length, and would use up the names.
    const worthNaming = values.length > 0 && values.length < 100 && names.size < MOST_PREPARED;
    if (worthNaming && !names.has(text)) names.set(text, `s${names.size}`);
    return names.get(text);
  };

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: readonly unknown[]) =>
        client.query({ name: nameOf(text, values), text, values: values.map(asJsonIfObject) });
      // Kysely's type also has a form for cursors, which nothing here uses.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

export function openPostgres(connectionString: string): Engine {
  const connection = { connectionString, types, connectionTimeoutMillis: 5000, keepAlive: true };
  const pool = new pg.Pool({ ...connection, max: 10 });
  // A lost connection fails its query and leaves the pool; unheard, it would also end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });
  const signals = postgresSignals(connection);

  async function transaction<T>(work: (transaction: Db) => Promise<T>, triesLeft = 3): Promise<T> {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || triesLeft === 1) throw error;
      return transaction(work, triesLeft - 1);
    }
  }

  return {
    name: 'postgres',
    db,
    columnTypes: { id: 'uuid', instant: 'timestamptz', date: 'date', json: 'jsonb' },
    transaction,
    // FOR UPDATE would also block inserts that only refer to the row, and deadlock through them.
    locked: (query) => query.forNoKeyUpdate(),
    broadcast: signals.broadcast,
    listen: signals.listen,
    isListening: signals.isListening,
    isOutage: (error) =>
      /^(08|53|57P|58|25006|E[A-Z_]+$)/.test(errorCode(error)) ||
      (error instanceof Error && /connection|timeout exceeded/i.test(error.message)),
    async close() {
      await signals.close();
      await db.destroy();
    },
  };
}
