import { once } from 'node:events';
import WebSocket from 'ws';
import type { ApiClient } from './api';

/** A signed-in socket that collects its events. Wait for one with `expect.poll`. */
export async function openSocket({ url, token }: ApiClient) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/v1/socket`);
  const closed = once(socket, 'close').then(([code]) => code as number);
  const frames: any[] = [];
  socket.on('message', (frame) => frames.push(JSON.parse(String(frame))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', access_token: token }));
  await Promise.race([once(socket, 'message'), closed]);

  const dataOf = (type: string) => frames.filter((frame) => frame.type === type).map((frame) => frame.data);
  return { socket, frames, closed, dataOf };
}
