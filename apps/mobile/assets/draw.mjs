// Draws the app's icons from one mark: `node apps/mobile/assets/draw.mjs`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GREEN = '#04BF7B';
const WHITE = '#FFFFFF';
const ORANGE = '#FFA500';

/** A letter B laid in four courses of brick, 100 units tall. The orange brick is the winning bid. */
const mark = (colour) => `
  <g fill="${colour}" stroke="${colour}" stroke-width="4" stroke-linejoin="round">
    <path d="M11 2H34V20H11Z" />
    <path d="M42 2H62A22 22 0 0 1 83.6 20H42Z" fill="${ORANGE}" stroke="${ORANGE}" />
    <path d="M11 28H52V46H11Z M60 28H83.6A22 22 0 0 1 62 46H60Z" />
    <path d="M11 54H34V72H11Z M42 54H69A22 22 0 0 1 90.6 72H42Z" />
    <path d="M11 80H52V98H11Z M60 80H90.6A22 22 0 0 1 69 98H60Z" />
  </g>`;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${GREEN}" />`;

const centred = (scale, drawing) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${drawing}</g>`;

const badge = tile(23) + centred(0.62, mark(WHITE));

const IMAGES = {
  icon: { size: 1024, drawing: tile(0) + centred(0.6, mark(WHITE)) },
  // Android crops to a circle that keeps the middle 61%, over the green set in the app's config.
  'adaptive-icon': { size: 1024, drawing: centred(0.42, mark(WHITE)) },
  'splash-icon': { size: 512, drawing: badge },
  logo: { size: 288, drawing: badge },
  favicon: { size: 48, drawing: tile(20) + centred(0.76, mark(WHITE)) },
};

for (const [name, { size, drawing }] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true, effort: 10 })
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
