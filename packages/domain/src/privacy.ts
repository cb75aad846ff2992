import { after, DAY, msBetween, type Instant } from './time';

export const DAYS_TO_DELETE = 30;
export const DAYS_OF_WARNING = 7;

export const deletionDueAt = (requestedAt: Instant): Instant => after(requestedAt, DAYS_TO_DELETE * DAY);

/** A day that has begun counts as a whole one. Negative once overdue. */
export function daysLeft(dueAt: Instant, now: Instant): number {
  const ms = msBetween(now, dueAt);
  return Math.sign(ms) * Math.ceil(Math.abs(ms) / DAY);
}

/** What a person is told is erased, in the order in which it is listed. */
export const ERASED_KINDS = [
  'account',
  'vehicle',
  'sites',
  'messages',
  'photos',
  'bid_notes',
  'review_texts',
  'reports',
  'reasons',
  'positions',
  'notifications',
  'sign_ins',
  'devices',
] as const;
export type ErasedKind = (typeof ERASED_KINDS)[number];

export const KEPT_KINDS = ['orders', 'jobs', 'bids', 'payments', 'stars'] as const;
export type KeptKind = (typeof KEPT_KINDS)[number];

export const BLOCKER_KINDS = ['active_order', 'open_dispute', 'pending_refund', 'last_operator'] as const;
