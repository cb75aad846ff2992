import { existsSync } from 'node:fs';
import { inRoot, npm } from './lib/run.mjs';

const projects = ['packages/domain', 'apps/server', 'apps/mobile', 'bench'].filter((folder) =>
  existsSync(inRoot(folder, 'tsconfig.json')),
);

await npm(['exec', '--', 'tsc', '--build', ...projects], { stdio: 'inherit' });
