import { colors } from '@/styles/tokens';

import type { MapMarker, PinKind } from './types';

const PIN = { width: 34, height: 44, anchor: { x: 17, y: 42 } };
const TRUCK = { width: 56, height: 56, anchor: { x: 28, y: 28 } };

const PIN_OUTLINE = 'M17 42C12 34 2 27 2 17a15 15 0 0 1 30 0c0 10-10 17-15 25Z';

/** A flag, a stack of bricks and a house, so that the kinds differ by more than colour. */
const PINS: Record<PinKind, { fill: string; ink: string; glyph: string }> = {
  site: { fill: colors.brandText, ink: colors.card, glyph: 'M11 9h2v1h12l-3 4.5 3 4.5H13v7h-2Z' },
  yard: {
    fill: colors.accent,
    ink: colors.ink,
    glyph:
      'M13 9h8v4h-8ZM8.5 14.3h7.8v4H8.5Zm9.2 0h7.8v4h-7.8ZM8.5 19.6h3.2v4H8.5Zm4.5 0h8v4h-8Zm9.3 0h3.2v4h-3.2Z',
  },
  base: { fill: colors.infoText, ink: colors.card, glyph: 'M17 8l9 8.5h-2.5V24H19v-5h-4v5h-4.5v-7.5H8Z' },
};

function pin(kind: PinKind): string {
  const { fill, ink, glyph } = PINS[kind];
  return `<path d="${PIN_OUTLINE}" fill="${fill}" stroke="${colors.card}" stroke-width="2" stroke-linejoin="round"/>
    <path d="${glyph}" fill="${ink}"/>`;
}

/** The lorry stays upright, and an arrowhead on its rim points the way. */
function truck(heading: MapMarker['heading']): string {
  const edge = `fill="${colors.ink}" stroke="${colors.card}" stroke-width="2" stroke-linejoin="round"`;
  const arrow =
    typeof heading === 'number'
      ? `<path d="M28 1l8 12H20Z" ${edge} transform="rotate(${heading} 28 28)"/>`
      : '';
  const wheel = (x: number) =>
    `<circle cx="${x}" cy="33" r="2.8" fill="${colors.card}" stroke="${colors.ink}" stroke-width="1.2"/>`;
  return `${arrow}<circle cx="28" cy="28" r="17" ${edge}/>
    <path d="M18 21h12v11H18Zm13 3h4.5l3 4v4H31Z" fill="${colors.card}"/>${wheel(22.5)}${wheel(34)}`;
}

/** A marker's size in pixels, and the spot in it that stands on the map. */
export const markerBox = ({ kind }: MapMarker) => (kind === 'truck' ? TRUCK : PIN);

/** One drawing serves the browser's map and both of the phone's. */
export function markerSvg(marker: MapMarker): string {
  const { width, height } = markerBox(marker);
  const drawing = marker.kind === 'truck' ? truck(marker.heading) : pin(marker.kind);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${drawing}</svg>`;
}

export const ROUTE = { colour: colors.brandText, width: 4, dashes: [2, 9] };

export const AREA = { colour: colors.brandText, width: 2, fillOpacity: 0.08 };
