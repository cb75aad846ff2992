import { SocketAuth, type AccessClaims } from '@brickbid/domain/contract';
import { DAY, MINUTE, SECOND } from '@brickbid/domain/time';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { callerWith } from '../platform/http/access';
import { forAnyone, type Routes } from '../platform/http/api';
import { Refusal } from '../platform/refusal';
import { relay } from './relay';
import { CLOSE, Sockets } from './sockets';

const MAX_FRAME_BYTES = 4096;
/** The app sends one frame, and answers our pings. */
const MOST_FRAMES_A_MINUTE = 120;
const MOST_SOCKETS_A_PERSON = 100;
const TIME_TO_SAY_GOODBYE = 2 * SECOND;
const TIME_TO_SIGN_IN = 10 * SECOND;
/** Keeps proxies from closing a quiet socket. A dead one is dropped when its token expires. */
const PING_EVERY = 30 * SECOND;

export async function allowSockets(app: FastifyInstance): Promise<void> {
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: TIME_TO_SAY_GOODBYE };
  await app.register(websocket, {
    options,
    // A bad frame is the sender's fault, and has been answered with its close code.
    errorHandler: (err, _, request) => request.log.debug({ err }, 'A socket sent a bad frame'),
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE.goingAway);
      done();
    },
  });
}

function limitFrames(socket: WebSocket): void {
  let minute = { endsAt: 0, frames: 0 };
  const count = () => {
    if (Date.now() >= minute.endsAt) minute = { endsAt: Date.now() + MINUTE, frames: 0 };
    minute.frames += 1;
    if (minute.frames > MOST_FRAMES_A_MINUTE) socket.close(CLOSE.pastLimit, 'Too many frames');
  };
  socket.on('message', count).on('ping', count).on('pong', count);
}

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
    if (platform.settings.rateLimit > 0 && sockets.countOf(claims.sub) >= MOST_SOCKETS_A_PERSON)
      return socket.close(CLOSE.pastLimit, 'Too many sockets');

    sockets.add(claims.sub, claims.sid, socket);
    socket.send(JSON.stringify({ type: 'ready' }));
    closeIn(socket, claims.exp * SECOND - Date.now(), 'Token expired');
    // A sign-out during the first look would have found no socket to close.
    if (!(await callerWith(platform, claims))) socket.close(CLOSE.unauthorised, 'Signed out');
  }

  function welcome(socket: WebSocket): void {
    limitFrames(socket);
    const waiting = closeIn(socket, TIME_TO_SIGN_IN, 'Not signed in');
    socket.once('message', (frame: Buffer) => {
      clearTimeout(waiting);
      signIn(socket, claimsIn(frame)).catch((error: unknown) => {
        logFailure(error);
        socket.close(CLOSE.tryAgain);
      });
    });
  }

  api.route({
    method: 'GET',
    url: '/socket',
    config: forAnyone,
    schema: { summary: 'A WebSocket of events. Send {type: "auth", access_token} first' },
    wsHandler: welcome,
    handler() {
      throw new Refusal(426, { reason: 'not_a_socket', message: 'Open this address as a WebSocket.' });
    },
  });
};
