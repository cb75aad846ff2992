// npm runs this after every install here, and also when it installs this project elsewhere from a git URL.
// Only the second needs a build, and only then is npm's project a folder other than this one.
import { realpathSync } from 'node:fs';
import { build } from './lib/build.mjs';
import { fail, ROOT } from './lib/run.mjs';

const { env } = process;

// npm would report success, and leave a link to its own deleted clone.
if (env._PACOTE_NO_PREPARE_ && env.npm_config_global === 'true' && env.npm_config_install_links !== 'true') {
  fail('To install BrickBid globally from a git URL, add --install-links.');
}

if (realpathSync(env.npm_config_local_prefix ?? ROOT) !== ROOT) {
  // These are meant for the outer install, and would break the one that the build needs.
  delete env.npm_config_global;
  delete env.npm_config_install_links;
  delete env.npm_config_allow_scripts;
  await build();
}
