import type { OrderDetail } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { Section } from '@/components/card/Section';
import { FactRow } from '@/components/list/FactRow';
import { deliveryTime } from '@/components/order/DeliveryFacts';
import { ThreadLinks } from '@/screens/chat/ThreadLinks';
import { DisputeCard } from '@/screens/disputes/DisputeCard';
import { LoadCard } from '@/screens/jobs/LoadCard';
import { ReviewCard } from '@/screens/reviews/ReviewCard';
import { ProofPhoto } from '@/screens/tracking/ProofPhoto';
import { useMarket } from '@/services/market';
import { CancelJob } from './CancelJob';
import { Progress } from './Progress';
import { ProofCard } from './ProofCard';
import { SharingNotice } from './SharingNotice';
import { PickupCard, SiteCard } from './Stops';

/** What the next step needs comes first. */
export function Delivery({ order }: { order: OrderDetail }) {
  const market = useMarket();
  const proofUrl = order.proof_photo_url;
  const inTransit = order.status === 'in_transit';

  const camera = order.actions.includes('delivered') && <ProofCard orderId={order.id} />;
  const load = (
    <>
      <LoadCard job={order}>
        <FactRow label="Pickup slot" value={deliveryTime(order, market)} />
        <FactRow total label="Your fee" value={formatMoney(order.delivery_fee_minor ?? 0, market)} />
      </LoadCard>
      <PickupCard order={order} />
    </>
  );

  return (
    <>
      <Progress order={order} />
      {order.arrived_at && camera}
      {inTransit && <SharingNotice orderId={order.id} />}
      <ReviewCard order={order} />
      {proofUrl && (
        <Section title="Proof photo">
          <ProofPhoto url={proofUrl} />
        </Section>
      )}
      {!inTransit && load}
      <SiteCard order={order} />
      {!order.arrived_at && camera}
      <ThreadLinks orderId={order.id} />
      {inTransit && load}
      <DisputeCard order={order} />
      {order.actions.includes('cancel') && <CancelJob order={order} />}
    </>
  );
}
