import { install } from './install.mjs';
import { whenChanged } from './when-changed.mjs';

const SHARED_INPUTS = ['packages/domain', 'package.json', 'package-lock.json', 'scripts/lib'];

/** Brings node_modules and dist up to date. The steps are imported late: they need the packages. */
export async function build() {
  await install();
  await whenChanged(
    { label: 'Building the server.', inputs: ['apps/server', ...SHARED_INPUTS], output: 'dist/brickbid.js' },
    async (file) => (await import('./bundle-server.mjs')).bundleServer(file),
  );
  await whenChanged(
    { label: 'Building the web app.', inputs: ['apps/mobile', ...SHARED_INPUTS], output: 'dist/web' },
    async (folder) => (await import('./export-web.mjs')).exportWeb(folder),
  );
}
