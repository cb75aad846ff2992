import { formatTime } from '@brickbid/domain/calendar';
import type { OrderDetail, Ping } from '@brickbid/domain/contract';
import { knownSite } from '@brickbid/domain/geo';
import { formatDuration, MINUTE, msBetween, SECOND } from '@brickbid/domain/time';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { QueryView } from '@/components/feedback/QueryView';
import { Spinner } from '@/components/feedback/Spinner';
import { IconRow } from '@/components/list/IconRow';
import { AreaMap } from '@/components/map/AreaMap';
import type { MapMarker } from '@/components/map/types';
import { Muted } from '@/components/text/Text';
import { useMarket, useNow } from '@/services/market';
import { useTracking } from '@/services/tracking';

/** Ten missed pings. */
const STALE_AFTER = 5 * MINUTE;

function PositionAge({ position }: { position: Ping }) {
  const age = msBetween(position.at, useNow(10 * SECOND));
  const updated = `Position updated ${formatDuration(age)} ago`;
  if (age < STALE_AFTER) return <Muted>{updated}</Muted>;
  return <Notice tone="warning">{updated}. The truck may be out of signal.</Notice>;
}

export function LiveLocation({ order }: { order: OrderDetail }) {
  const market = useMarket();
  const tracking = useTracking(order.id);
  const { arrived_at } = order;
  const point = knownSite(order);
  const site: MapMarker[] = point ? [{ ...point, kind: 'site', label: 'Site' }] : [];

  return (
    <Section title="Live tracking">
      {arrived_at && (
        <IconRow
          icon="flag-outline"
          title="The truck has arrived"
          subtitle={`At your site since ${formatTime(arrived_at, market)}`}
        />
      )}
      <QueryView query={tracking} loading={<Spinner label="Finding the truck" />}>
        {({ latest, path, eta }) =>
          latest ? (
            <>
              {eta && !arrived_at && (
                <IconRow
                  icon="time-outline"
                  title={`ETA ${formatTime(eta, market)}`}
                  subtitle="A straight-line estimate. Roads may take longer."
                />
              )}
              <AreaMap
                label="The truck's route"
                height={280}
                markers={[...site, { ...latest, kind: 'truck', label: 'Truck' }]}
                route={path}
              />
              <PositionAge position={latest} />
            </>
          ) : (
            <Notice title="Live location unavailable" icon="locate-outline">
              The delivery goes on, and each step still shows here.
            </Notice>
          )
        }
      </QueryView>
    </Section>
  );
}
