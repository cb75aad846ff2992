import { issueSetupCode } from '../accounts/codes';
import { startServer } from '../server';
import { startStandIn } from '../stand-in/stand-in';
import { servingSettings, storageSettings, type ServingOptions, type StorageOptions } from './options';
import { runUntilStopped } from './run-until-stopped';

export async function serve(options: ServingOptions & StorageOptions & { standIn?: boolean }): Promise<void> {
  if (options.standIn) {
    return runUntilStopped(await startStandIn(servingSettings(options)), [
      'This is the stand-in: nothing is kept.',
    ]);
  }
  const server = await startServer({ ...servingSettings(options), ...storageSettings(options) });
  const code = await issueSetupCode(server.platform.db);
  return runUntilStopped(
    server,
    code ? [`Create the first operator at ${server.url}/setup?code=${code}`] : [],
  );
}
