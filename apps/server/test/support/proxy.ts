import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between a server and its PostgreSQL, so that the database can go away for that server alone. */
export async function databaseProxy(database: string) {
  const url = new URL(database);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let state: 'up' | 'down' | 'silent' = 'up';

  const proxy = createServer((near) => {
    if (state === 'down') return void near.destroy();
    const far = connect(target);
    let isLost = false;
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => (sockets.delete(from), to.destroy()));
      from.on('data', (chunk) => (isLost ||= state === 'silent') || to.write(chunk));
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const set = (next: typeof state) => {
    state = next;
    if (next === 'down') for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => (set('down'), void proxy.close()));
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return { url, set };
}
