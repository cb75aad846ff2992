import { SECOND } from '@brickbid/domain/time';
import pg from 'pg';
import { errorCode, type Engine } from './engine';
import { postgresSignals } from './postgres-signals';
import { inTransaction, kyselyOver, leasesFrom } from './postgres-transaction';

/** From a server in UTC, as most are, an instant needs only respelling, which is far quicker than parsing. */
function toInstant(stored: string): string {
  if (!stored.endsWith('+00')) return new Date(stored).toISOString();
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toInstant);

export function openPostgres(connectionString: string): Engine {
  const connection: pg.ClientConfig = {
    connectionString,
    types,
    pipeline: true,
    keepAlive: true,
    // Without these, a database or a server that falls silent would hold requests or row locks for minutes.
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 20 * SECOND,
    idle_in_transaction_session_timeout: 60 * SECOND,
  };
  const pool = new pg.Pool({ ...connection, max: 10 });
  // A lost connection fails its query and leaves the pool; unheard, it would also end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));

  const lend = leasesFrom(pool);
  const db = kyselyOver(lend, () => pool.end());
  const { close: stopListening, ...signals } = postgresSignals(db, connection);

  return {
    name: 'postgres',
    db,
    columnTypes: { id: 'uuid', instant: 'timestamptz', date: 'date', json: 'jsonb' },
    transaction: (work) => inTransaction(lend, work),
    commit: (statement) => statement(db),
    ...signals,
    isOutage: (error) =>
      /^(08|53|57P|58|25006|25P03|E[A-Z_]+$)/.test(errorCode(error)) ||
      (error instanceof Error && /connection|timeout|not queryable/i.test(error.message)),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
