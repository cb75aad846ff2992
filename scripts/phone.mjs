// Serves the app to a phone on this network. Arguments go to `brickbid`.
import { spawn } from 'node:child_process';
import { EXPO_ENV } from './lib/expo.mjs';
import { install } from './lib/install.mjs';
import { announce, fail, inRoot, npm, ROOT } from './lib/run.mjs';

async function lanAddress() {
  const { lanNetwork } = await import('lan-network');
  const { address, internal } = await lanNetwork();
  if (internal) fail("This computer isn't on a network. Join the phone's Wi-Fi, or set BRICKBID_HOST.");
  return address;
}

function startServer(host) {
  const port = process.env.PORT ?? '3000';
  const args = process.argv.length > 2 ? process.argv.slice(2) : ['demo'];
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts', ...args], {
    cwd: ROOT,
    env: { ...process.env, BRICKBID_HOST: host, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  server.on('exit', (code) => code && fail('The server has stopped.'));
  process.on('exit', () => server.kill());
  announce('Anyone on this network can reach the server while this runs.');
  return `http://${host}:${port}`;
}

await install();
const host = process.env.BRICKBID_HOST ?? (await lanAddress());
const apiUrl = process.env.BRICKBID_API_URL ?? startServer(host);

announce(`The app will use ${apiUrl}. Scan the code below with a phone that has Expo Go.`);
await npm(['exec', '--', 'expo', 'start', '--go'], {
  cwd: inRoot('apps/mobile'),
  env: { ...process.env, ...EXPO_ENV, BRICKBID_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
});
process.exit();
