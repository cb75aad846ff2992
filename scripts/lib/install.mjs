import { existsSync } from 'node:fs';
import { announce, fail, inRoot, npm, readJson } from './run.mjs';

/** npm writes this last, listing what it has installed. */
const INSTALLED = 'node_modules/.package-lock.json';

function matchesLockfile() {
  if (!existsSync(inRoot(INSTALLED))) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

function checkNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`BrickBid needs Node ${oldest} or later. This is ${process.versions.node}.`);
  }
}

export async function install() {
  checkNodeVersion();
  if (matchesLockfile()) return;
  announce('Installing packages. The first time takes a few minutes.');
  await npm(['ci', '--include=dev', '--include=optional', '--ignore-scripts=false', '--loglevel=error']);
}
