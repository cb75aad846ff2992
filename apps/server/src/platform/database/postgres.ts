import { SECOND } from '@brickbid/domain/time';
import pg from 'pg';
import { errorCode, type Engine } from './engine';
import { postgresSignals } from './postgres-signals';
import { inTransaction, kyselyOver, leasesFrom } from './postgres-transaction';

export function openPostgres(connectionString: string): Engine {
  const connection: pg.ClientConfig = {
    connectionString,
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
    transactionOfOne: (statement) => statement(db),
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
