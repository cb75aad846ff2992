import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { announce, inRoot, npm } from './lib/run.mjs';

/** One and a half times the phone's width: sharp in a README, and still small. */
const WIDTH = 585;

const taken = await mkdtemp(join(tmpdir(), 'brickbid-screenshots-'));
await npm(['run', 'test:browser', '--', 'e2e/demo.spec.ts'], { env: { ...process.env, SCREENSHOTS: taken } });

await mkdir(inRoot('docs/screenshots'), { recursive: true });
for (const file of await readdir(taken)) {
  const name = /^readme-(.+)-390\.png$/.exec(file)?.[1];
  if (!name) continue;
  const picture = `docs/screenshots/${name}.png`;
  await sharp(join(taken, file))
    .resize(WIDTH)
    .png({ palette: true, effort: 10, dither: 0 })
    .toFile(inRoot(picture));
  announce(`Saved ${picture}`);
}
await rm(taken, { recursive: true });
