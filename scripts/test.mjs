import { availableParallelism } from 'node:os';
import { install } from './lib/install.mjs';
import { announce, fail, ROOT } from './lib/run.mjs';

const CHECKS = {
  format: 'prettier --check --cache --log-level warn .',
  domain: 'vitest run --project domain',
  server: 'vitest run --project !domain',
  types: 'npm run --silent typecheck',
  lint: 'npm run --silent lint',
  app: 'npm test --silent -w @brickbid/mobile',
  browser: 'npm run --silent test:browser',
};

/** Each check is parallel inside too. */
const CORES_PER_CHECK = 2;

function summarise(results) {
  const failures = results.filter(({ exitCode }) => exitCode !== 0);
  console.log();
  for (const { command, exitCode, timings } of results.toSorted((a, b) => a.index - b.index)) {
    const seconds = timings.durationSeconds.toFixed(0).padStart(4);
    console.log(`${exitCode === 0 ? 'ok    ' : 'FAILED'}  ${command.name.padEnd(8)}${seconds} s`);
  }
  console.log(`\nChecks: ${results.length - failures.length} passed, ${failures.length} failed`);
  if (failures.length > 0) {
    fail(`To run only those again: npm test -- ${failures.map(({ command }) => command.name).join(' ')}`);
  }
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const unknown = names.find((name) => !Object.hasOwn(CHECKS, name));
if (unknown) fail(`There is no check named "${unknown}". Choose from: ${Object.keys(CHECKS).join(', ')}.`);

await install();
const { concurrently } = await import('concurrently');

announce(`Checking: ${names.join(', ')}.`);
if (names.includes('server') && !process.env.TEST_DATABASE_URL) {
  announce("The server's tests run on SQLite alone. Set TEST_DATABASE_URL to add PostgreSQL.");
}
const { result } = concurrently(
  names.map((name) => ({ name, command: CHECKS[name] })),
  {
    cwd: ROOT,
    maxProcesses: Math.ceil(availableParallelism() / CORES_PER_CHECK),
    padPrefix: true,
    prefix: 'name',
  },
);
// It rejects with the same list that it would have resolved with.
const results = await result.catch((ended) => ended);
if (results.length < names.length) fail('Interrupted.');
summarise(results);
