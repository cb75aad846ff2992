import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { Storage } from '../platform/database/open';
import type { ThrowawaySettings } from '../stand-in/throwaway';

const wholeNumberUpTo = (max: number) => (typed: string) => {
  if (!/^\d+$/.test(typed.trim()) || Number(typed) > max)
    throw new InvalidArgumentError(`Use a whole number from 0 to ${max}.`);
  return Number(typed);
};

const matching = (pattern: RegExp, advice: string) => (typed: string) => {
  if (!pattern.test(typed.trim())) throw new InvalidArgumentError(advice);
  return typed.trim();
};

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function proxyAddresses(typed: string): string {
  const addresses = typed.split(/[\s,]+/).filter(Boolean);
  if (!addresses.every((each) => PROXY_RANGES.includes(each) || isIP(each.replace(/\/\d+$/, ''))))
    throw new InvalidArgumentError('Use addresses or ranges, such as 127.0.0.1,10.0.0.0/8.');
  return addresses.join(',');
}

/** Commander would take any value of the variable for "on", even "false". */
export function switchOption(flag: string, description: string, variable: string): Option {
  const isOn = /^(1|true|yes|on)$/i.test(process.env[variable]?.trim() ?? '');
  return new Option(flag, `${description} (env: ${variable}=1)`).default(isOn || undefined);
}

/** A blank line in a settings file means the default. Taken as it is, a blank host would be every address. */
export function ignoreBlankVariables(): void {
  for (const [name, value] of Object.entries(process.env)) {
    const isOurs = /^(BRICKBID_.*|PORT|DATABASE_URL)$/.test(name);
    if (isOurs && !value?.trim()) Reflect.deleteProperty(process.env, name);
  }
}

export interface StorageOptions {
  data: string;
  database?: string;
}

export function withStorageOptions(command: Command): Command {
  return command
    .addOption(
      new Option('--data <dir>', 'folder for the SQLite file, photos and secret')
        .env('BRICKBID_DATA')
        .argParser(matching(/\S/, 'Name a folder.'))
        .default('data'),
    )
    .addOption(new Option('--database <url>', 'PostgreSQL URL, in place of SQLite').env('DATABASE_URL'));
}

export function storageSettings({ data, database }: StorageOptions): Storage {
  // Checked here, because commander would echo the value, and with it the password.
  if (database && !/^postgres(ql)?:\/\//.test(database))
    throw new Error('The database URL must start with postgres://');
  return { dataDir: resolve(data), database: database === '' ? undefined : database };
}

export interface ServingOptions {
  port: number;
  host: string;
  rateLimit: number;
  trustProxy?: string;
  tiles?: string;
  tilesCredit: string;
  web: string;
  logLevel: string;
}

export function withServingOptions(command: Command): Command {
  const options = [
    new Option('--port <n>', 'port; 0 takes any free one')
      .env('PORT')
      .argParser(wholeNumberUpTo(65535))
      .default(3000),
    new Option('--host <address>', 'address to listen on')
      .env('BRICKBID_HOST')
      .argParser(matching(/^\S+$/, 'Use an address, or 0.0.0.0 for all of them.'))
      .default('127.0.0.1'),
    new Option('--rate-limit <n>', 'requests a minute per caller; 0 lifts it')
      .env('BRICKBID_RATE_LIMIT')
      .argParser(wholeNumberUpTo(1e9))
      .default(1200),
    new Option('--trust-proxy <addresses>', 'proxies whose forwarding headers are believed')
      .env('BRICKBID_TRUST_PROXY')
      .argParser(proxyAddresses),
    new Option('--tiles <url>', 'map tile URL with {z}, {x} and {y}')
      .env('BRICKBID_TILES')
      .argParser(
        matching(
          /^https?:\/\/[\w.:{}-]+\/.*\{z\}/,
          'Use a URL such as https://tiles.example.com/{z}/{x}/{y}.png.',
        ),
      ),
    new Option('--tiles-credit <text>', 'credit shown on the map tiles')
      .env('BRICKBID_TILES_CREDIT')
      .default('', 'none'),
    new Option('--web <dir>', "folder of the app's web export")
      .env('BRICKBID_WEB')
      .default(fileURLToPath(new URL('web', import.meta.url)), 'the one built in'),
    new Option('--log-level <level>', 'least level that is logged')
      .env('BRICKBID_LOG_LEVEL')
      .choices(['debug', 'info', 'warn', 'error', 'silent'])
      .default('warn'),
  ];
  return options.reduce((each, option) => each.addOption(option), command);
}

export function servingSettings(options: ServingOptions): ThrowawaySettings {
  const { port, host, rateLimit, trustProxy, logLevel, tiles, tilesCredit, web } = options;
  const mapTiles = tiles === undefined ? undefined : { url: tiles, attribution: tilesCredit };
  return { port, host, rateLimit, trustProxy, logLevel, mapTiles, webDir: resolve(web) };
}
