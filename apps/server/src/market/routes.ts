import { Done, Market, MarketChanges, MarketOptions } from '@brickbid/domain/contract';
import type { Db } from '../platform/database/engine';
import { forAnyone, forRoles, type Routes } from '../platform/http/api';
import { changeMarket, marketOptions } from './settings';

async function lastErasureAt(db: Db) {
  const last = await db
    .selectFrom('users')
    .select('deleted_at')
    .where('deletion_requested_at', 'is not', null)
    .where('deleted_at', 'is not', null)
    .orderBy('deleted_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.deleted_at ?? null;
}

export const marketRoutes: Routes = (api, platform) => {
  const { mapTiles, demo } = platform.settings;
  const describeMarket = async (): Promise<Market> => {
    await platform.engine.catchUp();
    const { market, now } = await platform.scope();
    const last_erasure_at = await lastErasureAt(platform.db);
    return { ...market, now, last_erasure_at, map_tiles: mapTiles ?? null, demo: demo ?? false };
  };

  api.get(
    '/health',
    {
      config: { ...forAnyone, rateLimit: false },
      schema: { summary: 'Whether the server can reach its database', response: { 200: Done } },
    },
    async () => {
      await platform.db.selectFrom('market').select('id').execute();
      return { ok: true as const };
    },
  );

  api.get(
    '/market',
    { config: forAnyone, schema: { summary: "The market's settings and clock", response: { 200: Market } } },
    describeMarket,
  );

  api.get(
    '/operator/market/options',
    {
      config: forRoles('operator'),
      schema: { summary: 'The currencies and time zones to choose from', response: { 200: MarketOptions } },
    },
    marketOptions,
  );

  api.patch(
    '/operator/market',
    {
      config: forRoles('operator'),
      schema: { summary: "Change the market's settings", body: MarketChanges, response: { 200: Market } },
    },
    async ({ body }) => {
      await platform.transact((tx) => changeMarket(tx, body));
      return describeMarket();
    },
  );
};
