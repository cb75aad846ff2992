import type { OrderDetail } from '@brickbid/domain/contract';
import { Section } from '@/components/card/Section';
import { ListRow } from '@/components/list/ListRow';
import { TruckerRow } from '@/components/order/TruckerRow';
import { Muted } from '@/components/text/Text';
import { callTo } from '@/screens/delivery/phone-links';

export function TruckerCard({ order: { trucker } }: { order: OrderDetail }) {
  if (!trucker) return null;
  const { phone } = trucker;
  const vehicle = [trucker.vehicle_type, trucker.plate].filter(Boolean).join(' · ');
  return (
    <Section rows title="Your trucker">
      <TruckerRow trucker={trucker}>{vehicle ? <Muted>{vehicle}</Muted> : null}</TruckerRow>
      {phone && <ListRow icon="call-outline" title={`Call ${phone}`} href={callTo(phone)} />}
    </Section>
  );
}
