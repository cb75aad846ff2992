import type { MarketChanges, MarketOptions } from '@brickbid/domain/contract';
import { locked } from '../platform/database/queries';
import type { MarketRow } from '../platform/database/tables';
import type { Tx } from '../platform/platform';
import { badField, conflict } from '../platform/refusal';

export function marketOptions(): MarketOptions {
  const names = new Intl.DisplayNames('en', { type: 'currency' });
  return {
    currencies: Intl.supportedValuesOf('currency').map((code) => ({ code, name: names.of(code) ?? code })),
    time_zones: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])],
  };
}

/** The name as Intl knows it. */
function recognised(field: string, message: string, lookUp: () => string | undefined): string {
  try {
    const name = lookUp();
    if (name) return name;
  } catch {
    // Intl throws on a name that it can't read, which is refused like one that it doesn't know.
  }
  throw badField(field, { reason: `unknown_${field}`, message });
}

const knownCurrency = (typed: string) =>
  recognised('currency', 'Use a three-letter currency code, such as USD.', () =>
    Intl.supportedValuesOf('currency').find((code) => code === typed),
  );

const knownZone = (typed: string) =>
  recognised('time_zone', 'Use a time zone name, such as Europe/London.', () => {
    const name = typed.replace(/\s+/g, '_');
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Intl prefers old names (Asia/Calcutta), so only its spelling is taken.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  });

const knownLocale = (typed: string) =>
  recognised('locale', 'Use a language and region, such as en-GB.', () => {
    const { baseName } = new Intl.Locale(typed.replace(/[_\s]+/g, '-'));
    return Intl.NumberFormat.supportedLocalesOf(baseName)[0];
  });

function lockMarket(tx: Tx): Promise<MarketRow> {
  return locked(tx.db.selectFrom('market').selectAll()).executeTakeFirstOrThrow();
}

async function saveMarket(tx: Tx, changes: Partial<MarketRow>): Promise<void> {
  await tx.db.updateTable('market').set(changes).execute();
  tx.signal({ type: 'market_changed' });
}

export async function changeMarket(tx: Tx, changes: MarketChanges): Promise<void> {
  const market = await lockMarket(tx);
  const currency = knownCurrency(changes.currency ?? market.currency);
  if (market.currency_locked && currency !== market.currency) {
    throw conflict({
      reason: 'currency_locked',
      message: `The currency is fixed as ${market.currency}, because products are priced in it.`,
    });
  }
  await saveMarket(tx, {
    currency,
    time_zone: knownZone(changes.time_zone ?? market.time_zone),
    locale: knownLocale(changes.locale ?? market.locale),
    yard: changes.yard,
    configured: true,
  });
}

/** The market's currency, which can't change from here on. */
export async function fixCurrency(tx: Tx): Promise<string> {
  if (tx.market.currency_locked) return tx.market.currency;
  const { currency } = await lockMarket(tx);
  await saveMarket(tx, { currency_locked: true });
  return currency;
}
