import { z } from 'zod';
import { FIELDS } from '../fields';
import { instant, lat, lng, text } from './common';

export const Yard = z.object({ address: text(FIELDS.address), lat, lng });
export type Yard = z.infer<typeof Yard>;

/** Also serves as the `MoneyStyle` and the `Region` that the formatting functions take. */
export const Market = z.object({
  currency: z.string(),
  time_zone: z.string(),
  locale: z.string(),
  yard: Yard.nullable(),
  /** False until an operator has saved the settings once. */
  configured: z.boolean(),
  currency_locked: z.boolean(),
  currency_digits: z.int(),
  currency_prefix: z.string(),
  currency_suffix: z.string(),
  decimal_mark: z.string(),
  group_mark: z.string(),
  lakh_grouping: z.boolean(),
  map_tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
  demo: z.boolean(),
  /** When this changes, an app drops what it has saved of other people. */
  last_erasure_at: instant.nullable(),
  /** The server's clock, by which every countdown runs. */
  now: instant,
});
export type Market = z.infer<typeof Market>;

export const MarketChanges = z.object({
  currency: z.string().trim().toUpperCase().max(10).optional(),
  time_zone: z.string().trim().max(100).optional(),
  locale: z.string().trim().max(40).optional(),
  yard: Yard.nullish(),
});
export type MarketChanges = z.input<typeof MarketChanges>;

/** The choices for the settings, since a phone's Intl can't list them. */
export const MarketOptions = z.object({
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
  time_zones: z.array(z.string()),
});
export type MarketOptions = z.infer<typeof MarketOptions>;
