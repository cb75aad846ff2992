import { formatDate, type Region } from '@brickbid/domain/calendar';
import type { Order } from '@brickbid/domain/contract';
import { formatSlot } from '@brickbid/domain/slots';
import { ACCESS_OPTION_LABELS } from '@brickbid/domain/vocabulary';
import { useMarket } from '@/services/market';
import { Section } from '../card/Section';
import { IconRow } from '../list/IconRow';

/** The agreed slot, or the wanted date until there is one. */
export function deliveryTime({ slot_start, slot_end, wanted_date }: Order, region: Region): string {
  return slot_start && slot_end
    ? formatSlot({ slot_start, slot_end }, region)
    : formatDate(wanted_date, region);
}

export const siteName = ({ site_address, site_town }: Order): string =>
  site_address ?? (site_town ? `Near ${site_town}` : 'No address held');

/** Leaves out whatever the reader may not know, or was erased. */
export function DeliveryFacts({ order }: { order: Order }) {
  const market = useMarket();
  const access = order.access_options.map((option) => ACCESS_OPTION_LABELS[option]).join(' · ');
  return (
    <Section title="Delivery">
      <IconRow
        icon="calendar-outline"
        title={deliveryTime(order, market)}
        subtitle={order.slot_start ? 'Pickup slot' : 'Wanted date'}
      />
      <IconRow icon="location-outline" title={siteName(order)} subtitle={access || 'Site'} />
      {order.site_contact && (
        <IconRow icon="person-outline" title={order.site_contact} subtitle="Site contact" />
      )}
      <IconRow
        icon="storefront-outline"
        title={order.yard?.address ?? 'To be confirmed'}
        subtitle="Pickup yard"
      />
      {order.notes && <IconRow icon="clipboard-outline" title={order.notes} subtitle="Notes" />}
      {order.job_reference && (
        <IconRow icon="briefcase-outline" title={order.job_reference} subtitle="Job reference" />
      )}
    </Section>
  );
}
