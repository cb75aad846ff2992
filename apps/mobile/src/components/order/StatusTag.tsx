import { STATUS_LABELS, type OrderStatus } from '@brickbid/domain/lifecycle';
import type { Tone } from '@/styles/tokens';
import { Tag } from '../feedback/Tag';

const TONES: Record<OrderStatus, Tone> = {
  awaiting_bids: 'info',
  bid_accepted: 'warning',
  confirmed: 'success',
  loading: 'success',
  in_transit: 'success',
  delivered: 'success',
  completed: 'neutral',
  expired: 'neutral',
  cancelled: 'danger',
};

export function StatusTag({ status }: { status: OrderStatus }) {
  return <Tag tone={TONES[status]}>{STATUS_LABELS[status]}</Tag>;
}
