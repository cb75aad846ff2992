import {
  AFTERCARE,
  MOVES,
  TIME_TO_CONFIRM_RECEIPT,
  type MoveName,
  type OrderStatus,
  type Party,
} from './lifecycle';
import { loadingChargeFor } from './pricing';
import { after, type Instant } from './time';

/** What the money rules need to know of an order. The API's `Order` has it all. */
export interface OrderMoney {
  status: OrderStatus;
  subtotal_minor: number;
  delivery_fee_minor: number | null;
  charged_minor: number;
  refunded_minor: number;
  /** Stays true when a trucker cancels: only the new fee is then due. */
  bricks_paid: boolean;
}

export interface OrderState extends OrderMoney {
  bid_deadline: Instant;
  pay_by: Instant | null;
  arrived_at: Instant | null;
  delivered_at: Instant | null;
  closed_at: Instant | null;
  reviewed: boolean;
  site_address: string | null;
}

/** Its client has been erased. Nothing may be written on it again, since any words could name them. */
export const isErased = (order: OrderState): boolean => order.site_address === null;

export const balanceOf = (order: OrderMoney): number => order.charged_minor - order.refunded_minor;

export function dueOn(order: OrderMoney): number {
  if (order.status !== 'bid_accepted') return 0;
  return (order.delivery_fee_minor ?? 0) + (order.bricks_paid ? 0 : order.subtotal_minor);
}

/** How a move divides what has been paid: back to the client, and kept for the trucker. */
export function settlementFor(name: MoveName, order: OrderMoney): { refund: number; kept: number } {
  const balance = balanceOf(order);
  const fee = order.delivery_fee_minor ?? 0;
  switch (MOVES[name].refund) {
    case 'everything':
      return { refund: balance, kept: 0 };
    case 'terms': {
      const kept = order.status === 'loading' ? Math.min(loadingChargeFor(fee), balance) : 0;
      return { refund: balance - kept, kept };
    }
    case 'fee':
      return { refund: order.status === 'bid_accepted' ? 0 : Math.min(fee, balance), kept: 0 };
    case undefined:
      return { refund: 0, kept: MOVES[name].to === 'completed' ? fee : 0 };
  }
}

/** The move that time will make if nobody acts first. */
export function timerOf(order: OrderState): { move: MoveName; at: Instant } | undefined {
  if (order.status === 'awaiting_bids') return { move: 'expire', at: order.bid_deadline };
  if (order.status === 'bid_accepted' && order.pay_by) return { move: 'lapse', at: order.pay_by };
  if (order.status === 'delivered' && order.delivered_at) {
    return { move: 'auto_complete', at: after(order.delivered_at, TIME_TO_CONFIRM_RECEIPT) };
  }
}

export function overdueMove(order: OrderState, now: Instant): MoveName | undefined {
  const timer = timerOf(order);
  return timer && timer.at <= now ? timer.move : undefined;
}

export function canMove(name: MoveName, order: OrderState): boolean {
  return MOVES[name].from.includes(order.status) && !(name === 'arrived' && order.arrived_at);
}

/** True until seven days after delivery, or after the order closed without one. */
export function inAftercare(order: OrderState, now: Instant): boolean {
  const end = order.delivered_at ?? order.closed_at;
  return end === null || now < after(end, AFTERCARE);
}

export const ORDER_ACTIONS = [
  'accept',
  'pay',
  'cancel',
  'loaded',
  'depart',
  'arrived',
  'delivered',
  'received',
  'review',
  'report',
  'refund',
] as const;
export type OrderAction = (typeof ORDER_ACTIONS)[number];

export const CANCEL_MOVE = {
  client: 'cancel',
  trucker: 'trucker_cancel',
  operator: 'force_cancel',
} as const satisfies Record<Party, MoveName>;

export function mayDo(action: OrderAction, party: Party, order: OrderState, now: Instant): boolean {
  // A deadline binds from its instant on, whether or not its timer has run.
  const moves = (name: MoveName) => canMove(name, order) && !overdueMove(order, now);
  switch (action) {
    case 'pay':
      return party === 'client' && moves('confirm');
    case 'cancel':
      return moves(CANCEL_MOVE[party]);
    case 'review':
      return party === 'client' && order.delivered_at !== null && !order.reviewed;
    case 'report':
      return party !== 'operator' && order.bricks_paid && inAftercare(order, now) && !isErased(order);
    case 'refund':
      return party === 'operator' && balanceOf(order) > 0;
    default:
      return MOVES[action].by === party && moves(action);
  }
}

/** The app draws its buttons from this, so it never offers what the server would refuse. */
export function actionsFor(party: Party, order: OrderState, now: Instant): OrderAction[] {
  return ORDER_ACTIONS.filter((action) => mayDo(action, party, order, now));
}
