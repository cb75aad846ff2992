import type { NotificationKind } from './notifications';
import { DAY, HOUR, SECOND } from './time';

export const ORDER_STATUSES = [
  'awaiting_bids',
  'bid_accepted',
  'confirmed',
  'loading',
  'in_transit',
  'delivered',
  'completed',
  'expired',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const STATUS_LABELS: Record<OrderStatus, string> = {
  awaiting_bids: 'Awaiting bids',
  bid_accepted: 'Bid accepted',
  confirmed: 'Confirmed',
  loading: 'Loading',
  in_transit: 'In transit',
  delivered: 'Delivered',
  completed: 'Completed',
  expired: 'Expired',
  cancelled: 'Cancelled',
};

/** While an order is in one of these, its slot is taken in its trucker's schedule. */
export const BOOKED_STATUSES: readonly OrderStatus[] = ['bid_accepted', 'confirmed', 'loading', 'in_transit'];
const CLOSED_STATUSES: readonly OrderStatus[] = ['completed', 'expired', 'cancelled'];
export const isClosed = (status: OrderStatus): boolean => CLOSED_STATUSES.includes(status);

export const TIME_TO_PAY = 2 * HOUR;
export const PAYMENT_TIMEOUT = 10 * SECOND;
export const TIME_TO_CONFIRM_RECEIPT = 48 * HOUR;
export const REMINDER_BEFORE_DEADLINE = HOUR;
/** How long after delivery chat stays open and a problem can be reported. */
export const AFTERCARE = 7 * DAY;

export type Party = 'client' | 'trucker' | 'operator';

export interface Move {
  by: Party | 'gateway' | 'timer';
  from: readonly OrderStatus[];
  to: OrderStatus;
  /**
   * `award`: one wins, the rest lose. `restore`: the winner is active again.
   * `bar`: the winner is withdrawn for good. `close`: active bids lose.
   */
  bids?: 'award' | 'restore' | 'bar' | 'close';
  /** `terms` is everything, less half the fee once the truck is loaded. */
  refund?: 'everything' | 'terms' | 'fee';
  /** Held stock goes back, unless the truck has left with it. */
  releasesStock?: true;
  /** Bidding starts afresh, with a new deadline and new alerts. */
  restartsBidding?: true;
  tells: { client?: NotificationKind; trucker?: NotificationKind };
}

const MOVE_TABLE = {
  accept: {
    by: 'client',
    from: ['awaiting_bids'],
    to: 'bid_accepted',
    bids: 'award',
    tells: { client: 'order_bid_accepted', trucker: 'bid_accepted' },
  },
  expire: {
    by: 'timer',
    from: ['awaiting_bids'],
    to: 'expired',
    bids: 'close',
    refund: 'everything',
    releasesStock: true,
    tells: { client: 'order_expired' },
  },
  confirm: {
    by: 'gateway',
    from: ['bid_accepted'],
    to: 'confirmed',
    tells: { client: 'payment_succeeded', trucker: 'order_confirmed' },
  },
  lapse: {
    by: 'timer',
    from: ['bid_accepted'],
    to: 'awaiting_bids',
    bids: 'restore',
    tells: { client: 'payment_lapsed', trucker: 'job_unpaid' },
  },
  loaded: { by: 'trucker', from: ['confirmed'], to: 'loading', tells: { client: 'order_loading' } },
  depart: { by: 'trucker', from: ['loading'], to: 'in_transit', tells: { client: 'order_in_transit' } },
  arrived: { by: 'trucker', from: ['in_transit'], to: 'in_transit', tells: { client: 'order_arrived' } },
  delivered: { by: 'trucker', from: ['in_transit'], to: 'delivered', tells: { client: 'order_delivered' } },
  received: { by: 'client', from: ['delivered'], to: 'completed', tells: { trucker: 'order_completed' } },
  auto_complete: {
    by: 'timer',
    from: ['delivered'],
    to: 'completed',
    tells: { client: 'order_completed', trucker: 'order_completed' },
  },
  cancel: {
    by: 'client',
    from: ['awaiting_bids', 'bid_accepted', 'confirmed', 'loading'],
    to: 'cancelled',
    bids: 'close',
    refund: 'terms',
    releasesStock: true,
    tells: { trucker: 'order_cancelled' },
  },
  trucker_cancel: {
    by: 'trucker',
    from: ['bid_accepted', 'confirmed', 'loading'],
    to: 'awaiting_bids',
    bids: 'bar',
    refund: 'fee',
    restartsBidding: true,
    tells: { client: 'order_reopened' },
  },
  force_cancel: {
    by: 'operator',
    from: ['awaiting_bids', 'bid_accepted', 'confirmed', 'loading', 'in_transit'],
    to: 'cancelled',
    bids: 'close',
    refund: 'everything',
    releasesStock: true,
    tells: { client: 'order_cancelled', trucker: 'order_cancelled' },
  },
} as const satisfies Record<string, Move>;

export type MoveName = keyof typeof MOVE_TABLE;

/** Every way in which an order changes state. */
export const MOVES: Record<MoveName, Move> = MOVE_TABLE;
