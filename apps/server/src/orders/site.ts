import { knownSite, roughly } from '@brickbid/domain/geo';
import type { OrderRow } from '../platform/database/tables';

type Sited = Pick<OrderRow, 'site_lat' | 'site_lng'>;

/** The site as a trucker sees it unless the job is theirs. */
export function roughSite(order: Sited): Sited {
  const site = knownSite(order);
  const rough = site && roughly(site);
  return { site_lat: rough?.lat ?? null, site_lng: rough?.lng ?? null };
}
