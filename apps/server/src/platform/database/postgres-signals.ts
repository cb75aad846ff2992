import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import type { Signal } from '../signals';
import type { Db } from './engine';
import { inBatches } from './queries';

const CHANNEL = 'brickbid';
// The largest signal is under 500 bytes, and a payload holds 8,000.
const SIGNALS_PER_PAYLOAD = 15;
const RECONNECT_MS = 500;

interface Payload {
  origin: string;
  signals: Signal[];
}

/** Carries signals between the processes on one database, by LISTEN and NOTIFY. */
export function postgresSignals(connection: pg.ClientConfig) {
  const origin = randomUUID();
  let listener: pg.Client | undefined;
  let closed = false;

  async function listen(deliver: (signal: Signal) => void): Promise<void> {
    const client = new pg.Client(connection).on('error', () => undefined);
    client.on('notification', (notice) => {
      const payload = JSON.parse(notice.payload ?? '') as Payload;
      if (payload.origin !== origin) payload.signals.forEach(deliver);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    if (closed) return client.end();

    listener = client;
    client.on('end', () => {
      listener = undefined;
      deliver({ type: 'signals_lost' });
      reconnect(deliver);
    });
  }

  function reconnect(deliver: (signal: Signal) => void): void {
    setTimeout(() => {
      if (closed) return;
      listen(deliver).then(
        () => deliver({ type: 'signals_lost' }),
        () => reconnect(deliver),
      );
    }, RECONNECT_MS).unref();
  }

  return {
    listen,
    isListening: () => listener !== undefined,
    broadcast: async (transaction: Db, signals: Signal[]) => {
      const payloads = inBatches(signals, SIGNALS_PER_PAYLOAD).map((batch): Payload => ({
        origin,
        signals: batch,
      }));
      await sql`select pg_notify(${CHANNEL}, payload::text) from json_array_elements(${payloads}) as payload`.execute(
        transaction,
      );
    },
    close: async () => {
      closed = true;
      await listener?.end();
    },
  };
}
