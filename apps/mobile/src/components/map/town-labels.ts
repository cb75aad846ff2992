import type { Place } from '@brickbid/domain/contract';
import type { Point } from '@brickbid/domain/geo';

import { CONTROLS, type Pixel, type Size } from './layout';
import { markerBox } from './marker-art';
import type { MapMarker } from './types';

export const TOWNS_CREDIT = '© GeoNames, CC BY 4.0';
/** From a town's dot to its name. */
export const TOWN_NAME_GAP = 7;

const LETTER_WIDTH = 7.2;
const CLEARANCE = 11;
const CITY_POPULATION = 200_000;
const PEOPLE_PER_KM2 = 5500;
const MIN_SHADED_PIXELS = 6;
/** In order of choice. Below is for the town that a pin stands on. */
const SIDES = ['right', 'left', 'below'] as const;

type Box = Pixel & Size;

interface TownLabel extends Pixel {
  town: Place;
  side: (typeof SIDES)[number];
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
      return { x: x - anchor.x, y: y - anchor.y, width, height: height - TOWN_NAME_GAP };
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
    const height = 2 * CLEARANCE;
    const boxes = {
      right: { x: x - TOWN_NAME_GAP, y: y - CLEARANCE, width, height },
      left: { x: x + TOWN_NAME_GAP - width, y: y - CLEARANCE, width, height },
      below: { x: x - width / 2, y: y - 2, width, height },
    };
    const side = SIDES.find((choice) => isFree(boxes[choice]));
    if (!side) return [];
    taken.push(boxes[side]);
    return [{ town, x, y, side, isCity: town.population >= CITY_POPULATION }];
  });
}

/** Roughly how far each town's streets reach, for those big enough to shade at this scale. */
export const builtUpAreas = (towns: Place[], pixelsPerKm: number) =>
  towns
    .map(({ lat, lng, population }) => ({
      lat,
      lng,
      radiusKm: Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI),
    }))
    .filter(({ radiusKm }) => radiusKm * pixelsPerKm >= MIN_SHADED_PIXELS);
