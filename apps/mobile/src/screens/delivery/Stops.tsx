import type { OrderDetail } from '@brickbid/domain/contract';
import { knownSite, type Point } from '@brickbid/domain/geo';
import { BOOKED_STATUSES } from '@brickbid/domain/lifecycle';
import { Button } from '@/components/button/Button';
import { Section } from '@/components/card/Section';
import { IconRow } from '@/components/list/IconRow';
import { AreaMap } from '@/components/map/AreaMap';
import { siteName } from '@/components/order/DeliveryFacts';
import { callTo, directionsTo, phoneIn } from './phone-links';

const coordinates = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

function Navigate({ to, place }: { to: Point; place: string }) {
  return (
    <Button variant="outline" icon="navigate-outline" href={directionsTo(to)}>
      Navigate to the {place}
    </Button>
  );
}

function Call({ phone }: { phone: string | null | undefined }) {
  if (!phone) return null;
  return (
    <Button
      small
      variant="outline"
      icon="call-outline"
      alignSelf="flex-start"
      marginTop="$xs"
      href={callTo(phone)}
    >
      Call {phone}
    </Button>
  );
}

export function PickupCard({ order: { yard, status } }: { order: OrderDetail }) {
  const ahead = BOOKED_STATUSES.includes(status);
  return (
    <Section title="Pickup">
      <IconRow
        icon="storefront-outline"
        title={yard?.address ?? 'To be confirmed'}
        subtitle={yard ? coordinates(yard) : 'The market had set no yard when this was ordered.'}
      />
      {yard && ahead && <Navigate to={yard} place="yard" />}
    </Section>
  );
}

/** Once the order closes, the server gives only the town. */
export function SiteCard({ order }: { order: OrderDetail }) {
  const { client, site_contact: contact, notes } = order;
  const contactPhone = contact ? phoneIn(contact) : undefined;
  const isOwnContact = contactPhone && client.phone && callTo(contactPhone) === callTo(client.phone);
  const site = BOOKED_STATUSES.includes(order.status) ? knownSite(order) : null;
  return (
    <Section title="Site">
      <IconRow
        icon="location-outline"
        title={siteName(order)}
        subtitle={site ? coordinates(site) : undefined}
      />
      {site && (
        <>
          <Navigate to={site} place="site" />
          <AreaMap label="The site" height={180} markers={[{ ...site, kind: 'site', label: 'Site' }]} />
        </>
      )}
      {notes && <IconRow icon="clipboard-outline" title={notes} subtitle="The client's notes" />}
      {contact && (
        <IconRow icon="construct-outline" title={contact} subtitle="Site contact">
          <Call phone={contactPhone} />
        </IconRow>
      )}
      <IconRow
        icon="person-outline"
        title={client.name}
        subtitle={['Client', client.company].filter(Boolean).join(', ')}
      >
        {!isOwnContact && <Call phone={client.phone} />}
      </IconRow>
    </Section>
  );
}
