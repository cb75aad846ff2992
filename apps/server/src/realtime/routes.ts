import { SocketAuth, type AccessClaims } from '@brickbid/domain/contract';
import { DAY, SECOND } from '@brickbid/domain/time';
import type { WebSocket } from '@fastify/websocket';
import { callerWith } from '../platform/http/access';
import { forAnyone, type Routes } from '../platform/http/api';
import { relay } from './relay';
import { CLOSE, Sockets } from './sockets';

export const MAX_FRAME_BYTES = 4096;
const TIME_TO_SIGN_IN = 10 * SECOND;
/** Keeps proxies from closing a quiet socket. A dead one is dropped when its token expires. */
const PING_EVERY = 30 * SECOND;

export const socketRoutes: Routes = (api, platform) => {
  const sockets = new Sockets();
  const logFailure = (err: unknown) => platform.log.error({ err }, 'A socket could not be served');
  platform.onSignal((signal) => void relay(platform, sockets, signal).catch(logFailure));

  const pinging = setInterval(
    () => api.websocketServer.clients.forEach((socket) => socket.ping()),
    PING_EVERY,
  ).unref();
  api.addHook('onClose', () => clearInterval(pinging));

  function claimsIn(frame: Buffer): AccessClaims | undefined {
    try {
      return platform.tokens.access.read(SocketAuth.parse(JSON.parse(frame.toString())).access_token);
    } catch {
      return undefined;
    }
  }

  function closeIn(socket: WebSocket, ms: number, why: string): NodeJS.Timeout {
    const timeout = setTimeout(() => socket.close(CLOSE.unauthorised, why), Math.min(ms, DAY));
    socket.once('close', () => clearTimeout(timeout));
    return timeout;
  }

  async function signIn(socket: WebSocket, claims: AccessClaims | undefined): Promise<void> {
    if (!platform.engine.isListening()) return socket.close(CLOSE.tryAgain);
    if (!claims || !(await callerWith(platform, claims)))
      return socket.close(CLOSE.unauthorised, 'Not signed in');
    if (socket.readyState !== socket.OPEN) return;

    sockets.add(claims.sub, claims.sid, socket);
    socket.send(JSON.stringify({ type: 'ready' }));
    closeIn(socket, claims.exp * SECOND - Date.now(), 'Token expired');
    // A sign-out during the first look would have found no socket to close.
    if (!(await callerWith(platform, claims))) socket.close(CLOSE.unauthorised, 'Signed out');
  }

  api.get(
    '/socket',
    {
      config: forAnyone,
      websocket: true,
      schema: { summary: 'A WebSocket of events. Send {type: "auth", access_token} first' },
    },
    (socket) => {
      const waiting = closeIn(socket, TIME_TO_SIGN_IN, 'Not signed in');
      socket.once('message', (frame: Buffer) => {
        clearTimeout(waiting);
        signIn(socket, claimsIn(frame)).catch((error: unknown) => {
          logFailure(error);
          socket.close(CLOSE.tryAgain);
        });
      });
    },
  );
};
