import Constants from 'expo-constants';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { Person } from '../../../server/test/support/api';
import { Market } from '../../../server/test/support/market';

const MAIN = path.resolve(__dirname, '../../../server/src/main.ts');

export const PASSWORD = 'sample password';

function listening(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    const read = (chunk) => {
      const address = /running at (http:\S+)\s/.exec((output += chunk));
      if (address) resolve(address[1]);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('exit', () => reject(new Error(`The server stopped:\n${output}`)));
  });
}

/** Runs the real server, as the stand-in, for the tests of one file, and points the app at it. */
export function standIn({ blank = false } = {}) {
  let child;
  const server = {
    /** The builders that the server's and the browser's tests use too. */
    market: undefined,
    anyone: undefined,
    /** The stand-in's ready accounts. They have no refresh token. */
    client: undefined,
    trucker: undefined,
    operator: undefined,
  };

  beforeAll(async () => {
    child = spawn(process.execPath, ['--import', 'tsx', MAIN, 'serve', '--stand-in', '--port', '0']);
    const url = (Constants.expoConfig.extra.apiUrl = await listening(child));
    server.market = await new Market(url).signInOperator();
    server.anyone = server.market.anyone;
    for (const [role, token] of Object.entries(await server.anyone.get('/stand-in/tokens'))) {
      const person = new Person(url, token);
      server[role] = Object.assign(person, await person.get('/me'));
    }
    if (!blank) await server.operator.patch('/operator/market', { currency: 'USD' });
  }, 120_000);
  // Its pipes and connections would keep Jest's worker alive through a gentle stop.
  afterAll(() => Promise.all([once(child, 'close'), child.kill('SIGKILL')]));

  return server;
}
