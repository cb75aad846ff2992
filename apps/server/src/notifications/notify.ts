import type { NotificationKind } from '@brickbid/domain/notifications';
import type { Db } from '../platform/database/engine';
import { inserter } from '../platform/database/inserts';
import type { NotificationFacts, NotificationRow } from '../platform/database/tables';
import { newId } from '../platform/ids';
import type { Tx } from '../platform/platform';

export interface Notice {
  to: string;
  kind: NotificationKind;
  order_id?: string;
  facts?: NotificationFacts;
}

const insertNotifications = inserter('notifications');

/** Stores each notice, and pushes it once the transaction commits. */
export function notify(tx: Tx, notices: Notice[]): void {
  const rows = notices.map(({ to, kind, order_id = null, facts = {} }): NotificationRow => ({
    id: newId(),
    user_id: to,
    kind,
    order_id,
    facts,
    read: false,
    at: tx.now,
  }));
  insertNotifications(tx, rows);
  for (const notification of rows)
    tx.signal({ type: 'notification', to: notification.user_id, notification });
}

export const selectOperators = (db: Db) =>
  db.selectFrom('users').select('id').where('role', '=', 'operator').where('deleted_at', 'is', null);

export async function notifyOperators(tx: Tx, notice: Omit<Notice, 'to'>): Promise<void> {
  const operators = await selectOperators(tx.db).execute();
  notify(
    tx,
    operators.map(({ id }) => ({ ...notice, to: id })),
  );
}
