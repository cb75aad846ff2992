import type { Notification } from '@brickbid/domain/contract';
import { TOPIC_OF_KIND, type NotificationKind, type NotificationTopic } from '@brickbid/domain/notifications';
import type { Role } from '@brickbid/domain/vocabulary';
import type { IconName } from '../icon/Icon';

const ICONS: Record<NotificationTopic, IconName> = {
  jobs: 'briefcase-outline',
  bids: 'pricetag-outline',
  payments: 'card-outline',
  status: 'cube-outline',
  messages: 'chatbubble-outline',
  reviews: 'star-outline',
  account: 'person-outline',
};

export const iconOf = ({ kind }: Notification): IconName => ICONS[TOPIC_OF_KIND[kind]];

/** Sent to a trucker who doesn't hold the job, or no longer does, and so can't open its delivery. */
const FOR_BIDDERS: NotificationKind[] = ['job_new', 'bid_lost', 'bid_again', 'job_unpaid'];

function forTrucker({ kind, order_id }: Notification): string {
  if (kind === 'review_received') return '/profile/ratings';
  if (kind === 'trucker_approved') return '/jobs';
  if (!order_id) return '/profile';
  return FOR_BIDDERS.includes(kind) ? `/jobs/${order_id}` : `/deliveries/${order_id}`;
}

function forOperator({ kind, order_id }: Notification): string {
  if (order_id) return `/operator/orders/${order_id}`;
  return kind === 'trucker_applied' ? '/operator/truckers' : '/operator/deletions';
}

/** The screen that a notification is about, for the role that reads it. */
export function linkOf(notification: Notification, role: Role | null): string {
  const { kind, order_id, trucker_id } = notification;
  if (kind === 'message_new') return `/chat/${order_id}/${trucker_id}`;
  if (role === 'operator') return forOperator(notification);
  if (role === 'trucker') return forTrucker(notification);
  return order_id ? `/orders/${order_id}` : '/profile';
}
