import type { SocketEvent } from '@brickbid/domain/contract';
import type { WebSocket } from '@fastify/websocket';

/** A socket that has fallen this far behind isn't reading, and would hold the memory for good. */
const MOST_UNSENT_BYTES = 1024 * 1024;

export const CLOSE = { goingAway: 1001, pastLimit: 1008, tryAgain: 1013, unauthorised: 4401 } as const;

/** The signed-in sockets of this process, by user. */
export class Sockets {
  readonly #byUser = new Map<string, Map<WebSocket, string>>();

  get isEmpty(): boolean {
    return this.#byUser.size === 0;
  }

  has(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  countOf(userId: string): number {
    return this.#byUser.get(userId)?.size ?? 0;
  }

  add(userId: string, sessionId: string, socket: WebSocket): void {
    const own = this.#byUser.get(userId) ?? new Map<WebSocket, string>();
    this.#byUser.set(userId, own.set(socket, sessionId));
    socket.once('close', () => {
      own.delete(socket);
      if (own.size === 0) this.#byUser.delete(userId);
    });
  }

  send(userId: string, event: SocketEvent): void {
    for (const socket of this.#byUser.get(userId)?.keys() ?? []) {
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(JSON.stringify(event));
    }
  }

  closeSession(userId: string, sessionId: string): void {
    for (const [socket, session] of this.#byUser.get(userId) ?? []) {
      if (session === sessionId) socket.close(CLOSE.unauthorised, 'Signed out');
    }
  }

  /** The apps then reconnect, and read again what they may have missed. */
  closeAll(): void {
    for (const own of this.#byUser.values()) for (const socket of own.keys()) socket.close(CLOSE.tryAgain);
  }
}
