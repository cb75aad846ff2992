import type { OrderDetail } from '@brickbid/domain/contract';
import { Countdown } from '@/components/order/Countdown';
import { OrderTimeline } from '@/components/order/OrderTimeline';
import { Small } from '@/components/text/Text';
import { useMarket } from '@/services/market';
import { statusWords } from './status-words';

export function StatusCard({ order }: { order: OrderDetail }) {
  const words = statusWords(order, useMarket());
  return (
    <OrderTimeline order={order}>
      {words && <Small>{words}</Small>}
      {order.status === 'awaiting_bids' && <Countdown purpose="to choose a bid" until={order.bid_deadline} />}
      {order.status === 'bid_accepted' && order.pay_by && <Countdown purpose="to pay" until={order.pay_by} />}
    </OrderTimeline>
  );
}
