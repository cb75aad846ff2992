import type { OrderDetail } from '@brickbid/domain/contract';
import { QueryView } from '@/components/feedback/QueryView';
import { SkeletonRows } from '@/components/feedback/Skeleton';
import { useBids } from '@/services/bids';
import { BidList } from './BidList';
import { ClosedBids } from './ClosedBids';

export function OpenBids({ order }: { order: OrderDetail }) {
  return (
    <QueryView query={useBids(order.id)} loading={<SkeletonRows count={2} />}>
      {(bids) => <BidList order={order} bids={bids} />}
    </QueryView>
  );
}

export function LostBids({ orderId }: { orderId: string }) {
  const { data: bids = [] } = useBids(orderId);
  return <ClosedBids title="Other bids" bids={bids.filter((bid) => bid.status === 'lost')} />;
}
