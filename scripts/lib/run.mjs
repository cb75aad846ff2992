import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

export const inRoot = (...parts) => join(ROOT, ...parts);

export const readJson = (...parts) => JSON.parse(readFileSync(inRoot(...parts), 'utf8'));

/** Progress goes to standard error, which leaves standard output to the command that was asked for. */
export const announce = (message) => console.error(`• ${message}`);

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs npm by its own script, since Windows can start `npm` only through a shell. Exits if it fails. */
export async function npm(args, options) {
  const cli = process.env.npm_execpath ?? fail('Run this script through npm: `npm run` lists them.');
  const child = spawn(process.execPath, [cli, ...args], { cwd: ROOT, stdio: ['inherit', 2, 2], ...options });
  const [code] = await once(child, 'exit');
  if (code !== 0) fail(`\`npm ${args.join(' ')}\` failed. Its own output, above, says why.`);
}
