import { moneyStyleFor, type MoneyStyle } from '@brickbid/domain/money';
import type { Db } from './database/engine';
import type { MarketRow } from './database/tables';

/** The operator's settings, with the way amounts are written under them. */
export type MarketSettings = MarketRow & MoneyStyle;

export async function loadMarketSettings(db: Db): Promise<MarketSettings> {
  const row = await db.selectFrom('market').selectAll().executeTakeFirstOrThrow();
  return { ...row, ...moneyStyleFor(row.currency, row.locale) };
}
