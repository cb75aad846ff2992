import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import type { ListOptions } from './backup/erasures';
import { explain } from './cli/explain';
import {
  ignoreBlankVariables,
  switchOption,
  withServingOptions,
  withStorageOptions,
  type ServingOptions,
  type StorageOptions,
} from './cli/options';

// Each command is loaded when it runs, so that --help answers at once.
const program = new Command('brickbid')
  .description('Order bricks, and let independent truckers bid to deliver them.')
  .version(version)
  .showSuggestionAfterError(false);

withStorageOptions(withServingOptions(program.command('serve')))
  .description('serve the API, the socket and the web app on one port')
  .addOption(
    switchOption('--stand-in', 'an empty in-memory market with fixed tokens, for tests', 'BRICKBID_STAND_IN'),
  )
  .action(async (options: ServingOptions & StorageOptions) => (await import('./cli/serve')).serve(options));

withServingOptions(program.command('demo'))
  .description('run a throwaway market with sample bricks and simulated truckers')
  .action(async (options: ServingOptions) => (await import('./cli/demo')).demo(options));

withStorageOptions(program.command('operator').description('manage operators').command('add <email>'))
  .description('make an operator; the password comes from a prompt or standard input')
  .action(async (email: string, options: StorageOptions) =>
    (await import('./cli/add-operator')).addOperator(email, options),
  );

withStorageOptions(program.command('backup <file>'))
  .description('save the market and its photos to one file, also while it is served')
  .action(async (file: string, options: StorageOptions) =>
    (await import('./cli/backups')).backUpTo(file, options),
  );

withStorageOptions(program.command('restore <file>'))
  .description('fill an empty folder and database from a backup of either engine')
  .addOption(
    new Option('--erased <file>', "the latest copy of the market's erased-accounts.txt").env(
      'BRICKBID_ERASED',
    ),
  )
  .addOption(
    switchOption('--without-erased-list', 'go on if no such list is found', 'BRICKBID_WITHOUT_ERASED_LIST'),
  )
  .action(async (file: string, options: StorageOptions & ListOptions) =>
    (await import('./cli/backups')).restoreFrom(file, options),
  );

// All that is written holds personal data, so it is for this user alone.
process.umask(0o077);
// The log may be on the disk that has filled up, and that mustn't end the server.
process.stderr.on('error', () => undefined);
ignoreBlankVariables();

await program.parseAsync().catch((error: unknown) => program.error(`error: ${explain(error)}`));
