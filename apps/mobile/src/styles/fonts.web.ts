import latinMedium from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import latinBold from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import extendedMedium from '@fontsource/inter/files/inter-latin-ext-500-normal.woff2';
import extendedBold from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';

import { BAR_TEXT_GROWTH, fontSize, lineHeight } from './tokens';

const LATIN = 'U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212';
const LATIN_EXTENDED = 'U+100-2BA, U+1E00-1E9F, U+20A0-20C4';
const BROWSER_DEFAULT_PX = 16;

// The browser fetches a face only once a character needs it, and draws with the system's until then.
for (const [url, weight, unicodeRange] of [
  [extendedMedium, '500', LATIN_EXTENDED],
  [extendedBold, '700', LATIN_EXTENDED],
  [latinMedium, '500', LATIN],
  [latinBold, '700', LATIN],
]) {
  document.fonts.add(new FontFace('Inter', `url("${url}")`, { weight, unicodeRange, display: 'swap' }));
}

export const fontFamily = 'Inter, system-ui, sans-serif';

/** In rem, so that text follows the browser's text size. */
export const scalable = (points: number) => `${points / BROWSER_DEFAULT_PX}rem`;

/** Stops growing with the text size where a large amount would no longer fit on a phone's line. */
export const largePriceSize = `min(${scalable(fontSize.heading)}, 9vw)`;

const capped = (points: number) => `min(${scalable(points)}, ${points * BAR_TEXT_GROWTH}px)`;

export const growsLess = (size: keyof typeof fontSize): object => ({
  fontSize: capped(fontSize[size]),
  lineHeight: capped(lineHeight[size]),
});

export const useFontsSettled = () => true;
