import type { Job } from '@brickbid/domain/contract';
import { distanceKm, drivingMinutes, type Point } from '@brickbid/domain/geo';
import { formatNumber, type NumberStyle } from '@brickbid/domain/numbers';
import { MINUTE } from '@brickbid/domain/time';

const LOADING_AND_UNLOADING = 60 * MINUTE;

export const formatKm = (km: number, style: NumberStyle): string => `${formatNumber(km, style, 1)} km`;

export const formatTonnes = (kg: number, style: NumberStyle): string =>
  `${formatNumber(kg / 1000, style, kg < 1000 ? 3 : 1)} t`;

/** Null once the client's data is erased. */
export const sitePoint = ({
  site_lat: lat,
  site_lng: lng,
}: Pick<Job, 'site_lat' | 'site_lng'>): Point | null => (lat === null || lng === null ? null : { lat, lng });

export const nearTown = ({ site_town }: Pick<Job, 'site_town'>): string =>
  site_town ? `Near ${site_town}` : 'Away from any town';

/** The route once, and back to the yard and out again for each further load. */
export function wholeJobKm(job: Job, base: Point): number {
  const site = sitePoint(job);
  const shuttleKm = site ? 2 * distanceKm(job.yard ?? base, site) : 0;
  return (job.route_km ?? 0) + (job.truckloads - 1) * shuttleKm;
}

/** Only a first suggestion for the slot's length. */
export const wholeJobMs = (job: Job, base: Point): number =>
  drivingMinutes(wholeJobKm(job, base)) * MINUTE + job.truckloads * LOADING_AND_UNLOADING;
