import { act, waitFor } from '@testing-library/react-native';

/**
 * Stands in for the app's socket until the test ends. It answers the auth frame with `ready`, then replays the
 * script; `play` sends more events later.
 */
export function fakeSocket(script = []) {
  const connections = [];

  globalThis.WebSocket = class {
    sent = [];
    closed = false;

    constructor(url) {
      this.url = url;
      connections.push(this);
      setTimeout(() => this.closed || this.onopen());
    }

    send(frame) {
      this.sent.push(JSON.parse(frame));
      [{ type: 'ready' }, ...script.splice(0)].forEach((event) => this.receive(event));
    }

    receive(event) {
      this.onmessage({ data: JSON.stringify(event) });
    }

    close() {
      if (this.closed) return;
      this.closed = true;
      this.onclose();
    }
  };

  const live = () =>
    waitFor(() => {
      const socket = connections.find(({ sent, closed }) => sent.length > 0 && !closed);
      expect(socket).toBeDefined();
      return socket;
    });

  return {
    connections,
    live,
    async play(...events) {
      const socket = await live();
      await act(async () => events.forEach((event) => socket.receive(event)));
    },
  };
}
