import type { Place } from '@brickbid/domain/contract';
import type { Point } from '@brickbid/domain/geo';

import { CONTROLS, type Pixel, type Size } from './layout';
import { markerBox } from './marker-art';
import type { MapMarker } from './types';

export const TOWNS_CREDIT = 'Towns: GeoNames, CC BY 4.0';
/** From a town's dot to its name. */
export const TOWN_NAME_GAP = 7;

const LETTER_WIDTH = 7.2;
const CLEARANCE = 11;
const CITY_POPULATION = 200_000;
const PEOPLE_PER_KM2 = 5500;

type Box = Pixel & Size;

interface TownLabel extends Pixel {
  town: Place;
  side: 'left' | 'right';
  isCity: boolean;
}

const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

/** Names as many towns as fit, earlier ones first, clear of each other, the markers and the controls. */
export function labelTowns(
  towns: Place[],
  markers: MapMarker[],
  view: Size,
  project: (point: Point) => Pixel,
): TownLabel[] {
  const taken: Box[] = [
    { x: view.width - CONTROLS.width, y: 0, width: CONTROLS.width, height: CONTROLS.height },
    ...markers.map((marker) => {
      const { x, y } = project(marker);
      const { width, height, anchor } = markerBox(marker);
      return { x: x - anchor.x, y: y - anchor.y, width, height: height - CLEARANCE };
    }),
  ];
  const isFree = (box: Box) =>
    box.x >= 0 &&
    box.y >= 0 &&
    box.x + box.width <= view.width &&
    box.y + box.height <= view.height - CONTROLS.foot &&
    !taken.some((other) => overlap(box, other));

  return towns.flatMap((town) => {
    const { x, y } = project(town);
    const width = town.name.length * LETTER_WIDTH + TOWN_NAME_GAP + CLEARANCE;
    const boxOn = (side: TownLabel['side']): Box => ({
      x: side === 'right' ? x - TOWN_NAME_GAP : x + TOWN_NAME_GAP - width,
      y: y - CLEARANCE,
      width,
      height: 2 * CLEARANCE,
    });
    const side = (['right', 'left'] as const).find((choice) => isFree(boxOn(choice)));
    if (!side) return [];
    taken.push(boxOn(side));
    return [{ town, x, y, side, isCity: town.population >= CITY_POPULATION }];
  });
}

/** Roughly how far a town's streets reach, for shading it. */
export const builtUpKm = ({ population }: Place) => Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI);
