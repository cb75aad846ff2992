import fc from 'fast-check';
import { moneyStyleFor } from '../src/money';
import type { Parsed } from '../src/numbers';
import { instantAt } from '../src/time';

fc.configureGlobal({
  seed: Number(process.env.TEST_SEED ?? 1),
  numRuns: Number(process.env.TEST_RUNS ?? 300),
});

export { fc };

export const GBP = moneyStyleFor('GBP', 'en-GB');
export const EUR = moneyStyleFor('EUR', 'de-DE');
export const LONDON = { time_zone: 'Europe/London', locale: 'en-GB' };

export const LOCALES = (
  'en-US en-GB en-IN en-ZA en-PK en-NG en-KE en-CA en-AU de-DE de-AT de-CH fr-FR fr-CH fr-CA fr-SN es-ES es-MX ' +
  'es-BO es-PY es-VE pt-BR pt-PT pt-CV it-IT nl-NL da-DK sv-SE nb-NO fi-FI is-IS pl-PL cs-CZ hu-HU ro-RO bg-BG ' +
  'sq-AL el-GR ru-RU uk-UA tr-TR he-IL ar-EG ar-KW ar-MA ar-TN fa-IR ur-PK hi-IN bn-BD ne-NP ta-IN si-LK th-TH ' +
  'my-MM km-KH vi-VN id-ID ms-MY ja-JP ko-KR zh-CN sw-KE am-ET'
).split(' ');

/** The value read, or the message given. */
export const outcome = (parsed: Parsed<number>) => (parsed.ok ? parsed.value : parsed.message);

/** Spread evenly: fast-check's own doubles crowd around zero. */
export const anyDecimal = (min: number, max: number, places: number) =>
  fc.integer({ min: min * 10 ** places, max: max * 10 ** places }).map((units) => units / 10 ** places);

export const anyInstant = fc
  .integer({ min: Date.parse('2024-01-01'), max: Date.parse('2032-01-01') })
  .map(instantAt);

export const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
