import sharp from 'sharp';
import type { Market } from '../../apps/server/test/support/market';

export const photo = (background: string) =>
  sharp({ create: { width: 1200, height: 900, channels: 3, background } })
    .png()
    .toBuffer();

/** Five products that differ in every way the screens tell apart. Only the red one has pictures. */
export async function stockBricks(market: Market) {
  const upload = async (colour: string) => (await market.operator.upload(await photo(colour))).body.url;
  return {
    red: await market.product({
      name: 'Heritage Red',
      image_urls: [await upload('firebrick'), await upload('tan')],
    }),
    blue: await market.product({
      name: 'Blue Engineering',
      strength_mpa: 125,
      unit_price_minor: 140,
      stock: 1000,
    }),
    ash: await market.product({
      ...{ name: 'Grey Modular', type: 'fly_ash', length_mm: 190, width_mm: 90, height_mm: 90 },
      ...{ strength_mpa: 10, weight_kg: 2.8, unit_price_minor: 70, stock: 300 },
    }),
    block: await market.product({
      ...{ name: 'Cavity Block', type: 'hollow_block', length_mm: 390, width_mm: 190, height_mm: 190 },
      ...{ strength_mpa: 7.3, weight_kg: 17, unit_price_minor: 240, min_order: 300 },
    }),
    dear: await market.product({
      name: 'Handmade Glazed Architectural Plinth Stretcher, Vitrified Mediterranean Ultramarine, Conservation Grade',
      ...{ type: 'other', length_mm: 290, height_mm: 40, unit_price_minor: 12_345_678, stock: 1_000_000_000 },
    }),
  };
}
