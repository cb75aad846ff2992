import { formatDate } from '@brickbid/domain/calendar';
import type { Notification } from '@brickbid/domain/contract';
import { formatMoney } from '@brickbid/domain/money';
import type { NotificationKind } from '@brickbid/domain/notifications';
import { countOf, formatNumber } from '@brickbid/domain/numbers';
import { LRUCache } from 'lru-cache';
import type { NotificationRow } from '../platform/database/tables';
import type { MarketSettings } from '../platform/market-settings';

type Words = Record<'order' | 'amount' | 'bricks' | 'date' | 'stars', string>;

const WORDING: Record<NotificationKind, (words: Words) => string> = {
  job_new: ({ bricks, date }) => `New job in your area: ${bricks} for ${date}.`,
  bid_new: ({ amount, order }) => `New bid of ${amount} on ${order}.`,
  bid_changed: ({ amount, order }) => `A bid on ${order} has changed. Its fee is ${amount}.`,
  bid_reminder: ({ order }) => `Bidding on ${order} closes within an hour. Choose a bid before it does.`,
  bid_accepted: ({ amount, order }) =>
    `Your bid of ${amount} on ${order} was accepted. The client has 2 h to pay.`,
  bid_lost: ({ order }) => `Your bid on ${order} was not chosen.`,
  bid_again: ({ order }) => `Bidding on ${order} is open again. You can make a new bid.`,
  payment_succeeded: ({ amount, order }) => `Payment of ${amount} received. Your ${order} is confirmed.`,
  payment_failed: ({ amount, order }) => `Your payment of ${amount} for ${order} did not go through.`,
  payment_late: ({ amount, order }) =>
    `A payment for ${order} went through too late, so its ${amount} was refunded.`,
  payment_lapsed: ({ order }) => `The 2 h to pay for ${order} have passed, so its bid is no longer held.`,
  refund_issued: ({ amount, order }) => `${amount} was refunded on ${order}.`,
  order_bid_accepted: ({ order }) => `You accepted a bid on ${order}. Pay within 2 h to confirm it.`,
  order_confirmed: ({ order }) => `The client has paid for ${order}. The job is confirmed.`,
  order_loading: ({ order }) => `The bricks for ${order} are loaded.`,
  order_in_transit: ({ order }) => `The truck with ${order} is on its way.`,
  order_arrived: ({ order }) => `The truck with ${order} has arrived.`,
  order_delivered: ({ order }) => `Your ${order} was delivered. Check it and confirm receipt.`,
  order_completed: ({ order }) => `The delivery of ${order} is completed.`,
  order_expired: ({ order }) => `Your ${order} has expired: no bid was accepted in time.`,
  order_cancelled: ({ order }) => `The delivery of ${order} was cancelled.`,
  order_reopened: ({ order }) => `The trucker cancelled ${order}. Bidding is open again.`,
  order_date_moved: ({ order, date }) => `To leave time for new bids, ${order} has moved to ${date}.`,
  job_unpaid: ({ order }) => `The client did not pay for ${order} in time. Your slot is free again.`,
  dispute_opened: ({ order }) => `A problem was reported on ${order}.`,
  dispute_closed: ({ order }) => `The problem you reported on ${order} has been answered.`,
  message_new: ({ order }) => `New message about ${order}.`,
  review_received: ({ stars, order }) => `You received ${stars} for ${order}.`,
  trucker_applied: () => 'A trucker is waiting for approval.',
  trucker_approved: () => 'Your account is approved. You can bid on jobs now.',
  trucker_rejected: () => 'Your account was not approved. See why in your profile.',
  deletion_requested: () => 'Someone has asked for their data to be deleted.',
  deletion_unblocked: () => 'A deletion request is no longer blocked and can be completed.',
  deletion_due_soon: () => 'A deletion request is due within 7 days.',
};

// Formatting a date costs more than reading a whole page, and a page holds few different ones.
const dateNames = new LRUCache<string, string>({ max: 500 });

function nameDate(date: string, market: MarketSettings): string {
  const key = date + market.locale;
  const name = dateNames.get(key) ?? formatDate(date, market);
  dateNames.set(key, name);
  return name;
}

/** A notification gets its words when read, so that nothing personal is ever copied into one. */
export function worded(row: NotificationRow, market: MarketSettings): Notification {
  const { facts, ...notification } = row;
  const body = WORDING[row.kind]({
    order: `order ${facts.reference ?? ''}`,
    amount: formatMoney(facts.amount_minor ?? 0, market),
    bricks: `${formatNumber(facts.quantity ?? 0, market)} bricks`,
    date: facts.date ? nameDate(facts.date, market) : '',
    stars: countOf(facts.stars ?? 0, 'star'),
  });
  return { ...notification, trucker_id: facts.trucker_id ?? null, body };
}
