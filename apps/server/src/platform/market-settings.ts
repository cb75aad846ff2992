import { moneyStyleFor, type MoneyStyle } from '@brickbid/domain/money';
import type { Db } from './database/engine';
import type { MarketRow } from './database/tables';

/** The operator's settings, with the way amounts are written under them. */
export type MarketSettings = MarketRow & MoneyStyle;

/** Nearly every request needs the settings, so they are kept until a signal says that they changed. */
export function cacheMarketSettings(db: Db) {
  let known: MarketSettings | undefined;
  let generation = 0;

  return {
    async read(): Promise<MarketSettings> {
      if (known) return known;
      const readAt = generation;
      const row = await db.selectFrom('market').selectAll().executeTakeFirstOrThrow();
      const settings = { ...row, ...moneyStyleFor(row.currency, row.locale) };
      if (readAt === generation) known = settings;
      return settings;
    },
    forget(): void {
      known = undefined;
      generation += 1;
    },
  };
}
