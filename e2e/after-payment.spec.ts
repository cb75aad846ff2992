import { readFileSync } from 'node:fs';
import { button } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

const PHOTO = readFileSync(new URL('../apps/mobile/assets/logo.png', import.meta.url));

test('the client follows the truck, sees the proof and confirms receipt', async ({ market, openAs }) => {
  const { client, trucker, order } = await market.orderAt('in_transit');
  const ping = async (lat, lng) =>
    trucker.post(`/orders/${order.id}/pings`, {
      pings: [{ lat, lng, heading: 290, at: await market.now() }],
    });
  const phone = await openAs(client, `/orders/${order.id}`);
  await expect(phone.getByText('Live location unavailable')).toBeVisible();

  await ping(51.48, 0.05);
  await expect(phone.getByTestId('marker-truck')).toHaveAttribute('data-lat', '51.48');
  await ping(51.52, -0.02);
  await expect(phone.getByTestId('marker-truck')).toHaveAttribute('data-lat', '51.52');
  await expect(phone.getByText(/^ETA \d\d:\d\d$/)).toBeVisible();
  await expect(phone.getByText('A straight-line estimate')).toBeVisible();
  await expect(phone.getByText('Position updated under a minute ago')).toBeVisible();
  await expectSoundScreen(phone, 'tracking');

  await market.step(trucker, order, 'arrived');
  await expect(phone.getByText('At your site since')).toBeVisible();

  await market.deliver(trucker, order, PHOTO);
  await expect(phone.getByRole('img', { name: 'Proof of delivery' })).not.toHaveJSProperty('naturalWidth', 0);
  await expect(phone.getByTestId('marker-truck')).toBeHidden();
  // The screen says so itself, so no banner covers it and nothing is left unread.
  await expect
    .poll(async () => (await client.all('/notifications'))[0])
    .toMatchObject({ kind: 'order_delivered', read: true });
  await expect(phone.getByText('the order completes 48 h after delivery')).toBeVisible();
  await expectSoundScreen(phone, 'proof');
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('base64');

  await button(phone, 'Confirm receipt').click();
  await expect(button(phone, 'Confirm receipt')).toBeHidden();
  expect((await client.get(`/orders/${order.id}`)).status).toBe('completed');
  await expect(button(phone, 'Send review')).toBeVisible();
});

test('acceptance check 10: four stars count once, and a second review is refused', async ({
  market,
  openAs,
}) => {
  const { client, trucker, order } = await market.orderAt('delivered');
  const ratingCount = async () => (await trucker.get('/me')).trucker.rating_count;
  const cab = await openAs(trucker, '/profile/ratings');
  const phone = await openAs(client, `/orders/${order.id}`);
  await expect(cab.getByText('No reviews to show')).toBeVisible();
  expect(await ratingCount()).toBe(0);

  // With a silent socket, this window still shows the form after the first review.
  const tablet = await phone.context().newPage();
  await tablet.routeWebSocket(/socket/, () => {});
  await tablet.goto(`/orders/${order.id}`);
  await tablet.getByRole('radio', { name: '1 star' }).click();

  await expect(phone.getByText('also confirms receipt and completes the order')).toBeVisible();
  await phone.getByLabel('Review (optional)').fill('x'.repeat(501));
  await button(phone, 'Send review').click();
  await expect(phone.getByText('Choose 1 to 5 stars')).toBeVisible();
  await expect(phone.getByText('Review can have up to 500 characters')).toBeVisible();
  await phone.getByRole('radio', { name: '4 stars' }).click();
  await phone.getByLabel('Review (optional)').fill('On time, and careful with the pallets.');
  await expectSoundScreen(phone, 'rate');
  await button(phone, 'Send review').click();
  await expect(phone.getByRole('heading', { name: 'Your review' })).toBeVisible();

  await button(tablet, 'Send review').click();
  await expect(tablet.getByText('You have already reviewed this order.')).toBeVisible();
  expect(await ratingCount()).toBe(1);
  expect((await client.get(`/orders/${order.id}`)).status).toBe('completed');

  await expect(cab.getByRole('img', { name: 'Rated 4.0 out of 5, 1 rating' })).toBeVisible();
  await expectSoundScreen(cab, 'ratings');
  await phone.goto(`/truckers/${trucker.id}`);
  await expect(phone.getByText('On time, and careful with the pallets.')).toBeVisible();
  await expectSoundScreen(phone, 'trucker');
});

test('a reported problem is answered, with a refund', async ({ market, openAs }) => {
  const { client, order } = await market.orderAt('delivered');
  const phone = await openAs(client, `/orders/${order.id}`);
  const desk = await openAs(market.operator, '/operator/orders');

  await button(phone, 'Report a problem').click();
  await phone.getByLabel('Description').fill('About forty bricks arrived cracked.');
  await expectSoundScreen(phone, 'report');
  await button(phone, 'Send report').click();
  await expect(phone.getByText('You will be notified when the operator answers.')).toBeVisible();

  await desk.getByRole('link', { name: 'Problems (1)' }).click();
  await expect(desk.getByText('About forty bricks arrived cracked.')).toBeVisible();
  await expectSoundScreen(desk, 'problems');
  await button(desk, 'Answer and close').click();
  await desk.getByLabel('Note', { exact: true }).fill('Sorry. We have refunded the cracked ones.');
  await desk.getByLabel('Refund to the client').fill('5,000');
  await button(desk, 'Close report').click();
  await expect(desk.getByText('At most £1,200.00 can be refunded')).toBeVisible();
  await desk.getByLabel('Refund to the client').fill('34');
  await button(desk, 'Close report').click();
  await expect(desk.getByText('No open problems')).toBeVisible();

  await expect(phone.getByText('Sorry. We have refunded the cracked ones.')).toBeVisible();
  await expect(phone.getByText('£34.00 refunded to the client')).toBeVisible();
  await desk.getByRole('tab', { name: 'Closed' }).click();
  await desk.getByRole('link', { name: `Order ${order.reference}`, exact: true }).click();
  await expect(desk.getByRole('img', { name: 'Proof of delivery' })).toBeVisible();
  await expectSoundScreen(desk, 'operator-order-delivered');
});

test("a trucker's report reaches the operator, and its answer the trucker alone", async ({
  market,
  openAs,
}) => {
  const { client, trucker, order } = await market.orderAt('confirmed');
  const cab = await openAs(trucker, `/deliveries/${order.id}`);
  await button(cab, 'Report a problem').click();
  await cab.getByLabel('Description').fill('The yard gate is locked.');
  await button(cab, 'Send report').click();
  await expect(cab.getByText('You will be notified when the operator answers.')).toBeVisible();

  const desk = await openAs(market.operator, '/operator/problems');
  await expect(desk.getByText('Reported by the trucker')).toBeVisible();
  await button(desk, 'Answer and close').click();
  await desk.getByLabel('Note', { exact: true }).fill('Someone is on the way with the key.');
  await button(desk, 'Close report').click();
  await expect(cab.getByText('Someone is on the way with the key.')).toBeVisible();
  await expectSoundScreen(cab, 'delivery-report');
  expect((await client.get(`/orders/${order.id}`)).disputes).toEqual([]);
});
