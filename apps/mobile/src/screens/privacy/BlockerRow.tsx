import type { Blocker } from '@brickbid/domain/contract';
import { STATUS_LABELS, type OrderStatus } from '@brickbid/domain/lifecycle';
import type { Role } from '@brickbid/domain/vocabulary';
import { ListRow } from '@/components/list/ListRow';
import { useMe } from '@/services/me';

const COMPLETES_ITSELF = 'It completes by itself 48 h after delivery.';

const ORDER_ADVICE: Record<Role, Partial<Record<OrderStatus, string>> & { otherwise: string }> = {
  client: {
    awaiting_bids: 'Cancel it for free, or let it expire.',
    bid_accepted: 'Cancel it for free, or pay and take the delivery.',
    in_transit: 'Take the delivery, then confirm receipt.',
    delivered: `Confirm receipt. ${COMPLETES_ITSELF}`,
    otherwise: 'Take the delivery, or cancel it.',
  },
  trucker: {
    in_transit: 'Finish the delivery.',
    delivered: `Waiting for the client to confirm. ${COMPLETES_ITSELF}`,
    otherwise: 'Deliver it, or cancel the job.',
  },
  operator: {
    delivered: COMPLETES_ITSELF,
    otherwise: 'Wait for it to close, or cancel it.',
  },
};

function describe({ kind, reference, status }: Blocker, reader: Role) {
  switch (kind) {
    case 'active_order': {
      const advice = ORDER_ADVICE[reader];
      const subtitle = status ? `${STATUS_LABELS[status]}. ${advice[status] ?? advice.otherwise}` : undefined;
      return { icon: 'cube-outline', title: `Order ${reference}`, subtitle } as const;
    }
    case 'open_dispute': {
      const subtitle = reader === 'operator' ? 'Answer the report.' : 'Wait for the operator to answer it.';
      return { icon: 'flag-outline', title: `Problem reported on ${reference}`, subtitle } as const;
    }
    case 'pending_refund': {
      const subtitle = 'Nothing to do: it is sent again until it goes through.';
      return { icon: 'card-outline', title: `Refund pending on ${reference}`, subtitle } as const;
    }
    case 'last_operator': {
      const subtitle = 'The market needs one. Add another on the server with "brickbid operator add".';
      return { icon: 'people-outline', title: 'The only operator', subtitle } as const;
    }
  }
}

function linkTo({ kind, order_id }: Blocker, reader: Role): string | undefined {
  if (!order_id) return undefined;
  if (reader === 'operator') return `/operator/orders/${order_id}`;
  if (reader === 'client') return `/orders/${order_id}`;
  // A job that a trucker reported may since have gone to someone else, and then only its bid is theirs to see.
  return `/${kind === 'active_order' ? 'deliveries' : 'jobs'}/${order_id}`;
}

export const blockerKey = ({ kind, order_id }: Blocker) => `${kind} ${order_id}`;

/** What holds a deletion up, what its reader can do about it, and a link to the order. */
export function BlockerRow({ blocker }: { blocker: Blocker }) {
  const { role } = useMe();
  return role && <ListRow {...describe(blocker, role)} href={linkTo(blocker, role)} />;
}
