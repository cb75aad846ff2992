import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import * as esbuild from 'esbuild';
import { licencesFor } from './licences.mjs';
import { readJson, ROOT } from './run.mjs';

/** Bundled CommonJS packages still call require() for Node's own modules. */
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

export async function bundleServer(file) {
  const folder = dirname(file);
  await mkdir(folder, { recursive: true });
  const oldChunks = (await readdir(folder)).filter((name) => name.endsWith('.js'));
  await Promise.all(oldChunks.map((name) => rm(join(folder, name))));

  const { dependencies } = readJson('package.json');
  const { metafile } = await esbuild.build({
    absWorkingDir: ROOT,
    entryPoints: { [basename(file, '.js')]: 'apps/server/src/main.ts' },
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: BANNER },
    metafile: true,
  });
  await esbuild.stop();
  await writeFile(join(folder, 'LICENCES.txt'), licencesFor(Object.keys(metafile.inputs)));
}
