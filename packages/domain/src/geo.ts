import { plainDigits } from './numbers';

export interface Point {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the box crosses the date line. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const TRUCK_SPEED_KMH = 40;
const RADIANS = Math.PI / 180;

export function distanceKm(from: Point, to: Point): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const chord =
    haversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function routeKm(stops: Point[]): number {
  return stops.reduce((total, stop, index) => total + distanceKm(stops[index - 1] ?? stop, stop), 0);
}

export function drivingMinutes(km: number): number {
  return Math.round((km / TRUCK_SPEED_KMH) * 60);
}

/** A point to about 1 km: all that a trucker learns of a site before winning the job. */
export function roughly(point: Point): Point {
  return { lat: Math.round(point.lat * 100) / 100, lng: Math.round(point.lng * 100) / 100 };
}

export interface ServiceArea {
  base_lat: number;
  base_lng: number;
  radius_km: number;
}

export const baseOf = (area: ServiceArea): Point => ({ lat: area.base_lat, lng: area.base_lng });

export const siteOf = (order: { site_lat: number; site_lng: number }): Point => ({
  lat: order.site_lat,
  lng: order.site_lng,
});

export function serves(area: ServiceArea, site: Point): boolean {
  return distanceKm(baseOf(area), site) <= area.radius_km;
}

export const wrapLongitude = (lng: number): number => ((((lng + 180) % 360) + 360) % 360) - 180;

/** A box that holds every point within `km` of the centre. */
export function boundsAround(centre: Point, km: number): Bounds {
  // A metre more, so that rounding can't drop a point on the circle itself.
  const reach = (km + 0.001) / EARTH_RADIUS_KM;
  const south = centre.lat - reach / RADIANS;
  const north = centre.lat + reach / RADIANS;
  if (south <= -90 || north >= 90) {
    return { south: Math.max(south, -90), north: Math.min(north, 90), west: -180, east: 180 };
  }
  const halfWidth = Math.asin(Math.sin(reach) / Math.cos(centre.lat * RADIANS)) / RADIANS;
  return {
    south,
    north,
    west: wrapLongitude(centre.lng - halfWidth),
    east: wrapLongitude(centre.lng + halfWidth),
  };
}

const SIXTIETHS = String.raw`([0-5]?\d(?:[.,]\d+)?)`;
const DEGREES = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)(?!\d) ?°?(?: ?${SIXTIETHS} ?['′])?(?: ?${SIXTIETHS} ?(?:"|′′|''))?`;
const PAIR = new RegExp(
  String.raw`^[([]? ?${DEGREES} ?([NS])?(?: ?[,;/] ?| )${DEGREES} ?([EW])? ?[)\]]?$`,
  'i',
);
/** A link's pin comes before the centre of its view, which can be streets away. */
const IN_MAP_LINK = [
  /^.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /[?&]mlat=(-?\d+\.\d+)&mlon=(-?\d+\.\d+)/,
  /[?&](?:q|query)=(-?\d+\.\d+)(?:,|%2C) ?(-?\d+\.\d+)/i,
  /(?:@|geo:|[?&]ll=)(-?\d+\.\d+)(?:,|%2C) ?(-?\d+\.\d+)/i,
];
/** "51,5" is more likely half of a pair than a whole one, and "51,5,12" splits in two ways. */
const AMBIGUOUS = /^[+-]?\d+(?:,\d+){1,2}$/;
const LONGEST_LINK = 2000;

const decimal = (text: string) => Number(text.replace(',', '.'));

function toDegrees([degrees = '', minutes = '0', seconds = '0', side = '']: (string | undefined)[]): number {
  const size = Math.abs(decimal(degrees)) + decimal(minutes) / 60 + decimal(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/i.test(side) ? -size : size;
}

/** Reads "51.5, -0.12", "51,5 -0,12", 51°30'N 0°7'W or a map link; null for anything else. */
export function parseCoordinates(typed: string): Point | null {
  const text = plainDigits(typed.replace(/[º˚]/g, '°')).replace(/’/g, "'").replace(/”/g, '"');
  if (text.length > LONGEST_LINK || AMBIGUOUS.test(text)) return null;
  const linked = IN_MAP_LINK.map((pattern) => pattern.exec(text)).find(Boolean);
  const parts = PAIR.exec(linked?.slice(1).join(' ') ?? text);
  if (!parts) return null;
  const point = { lat: toDegrees(parts.slice(1, 5)), lng: toDegrees(parts.slice(5, 9)) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

/** Null once the client's data is erased. */
export const knownSite = ({
  site_lat: lat,
  site_lng: lng,
}: Record<'site_lat' | 'site_lng', number | null>): Point | null =>
  lat === null || lng === null ? null : { lat, lng };
