import type { NotificationKind } from '@brickbid/domain/notifications';
import type { Notice } from '../../notifications/notify';
import type { NotificationFacts, OrderRow, PaymentRow, StatusEventRow } from '../../platform/database/tables';
import type { Tx } from '../../platform/platform';

/** A locked order being changed. Edit `order` in place; it is saved with the rest when the work ends. */
export interface OrderChange {
  tx: Tx;
  order: OrderRow;
  events: StatusEventRow[];
  notices: Notice[];
  /** Promised in this transaction, and sent to the gateway after it. */
  refunds: PaymentRow[];
}

export function noticeAbout(
  order: OrderRow,
  to: string,
  kind: NotificationKind,
  facts?: NotificationFacts,
): Notice {
  return { to, kind, order_id: order.id, facts: { reference: order.reference, ...facts } };
}

export function tell(
  change: OrderChange,
  to: string,
  kind: NotificationKind,
  facts?: NotificationFacts,
): void {
  change.notices.push(noticeAbout(change.order, to, kind, facts));
}
