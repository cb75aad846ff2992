import { readMessage } from '../chat/messages';
import { worded } from '../notifications/wording';
import { trackOrder } from '../orders/delivery/tracking';
import { readOrder } from '../orders/parties';
import type { Platform } from '../platform/platform';
import type { Signal } from '../platform/signals';
import type { Sockets } from './sockets';

/** An open screen is all but sure to show one of a person's latest orders. */
const RECENT_ORDERS = 100;

async function refreshBidLists(
  { db }: Platform,
  sockets: Sockets,
  truckerId: string,
  which: 'open' | 'recent',
) {
  const own = db
    .selectFrom('bids')
    .innerJoin('orders', 'orders.id', 'bids.order_id')
    .select(['bids.id', 'order_id', 'client_id'])
    .where('bids.trucker_id', '=', truckerId);
  const shown =
    which === 'recent'
      ? own.orderBy('bids.id', 'desc').limit(RECENT_ORDERS)
      : own.where('bids.status', '=', 'active');
  for (const { id, order_id, client_id } of await shown.execute()) {
    sockets.send(client_id, { type: 'bid_new', data: { order_id, bid_id: id } });
  }
}

async function refreshOrders({ db }: Platform, sockets: Sockets, userId: string) {
  for (const column of ['client_id', 'trucker_id'] as const) {
    const orders = await db
      .selectFrom('orders')
      .select(['id', 'status', 'client_id', 'trucker_id'])
      .where(column, '=', userId)
      .orderBy('id', 'desc')
      .limit(RECENT_ORDERS)
      .execute();
    for (const { id, status, client_id, trucker_id } of orders) {
      const otherParty = column === 'client_id' ? trucker_id : client_id;
      if (otherParty) sockets.send(otherParty, { type: 'status_changed', data: { order_id: id, status } });
    }
  }
}

/** Turns a signal into events for the sockets of this process, reading only what one of them will get. */
export async function relay(platform: Platform, sockets: Sockets, signal: Signal): Promise<void> {
  if ('to' in signal ? !sockets.has(signal.to) : sockets.isEmpty) return;

  switch (signal.type) {
    case 'status_changed':
      return sockets.send(signal.to, {
        type: signal.type,
        data: { order_id: signal.order_id, status: signal.status },
      });
    case 'bid_new':
      return sockets.send(signal.to, {
        type: signal.type,
        data: { order_id: signal.order_id, bid_id: signal.bid_id },
      });
    case 'notification': {
      const { market } = await platform.scope();
      return sockets.send(signal.to, { type: signal.type, data: worded(signal.notification, market) });
    }
    case 'message': {
      const message = await readMessage(platform.db, signal.message_id);
      if (!message) return;
      const { id, order_id, trucker_id, sender_id, body, at } = message;
      return sockets.send(signal.to, {
        type: signal.type,
        data: { id, order_id, trucker_id, sender_id, body, at },
      });
    }
    case 'location': {
      const { order_id } = signal;
      const { latest, eta } = await trackOrder(
        await platform.scope(),
        await readOrder(platform.db, order_id),
        1,
      );
      if (latest && eta) sockets.send(signal.to, { type: signal.type, data: { ...latest, order_id, eta } });
      return;
    }
    case 'offers_changed':
      return refreshBidLists(platform, sockets, signal.trucker_id, 'open');
    case 'person_changed':
      await refreshBidLists(platform, sockets, signal.user_id, 'recent');
      return refreshOrders(platform, sockets, signal.user_id);
    case 'signed_out':
      return sockets.closeSession(signal.to, signal.session_id);
    case 'signals_lost':
      return sockets.closeAll();
    case 'catalogue_changed':
    case 'market_changed':
      return;
  }
}
