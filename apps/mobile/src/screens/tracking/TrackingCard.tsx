import type { OrderDetail } from '@brickbid/domain/contract';
import { LiveLocation } from './LiveLocation';
import { ProofCard } from './ProofCard';

/** The truck while it is on the road, then the proof that it delivered. */
export function TrackingCard({ order }: { order: OrderDetail }) {
  return order.status === 'in_transit' ? <LiveLocation order={order} /> : <ProofCard order={order} />;
}
