import type { Job } from '@brickbid/domain/contract';
import { distanceKm, drivingMinutes, knownSite, type Point } from '@brickbid/domain/geo';
import { formatNumber, type NumberStyle } from '@brickbid/domain/numbers';
import { MINUTE } from '@brickbid/domain/time';

const LOADING_AND_UNLOADING = 60 * MINUTE;

export const formatKm = (km: number, style: NumberStyle): string => `${formatNumber(km, style, 1)} km`;

export const allLoads = ({ truckloads }: Job): string =>
  truckloads === 2 ? 'both loads' : `all ${truckloads} loads`;

export const nearTown = ({ site_town }: Pick<Job, 'site_town'>): string =>
  site_town ? `Near ${site_town}` : 'Away from any town';

/** The route once, and back to the yard and out again for each further load. */
export function wholeJobKm(job: Job, base: Point): number {
  const site = knownSite(job);
  const shuttleKm = site ? 2 * distanceKm(job.yard ?? base, site) : 0;
  return (job.route_km ?? 0) + (job.truckloads - 1) * shuttleKm;
}

/** Only a first suggestion for the slot's length. */
export const wholeJobMs = (job: Job, base: Point): number =>
  drivingMinutes(wholeJobKm(job, base)) * MINUTE + job.truckloads * LOADING_AND_UNLOADING;
