import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../../scripts/lib/bundle-server.mjs';
import { connect, type Storage } from '../../src/platform/database/open';
import { Market } from './market';

const CACHE = fileURLToPath(new URL('../../../../.cache', import.meta.url));
let folder: string;

/** Builds the `brickbid` command for this file's tests. It starts several times faster than the source does. */
export function buildCommand(): void {
  beforeAll(async () => {
    await mkdir(CACHE, { recursive: true });
    folder = await mkdtemp(join(CACHE, 'command-'));
    await mkdir(join(folder, 'web'));
    await bundleServer(join(folder, 'brickbid.js'));
  });
  afterAll(() => rm(folder, { recursive: true, force: true }));
}

interface Launch {
  env?: Record<string, string>;
  input?: string;
  /** How far ahead of this machine the process's clock is. */
  aheadMs?: number;
}

function launch(args: string[], { env, input = '', aheadMs }: Launch) {
  const shift = `data:text/javascript,const now=Date.now;Date.now=()=>now()+${aheadMs}`;
  const child = spawn(
    process.execPath,
    [...(aheadMs ? ['--import', shift] : []), join(folder, 'brickbid.js'), ...args],
    {
      // None of the developer's settings, and no default data folder but a throwaway one.
      env: { PATH: process.env.PATH, ...env },
      cwd: folder,
    },
  );
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (printed.stdout += chunk));
  child.stderr.on('data', (chunk) => (printed.stderr += chunk));
  child.stdin.on('error', () => {}).end(input);
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...printed }));
  const kill = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), ended);
  onTestFinished(async () => void (await kill()));
  return { child, printed, ended, kill };
}

export const brickbid = (args: string[], options: Launch = {}) => launch(args, options).ended;

export const storageArgs = ({ dataDir, database }: Storage) => [
  ...['--data', dataDir],
  ...(database ? ['--database', database] : []),
];

/** `brickbid serve` as a process of its own, on a free port. */
export async function serve(storage: Storage, options: Launch = {}) {
  const server = launch(['serve', '--port', '0', '--rate-limit', '0', ...storageArgs(storage)], options);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(server.printed.stdout)?.[1];
      if (address) resolve(address);
    });
    void server.ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  return { ...server, url };
}

export type ServerProcess = Awaited<ReturnType<typeof serve>>;

/** Follows a new server's one-time link. */
export async function asFirstOperator({ url, printed }: ServerProcess): Promise<Market> {
  const market = new Market(url);
  const account = { email: 'operator@example.com', password: 'sample password' };
  await market.anyone.post('/auth/first-operator', {
    ...account,
    code: /code=(\S+)/.exec(printed.stdout)![1],
  });
  return market.signInOperator(account.email, account.password);
}

/** The test's own connection to a market's tables. */
export async function lookInto(storage: Storage) {
  const engine = await connect(storage);
  onTestFinished(engine.close);
  return engine;
}
