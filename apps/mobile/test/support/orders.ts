import { addDays } from '@brickbid/domain/time';

export const addProduct = ({ market }, changes = {}) =>
  market.product({
    name: 'Red facing brick',
    strength_mpa: 30,
    unit_price_minor: 50,
    stock: 100_000,
    ...changes,
  });

let ordersPlaced = 0;

/** Each order gets a day of its own, so that a trucker's slots never clash. */
export async function placeOrder({ market }, client, product, changes = {}) {
  return market.order(client, product, {
    ...{ site_address: '12 Kiln Lane', site_lat: 51.55, site_lng: -0.1 },
    site_contact: 'Site office, 07700 900003',
    wanted_date: addDays((await market.now()).slice(0, 10), 3 + ordersPlaced++),
    ...changes,
  });
}

export const placeBid = (trucker, order, fee_minor = 35_000) =>
  trucker.put(`/orders/${order.id}/bid`, {
    fee_minor,
    slot_start: `${order.wanted_date}T08:00:00Z`,
    slot_end: `${order.wanted_date}T12:00:00Z`,
  });

export const acceptBid = (client, { id, order_id, fee_minor, slot_start, slot_end }) =>
  client.post(`/orders/${order_id}/accept`, { bid_id: id, fee_minor, slot_start, slot_end });

export const pay = (client, order) => client.post(`/orders/${order.id}/payments`, { method: 'test_success' });
