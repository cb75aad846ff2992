import { button } from './support/controls';
import { allowConsoleError, expect, expectSoundScreen, test } from './support/test';

const DESK = { viewport: { width: 1280, height: 800 } };

test("the market starts from the device's settings, and a product fixes its currency", async ({
  blankMarket,
  openAs,
}) => {
  const desk = await openAs(blankMarket.operator, '/', {
    ...DESK,
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
  });
  await expect(button(desk, 'Time zone: Europe/Berlin')).toBeVisible();
  await desk.getByLabel('Yard address').fill('Ziegelweg 1');
  await button(desk, 'Save and add products').click();
  await expect(desk.getByText('Choose the currency that prices are in')).toBeVisible();
  await expect(desk.getByText('Choose the yard on the map')).toBeVisible();

  await button(desk, 'Currency: Choose').click();
  await desk.getByRole('searchbox', { name: 'Search' }).fill('euro');
  await desk.getByRole('radio', { name: 'EUR · Euro' }).click();
  await desk.getByLabel('Find a town or paste coordinates').fill('52.5, 13.4');
  await expect(desk.getByText('12.500,00 €')).toBeVisible();
  await expectSoundScreen(desk, 'market');
  await button(desk, 'Save and add products').click();
  await expect(desk).toHaveURL('/operator/products');
  expect(await blankMarket.anyone.get('/market')).toMatchObject({
    ...{ currency: 'EUR', time_zone: 'Europe/Berlin', locale: 'de-DE' },
    yard: { address: 'Ziegelweg 1', lat: 52.5, lng: 13.4 },
  });

  await blankMarket.product();
  await desk.goto('/operator/market');
  await expect(button(desk, 'Currency: EUR · Euro')).toBeDisabled();
  await button(desk, 'Remove the yard').click();
  await desk.getByLabel('Locale').fill('nonsense!');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Use a language and region, such as en-GB.')).toBeVisible();
  await desk.getByLabel('Locale').fill(' en_ie ');
  await button(desk, 'Save').click();
  await expect(desk).toHaveURL('/profile');
  expect(await blankMarket.anyone.get('/market')).toMatchObject({ locale: 'en-IE', yard: null });
});

test('the operator rejects and approves a trucker, and issues a reset code', async ({ market, openAs }) => {
  const name = 'Maximiliana Featherstonehaugh';
  const trucker = await market.trucker({ name, company: 'Sample Haulage', approval: 'pending' });
  const desk = await openAs(market.operator, '/operator/truckers', DESK);
  const cab = await openAs(trucker, '/profile');
  await expect(desk.getByText('AB12 CDE')).toBeVisible();
  await expectSoundScreen(desk, 'truckers');

  await button(desk, `Reject ${name}`).click();
  await button(desk, 'Reject').click();
  await expect(desk.getByText('Reason is required')).toBeVisible();
  await desk.getByLabel('Reason').fill('The plate is not registered.');
  await button(desk, 'Reject').click();
  await expect(desk.getByText('Nobody is waiting')).toBeVisible();
  await expect(cab.getByText('The plate is not registered.')).toBeVisible();

  await desk.getByRole('tab', { name: 'Rejected' }).click();
  await button(desk, `Approve ${name}`).click();
  await expect(desk.getByText('No rejected truckers')).toBeVisible();
  expect((await trucker.get('/me')).trucker.approval).toBe('approved');

  await desk.goto('/operator/password-reset');
  await desk.getByLabel("The account's email").fill('nobody@example.com');
  await button(desk, 'Issue a code').click();
  await expect(desk.getByText('No account has this email.')).toBeVisible();
  await desk.getByLabel("The account's email").fill(` ${trucker.email.toUpperCase()} `);
  await button(desk, 'Issue a code').click();
  const code = await desk.getByTestId('reset-code').textContent();
  await expectSoundScreen(desk, 'reset-code');
  const reset = { email: trucker.email, code, password: 'a new password' };
  expect(await market.anyone.post('/auth/reset-password', reset)).toHaveProperty('access_token');
});

test('the operator finds an order, refunds once despite a lost reply, and cancels it', async ({
  market,
  openAs,
}) => {
  const { client, trucker, product, order } = await market.orderAt('confirmed');
  const { order: other } = await market.orderAt('awaiting_bids', { trucker, product });
  const desk = await openAs(market.operator, '/operator/orders', DESK);
  const phone = await openAs(client, `/orders/${order.id}`);
  const row = ({ reference }) => desk.getByRole('link', { name: reference });
  allowConsoleError(desk, /ERR_FAILED/);
  await expect(row(other)).toBeVisible();
  await expectSoundScreen(desk, 'operator-orders');

  await desk.getByRole('tab', { name: 'Awaiting bids' }).click();
  await expect(row(other)).toBeVisible();
  await expect(row(order)).toBeHidden();
  await desk.getByRole('searchbox').fill(order.reference.toLowerCase());
  await expect(desk.getByText('No orders match')).toBeVisible();
  await desk.getByRole('tab', { name: 'All' }).click();
  await row(order).click();

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await desk.route('**/refunds', loseReply, { times: 1 });
  const refund = async () => {
    await button(desk, 'Refund').click();
    await desk.getByLabel('Amount').fill('19,99');
    await desk.getByLabel('Reason').fill('Goodwill');
    await button(desk, 'Send refund').click();
  };
  await refund();
  await expect(desk.getByText("Can't reach BrickBid")).toBeVisible();
  await desk.reload();
  await refund();
  await expect(desk.getByRole('dialog')).toBeHidden();
  expect((await client.get(`/orders/${order.id}`)).refunded_minor).toBe(1999);
  await expectSoundScreen(desk, 'operator-order');

  await button(desk, 'Force cancel').click();
  await expect(desk.getByRole('dialog')).toContainText('£1,180.01');
  await desk.getByLabel('Reason').fill('The yard is flooded.');
  await expectSoundScreen(desk, 'force-cancel');
  await button(desk, 'Cancel order').click();
  await expect(button(desk, 'Force cancel')).toBeHidden();
  await expect(phone.getByText('The yard is flooded.').first()).toBeVisible();
  expect(await client.get(`/orders/${order.id}`)).toMatchObject({
    status: 'cancelled',
    refunded_minor: 120_000,
  });
});
