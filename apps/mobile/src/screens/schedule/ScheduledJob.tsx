import { dateAt, formatTime } from '@brickbid/domain/calendar';
import type { Market, Order } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import { Tag } from '@/components/feedback/Tag';
import { deliveryTime, siteName } from '@/components/order/DeliveryFacts';
import { StatusTag } from '@/components/order/StatusTag';
import { JobCard } from '@/screens/jobs/JobCard';
import { useMarket } from '@/services/market';

function hoursOf({ slot_start, slot_end, wanted_date }: Order, market: Market): string {
  if (!slot_start || !slot_end) return '';
  const overnight = dateAt(slot_end, market.time_zone) !== wanted_date;
  return `${formatTime(slot_start, market)}–${formatTime(slot_end, market)}${overnight ? ' next day' : ''}`;
}

/** Under a day's heading it needs only its hours; `dated` is for a list without those. */
export function ScheduledJob({ order, dated }: { order: Order; dated?: boolean }) {
  const market = useMarket();
  const cancelled = order.status === 'cancelled';
  const amount = cancelled ? order.owed_to_trucker_minor : (order.delivery_fee_minor ?? 0);

  return (
    <JobCard
      job={order}
      href={`/deliveries/${order.id}`}
      title={dated ? deliveryTime(order, market) : hoursOf(order, market)}
      detail={siteName(order)}
      figure={formatMoney(amount, market)}
      figureNote={cancelled ? 'owed to you' : undefined}
    >
      {order.status === 'bid_accepted' ? (
        <Tag tone="warning" icon="hourglass-outline">
          Awaiting payment
        </Tag>
      ) : (
        <StatusTag status={order.status} />
      )}
    </JobCard>
  );
}
