import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export interface RunningServer {
  url: string;
  /** All that it has printed so far. */
  output: () => string;
  stop: () => Promise<void>;
}

const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** BRICKBID_WEB names a web export of your own, and then the server runs from source. */
const BRICKBID = process.env.BRICKBID_WEB
  ? ['--import', 'tsx', fromRoot('apps/server/src/main.ts')]
  : [fromRoot('dist/brickbid.js')];

/** Runs a `brickbid` command on a free loopback port, and waits until it answers. */
export async function startServer(args: string[], program = BRICKBID): Promise<RunningServer> {
  const child = spawn(process.execPath, [...program, ...args, '--port', '0'], {
    // The developer's own market must never be the one under test.
    env: { ...process.env, DATABASE_URL: undefined, BRICKBID_DATA: undefined, BRICKBID_HOST: undefined },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const address = /running at (http:\/\/127\.0\.0\.1:\d+)\s/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    closed.then(() => reject(new Error(`The server stopped before it was ready:\n${output}`)), reject);
  });

  return {
    url,
    output: () => output,
    async stop() {
      child.kill();
      await closed;
    },
  };
}
