import { Command, Option } from 'commander';
import { version } from '../../../package.json';
import {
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
    new Option('--stand-in', 'an empty in-memory market with fixed tokens, for tests').env(
      'BRICKBID_STAND_IN',
    ),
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

function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const { code, port } = error as NodeJS.ErrnoException & { port?: number };
  if (code === 'EADDRINUSE') return `port ${port} is taken. Choose another with --port.`;
  return error.message || (code ?? error.name);
}

await program.parseAsync().catch((error: unknown) => program.error(`error: ${explain(error)}`));
