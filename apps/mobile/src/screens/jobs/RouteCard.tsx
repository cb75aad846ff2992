import type { Job } from '@brickbid/domain/contract';
import { knownSite, type Point } from '@brickbid/domain/geo';
import { formatDuration, MINUTE } from '@brickbid/domain/time';
import { Section } from '@/components/card/Section';
import { FactRow } from '@/components/list/FactRow';
import { AreaMap } from '@/components/map/AreaMap';
import type { MapMarker } from '@/components/map/types';
import { Caption } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { allLoads, formatKm, nearTown, wholeJobKm } from './job-figures';

export function RouteCard({ job, base }: { job: Job; base: Point }) {
  const market = useMarket();
  const site = knownSite(job);
  if (!site) return null;

  const { yard } = job;
  const stops: MapMarker[] = [
    { ...base, kind: 'base', label: 'Your base' },
    ...(yard ? [{ ...yard, kind: 'yard', label: 'Pickup yard' } as const] : []),
    { ...site, kind: 'site', label: 'Site, to about 1 km' },
  ];
  const driving = formatDuration((job.route_minutes ?? 0) * MINUTE);

  return (
    <Section title="Route">
      <AreaMap label="Route to the site" height={180} markers={stops} route={stops} straightLine />
      <FactRow label="Pickup" value={yard?.address ?? 'To be confirmed'} />
      <FactRow label="Site" value={nearTown(job)} />
      <FactRow
        label={yard ? 'Base, yard, site' : 'Base to site'}
        value={`${formatKm(job.route_km ?? 0, market)}, ${driving}`}
      />
      {job.truckloads > 1 && (
        <FactRow label={`With ${allLoads(job)}`} value={formatKm(wholeJobKm(job, base), market)} />
      )}
      <Caption>
        Distances and times are straight-line estimates; roads are longer. The site shows to about 1 km until
        your bid is accepted.
      </Caption>
    </Section>
  );
}
