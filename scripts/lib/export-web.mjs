import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { licencesFor } from './licences.mjs';
import { npm, readJson } from './run.mjs';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico|txt)$/;

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Metro doesn't list what it bundled, so every package that it could have is credited. */
function shippablePackages() {
  const packages = Object.entries(readJson('package-lock.json').packages);
  return packages
    .filter(([, { dev, optional, devOptional, link }]) => !(dev || optional || devOptional || link))
    .map(([path]) => path);
}

export async function exportWeb(folder) {
  await rm(folder, { recursive: true, force: true });
  // Expo lists every file that it makes on standard output, and its faults on standard error.
  await npm(['run', '--silent', 'export:web', '-w', '@brickbid/mobile', '--', '--output-dir', folder], {
    stdio: ['inherit', 'ignore', 2],
  });
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    names.filter((name) => COMPRESSIBLE.test(name)).map((name) => precompress(join(folder, name))),
  );
  await writeFile(join(folder, 'LICENCES.txt'), licencesFor(shippablePackages()));
}
