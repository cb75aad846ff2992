import type { Place } from '@brickbid/domain/contract';
import { distanceKm, type Bounds, type Point } from '@brickbid/domain/geo';
import { labelOf, latOf, lngOf, loadGazetteer, placeOf, populationOf, type Gazetteer } from './gazetteer';
import { inArea, namesStartingWith, type NameMatch } from './town-names';

const NEAREST_WITHIN_KM = 50;
const KM_PER_DEGREE = 111.2;
const SUGGESTIONS = 5;

function firstNorthOf(towns: Gazetteer, lat: number): number {
  let low = 0;
  let high = towns.southToNorth.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (latOf(towns, towns.southToNorth[middle] ?? 0) < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Walks north, then south, from the point's latitude until latitude alone rules the rest out. */
export async function nearestTown(point: Point): Promise<string | null> {
  const towns = await loadGazetteer();
  const start = firstNorthOf(towns, point.lat);
  // Flat geometry is exact enough over 50 km, and keeps trigonometry out of the loop.
  const lngScale = Math.cos((point.lat * Math.PI) / 180);
  let nearest: number | undefined;
  let bestSquare = (NEAREST_WITHIN_KM / KM_PER_DEGREE) ** 2;

  for (const step of [1, -1]) {
    for (let rank = step === 1 ? start : start - 1; ; rank += step) {
      const town = towns.southToNorth[rank];
      if (town === undefined) break;
      const northSquare = (latOf(towns, town) - point.lat) ** 2;
      if (northSquare > bestSquare) break;
      const east = Math.abs(lngOf(towns, town) - point.lng);
      const square = northSquare + (Math.min(east, 360 - east) * lngScale) ** 2;
      if (square < bestSquare) {
        nearest = town;
        bestSquare = square;
      }
    }
  }
  return nearest === undefined ? null : labelOf(towns, nearest).name;
}

/** The whole text as a name, or else a name and then an area, as in "Reading, GB" and "Reading UK". */
function matchesOf(towns: Gazetteer, text: string): NameMatch[] {
  const whole = namesStartingWith(towns, text);
  const split = text.includes(',') ? text.indexOf(',') : text.lastIndexOf(' ');
  if (whole.length > 0 || split === -1) return whole;

  const named = namesStartingWith(towns, text.slice(0, split));
  const located = inArea(towns, named, text.slice(split + 1));
  // The data has no counties, and "Reading, Berkshire" should still find Reading.
  return located.length > 0 || !text.includes(',') ? located : named;
}

export async function searchTowns(text: string, near?: Point): Promise<Place[]> {
  const towns = await loadGazetteer();
  const scoreOf = ({ town, isWholeName }: NameMatch) => {
    const km = near ? distanceKm(near, { lat: latOf(towns, town), lng: lngOf(towns, town) }) : 0;
    return (populationOf(towns, town) + 1000) * (isWholeName ? 30 : 1) * (km + 50) ** -1.5;
  };
  return matchesOf(towns, text.trim())
    .map((match) => ({ town: match.town, score: scoreOf(match) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, SUGGESTIONS)
    .map(({ town }) => placeOf(towns, town));
}

export async function townsWithin({ south, west, north, east }: Bounds, limit: number): Promise<Place[]> {
  const towns = await loadGazetteer();
  const found: Place[] = [];
  towns.biggestFirst.some((town) => {
    const lat = latOf(towns, town);
    if (lat < south || lat > north) return false;
    const lng = lngOf(towns, town);
    const isBetween = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
    if (isBetween) found.push(placeOf(towns, town));
    return found.length === limit;
  });
  return found;
}
