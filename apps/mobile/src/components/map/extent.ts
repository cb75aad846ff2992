import { boundsAround, wrapLongitude, type Bounds, type Point } from '@brickbid/domain/geo';
import type { Extent, MapContent } from './types';

/** Enough around a lone point to show a town or two. */
const LONE_POINT_KM = 6;
const MARGIN_KM = 1;
const HOME_KM = 30;
const WORLD: Extent = { south: -45, west: -130, north: 65, east: 160 };

/** The same meridian, written within 180° of another, so that nothing is drawn the long way round. */
export const lngNear = (lng: number, anchor: number) => anchor + wrapLongitude(lng - anchor);

export const centreOf = ({ south, west, north, east }: Extent): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

function extentAround(point: Point, km: number, anchor: number): Extent {
  const { south, west, north, east } = boundsAround(point, km);
  const halfWidth = (east < west ? east - west + 360 : east - west) / 2;
  const lng = lngNear(point.lng, anchor);
  return { south, north, west: lng - halfWidth, east: lng + halfWidth };
}

/** The box that holds the content; with none, the country around `home`, or else the world. */
export function extentOf({ markers, route = [], circle }: MapContent, home?: Point | null): Extent {
  const points = [...markers, ...route, ...(circle ? [circle] : [])];
  const [first] = points;
  if (!first) return home ? extentAround(home, HOME_KM, home.lng) : WORLD;

  const km = points.length === 1 ? LONE_POINT_KM : MARGIN_KM;
  const boxes = points.map((point) => extentAround(point, km, first.lng));
  if (circle) boxes.push(extentAround(circle, circle.radiusKm, first.lng));
  return boxes.reduce((all, box) => ({
    south: Math.min(all.south, box.south),
    west: Math.min(all.west, box.west),
    north: Math.max(all.north, box.north),
    east: Math.max(all.east, box.east),
  }));
}

/** A view rounded outwards to a grid, so that small moves ask the server the same question. */
export function boundsCovering({ south, west, north, east }: Extent): Bounds {
  const step = 2 ** Math.floor(Math.log2((east - west) / 6));
  const down = (degrees: number) => Math.floor(degrees / step) * step;
  const up = (degrees: number) => Math.ceil(degrees / step) * step;
  const isWholeWorld = up(east) - down(west) >= 360;
  return {
    south: Math.max(down(south), -90),
    north: Math.min(up(north), 90),
    west: isWholeWorld ? -180 : wrapLongitude(down(west)),
    east: isWholeWorld ? 180 : wrapLongitude(up(east)),
  };
}

/** A tapped point on the real globe, to about a metre. */
export const pickedPoint = ({ lat, lng }: Point): Point => ({
  lat: Number(Math.max(-90, Math.min(90, lat)).toFixed(5)),
  lng: Number(wrapLongitude(lng).toFixed(5)),
});
