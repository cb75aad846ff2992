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
