import { roughly, type Point } from '@brickbid/domain/geo';
import type { OrderRow } from '../platform/database/tables';

type Sited = Pick<OrderRow, 'site_lat' | 'site_lng'>;

/** Null once the client's data is erased. */
export function knownSite({ site_lat: lat, site_lng: lng }: Sited): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The site as a trucker sees it unless the job is theirs. */
export function roughSite(order: Sited): Sited {
  const site = knownSite(order);
  const rough = site && roughly(site);
  return { site_lat: rough?.lat ?? null, site_lng: rough?.lng ?? null };
}
