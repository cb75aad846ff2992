import { expect, test } from 'vitest';
import { refusal, statusesOf } from './support/expectations';
import { startMarket } from './support/server';

test('a market starts in USD, UTC and en-US, takes settings as people type them, and says how to write amounts', async () => {
  const market = await startMarket();
  expect(await market.anyone.get('/market')).toMatchObject({
    currency: 'USD',
    time_zone: 'UTC',
    locale: 'en-US',
    yard: null,
    configured: false,
  });
  expect(
    await market.configure({ currency: ' eur', time_zone: 'america/new york', locale: 'de_de' }),
  ).toMatchObject({
    ...{ currency: 'EUR', time_zone: 'America/New_York', locale: 'de-DE', configured: true },
    ...{ currency_digits: 2, currency_suffix: '\u00a0€', decimal_mark: ',', group_mark: '.' },
  });
  for (const field of ['currency', 'time_zone', 'locale']) {
    expect(await refusal(market.operator.send('PATCH', '/operator/market', { [field]: 'no such!' }))).toBe(
      `422 unknown_${field}`,
    );
  }
});

test('the currency is fixed once a product exists', async () => {
  const market = await startMarket();
  await market.configure({ currency: 'KWD' });
  expect((await market.product()).currency).toBe('KWD');
  await expect(market.product({ currency: 'USD' })).rejects.toThrow('wrong_currency');
  await expect(market.configure({ currency: 'USD' })).rejects.toThrow('currency_locked');
  expect(await market.configure({ currency: 'KWD' })).toMatchObject({
    currency_digits: 3,
    currency_locked: true,
  });
});

test('products are filtered and paged, cheapest first, without the inactive', async () => {
  const market = await startMarket();
  for (const unit_price_minor of [300, 100, 200, 200, 200, 400]) await market.product({ unit_price_minor });
  await market.product({ unit_price_minor: 250, type: 'concrete' });
  await market.product({ unit_price_minor: 250, active: false });
  const filtered = '/products?type=clay&min_price_minor=200&max_price_minor=300&limit=2';

  const first = await market.operator.get(filtered);
  const second = await market.operator.get(`${filtered}&cursor=${first.next_cursor}`);
  expect([...first.items, ...second.items].map((product) => product.unit_price_minor)).toEqual([
    200, 200, 200, 300,
  ]);
  expect(await market.operator.all('/products?type=&max_price_minor=')).toHaveLength(7);
  expect(second.next_cursor).toBeNull();
  expect(await market.operator.all('/operator/products?q=FACING')).toHaveLength(8);
  expect(await refusal(market.operator.send('GET', '/products?cursor=nonsense'))).toBe('422 bad_cursor');
});

test('stock changes only by a difference, and never below zero', async () => {
  const market = await startMarket();
  const path = `/operator/products/${(await market.product({ stock: 1000 })).id}`;
  const replies = await Promise.all(
    [1, 2, 3].map(() => market.operator.send('POST', `${path}/stock`, { delta: -400 })),
  );
  expect(statusesOf(replies)).toEqual([200, 200, 409]);
  expect((await market.operator.send('PATCH', path, { stock: 5 })).body.fields.stock).toContain(
    'by a difference',
  );
  expect(await market.operator.patch(path, { name: 'Renamed' })).toMatchObject({ stock: 200, active: true });
});
