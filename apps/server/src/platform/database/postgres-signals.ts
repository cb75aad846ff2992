import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import type { Signal } from '../signals';
import type { Db, Engine, Write } from './engine';
import { prepared, type Placeholders } from './prepared';
import { inBatches } from './queries';

const CHANNEL = 'brickbid';
// The largest signal is under 500 bytes, and a payload holds 8,000.
const SIGNALS_PER_PAYLOAD = 15;
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 2000;

type Deliver = Parameters<Engine['listen']>[0];

interface Payload {
  origin: string;
  signals: Signal[];
}

const notifying = prepared((db, { payloads }: Placeholders<{ payloads: Payload[] }>) =>
  db.selectNoFrom(sql`pg_notify(${CHANNEL}, json_array_elements(${payloads})::text)`.as('sent')),
);

/** A connection that only listens can't tell a quiet market from a cut cable, so it keeps asking. */
async function hangUpWhenSilent(client: pg.Client): Promise<void> {
  try {
    for (;;) {
      await sleep(HEARTBEAT_MS, undefined, { ref: false });
      await client.query('select 1');
    }
  } catch {
    await client.end();
  }
}

/** Carries signals between the processes on one database, by LISTEN and NOTIFY. */
export function postgresSignals(db: Db, connection: pg.ClientConfig) {
  const origin = randomUUID();
  let listener: pg.Client | undefined;
  let closed = false;

  async function listen(deliver: Deliver): Promise<void> {
    const client = new pg.Client(connection).on('error', () => undefined);
    client.on('notification', (notice) => {
      const payload = JSON.parse(notice.payload ?? '') as Payload;
      for (const signal of payload.signals) deliver(signal, payload.origin === origin);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`).catch(async (error: unknown) => {
      await client.end();
      throw error;
    });
    if (closed) return client.end();

    listener = client;
    void hangUpWhenSilent(client);
    client.on('end', () => {
      listener = undefined;
      deliver({ type: 'signals_lost' });
      reconnect(deliver);
    });
  }

  function reconnect(deliver: Deliver): void {
    setTimeout(() => {
      if (closed) return;
      listen(deliver).then(
        () => deliver({ type: 'signals_lost' }),
        () => reconnect(deliver),
      );
    }, RECONNECT_MS).unref();
  }

  let underWay: Promise<void> = Promise.resolve();
  let next: Promise<void> | undefined;

  /** PostgreSQL hands over what is waiting before it answers a query. Callers who arrive together share one. */
  function catchUp(): Promise<void> {
    return (next ??= underWay.then(async () => {
      await new Promise(setImmediate);
      [underWay, next] = [next ?? underWay, undefined];
      const client = listener;
      await client?.query('').catch(() => {
        if (listener === client) listener = undefined;
        void client.end();
      });
    }));
  }

  return {
    listen,
    catchUp,
    isListening: () => listener !== undefined,
    broadcast: (write: Write, signals: Signal[]) => {
      const payloads = inBatches(signals, SIGNALS_PER_PAYLOAD).map((batch): Payload => ({
        origin,
        signals: batch,
      }));
      write(notifying(db, { payloads }));
    },
    close: async () => {
      closed = true;
      await listener?.end();
    },
  };
}
