import type { Blocker } from '@brickbid/domain/contract';
import { selectOperators } from '../notifications/notify';
import type { Db } from '../platform/database/engine';
import type { Person } from './inventory/holdings';

const ORDER = ['orders.id as order_id', 'orders.reference', 'orders.status'] as const;

export const partyColumn = ({ role }: Person) => (role === 'trucker' ? 'trucker_id' : 'client_id');

export async function blockersOf(db: Db, person: Person): Promise<Blocker[]> {
  if (person.role === 'operator') {
    const another = await selectOperators(db).where('id', '!=', person.id).limit(1).executeTakeFirst();
    return another ? [] : [{ kind: 'last_operator', order_id: null, reference: null, status: null }];
  }

  const party = `orders.${partyColumn(person)}` as const;
  const orders = db.selectFrom('orders').select(ORDER).distinct().orderBy('orders.id');
  const queries = [
    ['active_order', orders.where(party, '=', person.id).where('orders.closed_at', 'is', null)],
    [
      'open_dispute',
      orders
        .innerJoin('disputes', 'disputes.order_id', 'orders.id')
        .where('disputes.status', '=', 'open')
        // A trucker who gave a job up is no longer its party, but their report on it is still theirs.
        .where((eb) => eb(party, '=', person.id).or('reporter_id', '=', person.id)),
    ],
    [
      'pending_refund',
      orders
        .innerJoin('payments', 'payments.order_id', 'orders.id')
        .where(party, '=', person.id)
        .where('payments.kind', '=', 'refund')
        .where('payments.settle_at', 'is not', null),
    ],
  ] as const;

  const blockers: Blocker[] = [];
  for (const [kind, query] of queries) {
    for (const order of await query.execute()) blockers.push({ kind, ...order });
  }
  return blockers;
}
