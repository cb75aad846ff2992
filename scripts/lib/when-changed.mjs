import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { announce, inRoot } from './run.mjs';

const NOT_SOURCE = /^\.|^(node_modules|dist|test|ios|android|expo-env\.d\.ts)$|\.tsbuildinfo$/;

function filesUnder(path) {
  if (!statSync(inRoot(path)).isDirectory()) return [path];
  return readdirSync(inRoot(path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => filesUnder(`${path}/${name}`));
}

function fingerprintOf(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) hash.update(`\0${file}\0`).update(readFileSync(inRoot(file)));
  return hash.digest('hex');
}

/** Runs `make` unless `output` was already made from these very `inputs`. */
export async function whenChanged({ label, inputs, output }, make) {
  const stamp = inRoot('.cache', `${output}.sha256`);
  const fingerprint = fingerprintOf(inputs);
  if (existsSync(inRoot(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  announce(label);
  rmSync(stamp, { force: true });
  await make(inRoot(output));
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
