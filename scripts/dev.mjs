// The server and the web app from source, each reloading on save. Arguments go to `brickbid`.
import { createServer } from 'node:http';
import { EXPO_ENV } from './lib/expo.mjs';
import { install } from './lib/install.mjs';
import { announce, inRoot, ROOT } from './lib/run.mjs';

await install();
const { concurrently } = await import('concurrently');
const { createProxyServer } = await import('httpxy');

const port = Number(process.env.PORT ?? 3000);
const serverPort = port + 1;
const metroPort = port + 2;

// Both sit behind one address, so that the browser sends the sign-in cookie as it does in production.
const proxy = createProxyServer({});
const routeOf = ({ url }) => ({
  target: `http://localhost:${url.startsWith('/api/') ? serverPort : metroPort}`,
});
createServer((request, response) =>
  proxy.web(request, response, routeOf(request)).catch(() => {
    if (!response.headersSent) response.writeHead(503, { 'content-type': 'text/plain', refresh: '2' });
    response.end('Starting…');
  }),
)
  .on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, routeOf(request), head).catch(() => socket.destroy()),
  )
  .listen(port, '127.0.0.1');

announce(`Open http://127.0.0.1:${port}, rather than the two addresses printed below.`);
const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false apps/server/src/main.ts {@}',
      env: { PORT: serverPort },
    },
    {
      name: 'app',
      command: `expo start --localhost --port ${metroPort}`,
      cwd: inRoot('apps/mobile'),
      env: EXPO_ENV,
    },
  ],
  {
    cwd: ROOT,
    additionalArguments: process.argv.length > 2 ? process.argv.slice(2) : ['demo'],
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  },
);
process.exit(
  await result.then(
    () => 0,
    () => 1,
  ),
);
