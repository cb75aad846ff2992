// npm runs this after every install here, and also when it installs this project elsewhere from a git URL.
// Only the second needs a build, and only then is npm's project a folder other than this one.
import { realpathSync } from 'node:fs';
import { build } from './lib/build.mjs';
import { ROOT } from './lib/run.mjs';

if (realpathSync(process.env.npm_config_local_prefix ?? ROOT) !== ROOT) await build();
