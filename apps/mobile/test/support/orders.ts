import { addDays } from '@brickbid/domain/time';

export const addProduct = (server, changes = {}) =>
  server.operator.post('/operator/products', {
    name: 'Red facing brick',
    type: 'clay',
    length_mm: 215,
    width_mm: 102,
    height_mm: 65,
    strength_mpa: 30,
    weight_kg: 2.2,
    unit_price_minor: 50,
    min_order: 500,
    stock: 100_000,
    ...changes,
  });

let ordersPlaced = 0;

/** Each order gets a day of its own, so that a trucker's slots never clash. */
export async function placeOrder(server, client, product, changes = {}) {
  const { now } = await server.anyone.get('/market');
  return client.post('/orders', {
    product_id: product.id,
    quantity: 1000,
    unit_price_minor: product.unit_price_minor,
    site_address: '12 Kiln Lane',
    site_lat: 51.55,
    site_lng: -0.1,
    site_contact: 'Site office, 07700 900003',
    wanted_date: addDays(now.slice(0, 10), 3 + ordersPlaced++),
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
