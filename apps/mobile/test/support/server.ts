import axios from 'axios';
import Constants from 'expo-constants';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

const MAIN = path.resolve(__dirname, '../../../server/src/main.ts');

export const PASSWORD = 'correct horse battery';

const TRUCK = {
  vehicle_type: 'Flatbed',
  capacity_bricks: 2000,
  plate: 'AB12 CDE',
  base_lat: 51.5,
  base_lng: 0,
  radius_km: 50,
};

/** Someone calling the API from outside the app. Each call gives the reply's body, or throws the refusal. */
function caller(tokens) {
  const call = (method) => async (url, data?, headers?) => {
    const reply = await axios({
      method,
      url: `${Constants.expoConfig.extra.apiUrl}/api/v1${url}`,
      data,
      headers: { ...(tokens && { Authorization: `Bearer ${tokens.access_token}` }), ...headers },
      proxy: false,
      validateStatus: null,
    });
    if (reply.status >= 400)
      throw new Error(`${method} ${url}: ${reply.status} ${JSON.stringify(reply.data)}`);
    return reply.data;
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, call(method)]),
  );
}

async function person(tokens) {
  const api = caller(tokens);
  const { id, email } = await api.get('/me');
  return { ...api, id, email, tokens };
}

function listening(child) {
  return new Promise((resolve, reject) => {
    let output = '';
    const read = (chunk) => {
      const address = /http:\/\/(127\.0\.0\.1|localhost):\d+/.exec((output += chunk));
      if (address) resolve(address[0]);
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
    anyone: caller(),
    /** The stand-in's ready accounts. They have no password or refresh token. */
    client: undefined,
    trucker: undefined,
    operator: undefined,

    /** A new account with no role. */
    async newcomer() {
      const email = `${randomUUID()}@example.com`;
      return person(await server.anyone.post('/auth/sign-up', { email, password: PASSWORD }));
    },

    async newClient(details = {}) {
      const profile = { role: 'client', name: 'Sample Client', phone: '+44 7700 900001', ...details };
      return person(await (await server.newcomer()).post('/me/profile', profile));
    },

    async newTrucker({ approval = 'approved', name = 'Sample Trucker', ...truck } = {}) {
      const profile = { role: 'trucker', name, phone: '+44 7700 900002', trucker: { ...TRUCK, ...truck } };
      const trucker = await person(await (await server.newcomer()).post('/me/profile', profile));
      if (approval === 'approved') {
        await server.operator.post(`/operator/truckers/${trucker.id}/approval`, { approval });
      }
      return trucker;
    },
  };

  beforeAll(async () => {
    child = spawn(process.execPath, ['--import', 'tsx', MAIN, 'serve', '--stand-in', '--port', '0']);
    Constants.expoConfig.extra.apiUrl = await listening(child);
    for (const [role, access_token] of Object.entries(await server.anyone.get('/stand-in/tokens'))) {
      server[role] = await person({ access_token });
    }
    if (!blank) await server.operator.patch('/operator/market', { currency: 'USD' });
  }, 120_000);
  afterAll(() => void child.kill());

  return server;
}
