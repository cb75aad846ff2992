import { build } from './lib/build.mjs';
import { findChromium } from './lib/chromium.mjs';
import { announce, npm } from './lib/run.mjs';

await build();
if (!findChromium()) {
  announce("No Chromium on PATH or in BRICKBID_CHROMIUM, so using Playwright's, which is downloaded once.");
  await npm(['exec', '--', 'playwright', 'install', '--only-shell', 'chromium']);
}
await npm(['exec', '--', 'playwright', 'test', ...process.argv.slice(2)], { stdio: 'inherit' });
