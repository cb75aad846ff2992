import { expect, test } from 'vitest';
import { startMarket } from './support/server';

test('the catalogue is sent again after any change to it, and only then', async () => {
  const market = await startMarket();
  const { client, order, product } = await market.orderAt('bid_accepted');
  const path = `/operator/products/${product.id}`;
  let etag = '"none"';
  const ask = (token = client.token) =>
    fetch(`${market.url}/api/v1/catalogue`, {
      headers: { authorization: `Bearer ${token}`, 'if-none-match': etag },
    });

  const changes = [
    [() => {}, [{ stock: product.stock }]],
    [() => market.pay(client, order), [{ stock: product.stock - order.quantity }]],
    [() => market.operator.patch(path, { unit_price_minor: 99 }), [{ unit_price_minor: 99 }]],
    [() => market.operator.patch(path, { active: false }), []],
    [() => market.product({ name: 'Newer' }), [{ name: 'Newer' }]],
  ];
  for (const [change, items] of changes) {
    await change();
    const fresh = await ask();
    const body = await fresh.json();
    expect(body).toMatchObject({ items });
    etag = fresh.headers.get('etag');
    expect(etag).toBe(`W/"${body.version}"`);
    expect((await ask()).status).toBe(304);
  }

  expect((await ask('')).status).toBe(401);
});
