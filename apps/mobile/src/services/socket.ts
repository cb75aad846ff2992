import type { SocketEvent } from '@brickbid/domain/contract';
import { SECOND } from '@brickbid/domain/time';
import type { Session } from '@/stores/session';
import { isOnline, onConnectionChange } from './connection';
import { absoluteUrl, API_PATH } from './http';
import { accessToken } from './tokens';

const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 30 * SECOND;

/** `ready` comes after every connection, and means that events may have been missed. */
export type Frame = SocketEvent | { type: 'ready'; data?: undefined };
type DataOf<Type extends Frame['type']> = Extract<Frame, { type: Type }>['data'];

const listeners = new Set<(frame: Frame) => void>();

export function onFrame(listener: (frame: Frame) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function onSocketEvent<Type extends Frame['type']>(type: Type, handler: (data: DataOf<Type>) => void) {
  return onFrame((frame) => frame.type === type && handler(frame.data as DataOf<Type>));
}

/** Doubles with each failure; the jitter keeps phones from all returning at once after an outage. */
const backoff = (failures: number) =>
  Math.min(LONGEST_WAIT, FIRST_WAIT * 2 ** failures) * (0.5 + Math.random() / 2);

/** Keeps a socket open for the session, until that ends or the returned function is called. */
export function keepConnected(session: Session): () => void {
  let failures = 0;
  let suspectToken: string | undefined;
  let hangUp = () => {};

  function connect() {
    hangUp();
    if (!isOnline() || session.ended.aborted) return;

    let live = true;
    let socket: WebSocket | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const retry = () => {
      if (live) timer = setTimeout(connect, backoff(failures++));
    };
    hangUp = () => {
      live = false;
      clearTimeout(timer);
      socket?.close();
    };

    accessToken(session, suspectToken).then((access_token) => {
      if (!live) return;
      suspectToken = undefined;
      let opened = false;
      socket = new WebSocket(absoluteUrl(`${API_PATH}/socket`).replace(/^http/, 'ws'));
      socket.onopen = () => {
        opened = true;
        socket?.send(JSON.stringify({ type: 'auth', access_token }));
      };
      socket.onmessage = ({ data }) => {
        if (!live) return;
        const frame = JSON.parse(data as string) as Frame;
        if (frame.type === 'ready') failures = 0;
        listeners.forEach((listener) => listener(frame));
      };
      socket.onclose = () => {
        // The server hangs up when the token expires or is revoked; a refresh tells which.
        if (live && opened) suspectToken = access_token;
        retry();
      };
    }, retry);
  }

  const unsubscribe = onConnectionChange(connect);
  const stop = () => {
    unsubscribe();
    session.ended.removeEventListener('abort', stop);
    hangUp();
  };
  session.ended.addEventListener('abort', stop);
  connect();
  return stop;
}
