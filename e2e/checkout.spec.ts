import type { Page } from '@playwright/test';
import { button, setOffline } from './support/controls';
import { allowConsoleError, expect, expectSoundScreen, test } from './support/test';

const NOW = '2031-03-03T09:00:00.000Z';
const OUT_OF_RANGE = '53.48, -2.24';
const MAP_FIELD = 'Find a town or paste coordinates';

const askForBids = (page: Page) => button(page, 'Ask for bids');

async function fillSite(page: Page, address = '12 Sample Street') {
  await page.getByLabel(MAP_FIELD).fill(OUT_OF_RANGE);
  await page.getByLabel('Address', { exact: true }).fill(address);
  await page.getByRole('radio', { name: /6 Mar/ }).click();
}

/** The server gets the next order, and the app never hears back. */
async function loseNextReply(page: Page) {
  allowConsoleError(page, /ERR_FAILED/);
  await page.route(
    '**/api/v1/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('checkout prices the order, keeps its draft and asks again when the price or stock changes', async ({
  market,
  openAs,
}) => {
  await market.setClock(NOW);
  const product = await market.product();
  const client = await market.client();
  const page = await openAs(client, `/checkout?product=${product.id}&quantity=1000`, {
    timezoneId: 'Pacific/Honolulu',
  });
  const main = page.getByRole('main');

  await expect(main).toContainText(
    /1,000 × £0.85\s*£850.00\s*Weight\s*2.2 t\s*Delivery:\s*set by the bid you choose/,
  );
  await expect(main).toContainText('Nothing is charged yet');
  await askForBids(page).click();
  await expect(page.getByText('Check the point on the map, address, delivery date.')).toBeVisible();
  await expect(page.getByText('Choose the site on the map')).toBeInViewport();

  await page.getByLabel('Quantity', { exact: true }).fill('2 000');
  await fillSite(page);
  await page.getByRole('checkbox', { name: 'Narrow access' }).click();
  await page.getByLabel('Job reference').fill('Plot 7');
  await expect(page.getByText('No truckers nearby yet.')).toBeVisible();

  await test.step("only the market's dates are offered, though it is still 2 March on this phone", async () => {
    await button(page, 'Another date').click();
    const days = page.getByRole('dialog').getByRole('button', { name: /\d/ });
    await expect(days).toHaveCount(90);
    await expect(days.first()).toHaveAccessibleName(/Tue,? 4 Mar/);
    await expectSoundScreen(page, 'checkout-calendar');
    await days.first().click();
    await expect(page.getByText(/Bidding will close Mon,? 3 Mar, 12:00/)).toBeVisible();
    await expectSoundScreen(page, 'checkout-date');
  });

  await test.step('the draft outlasts a lost connection and a restart', async () => {
    await setOffline(page, true);
    await askForBids(page).click();
    await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
    await setOffline(page, false);
    await page.reload();
    await expect(page.getByLabel('Job reference')).toHaveValue('Plot 7');
    await expect(main).toContainText(/2,000 × £0.85\s*£1,700.00/);
    await expectSoundScreen(page, 'checkout');
  });

  const dialog = page.getByRole('dialog');
  await market.operator.patch(`/operator/products/${product.id}`, { unit_price_minor: 90 });
  await askForBids(page).click();
  await expect(dialog).toContainText(/Was 2,000 × £0.85\s*£1,700.00\s*Now 2,000 × £0.90\s*£1,800.00/);
  await expectSoundScreen(page, 'checkout-price-changed');

  await market.operator.post(`/operator/products/${product.id}/stock`, { delta: -8500 });
  await button(dialog, 'Order at this price').click();
  await expect(dialog).toContainText('There were 10,000 in stock and there are now 1,500.');
  expect(await client.all('/orders')).toEqual([]);
  await button(dialog, 'Order 1,500').click();

  await expect(page.getByTestId('timeline')).toContainText('Awaiting bids');
  await expect(page.getByText('No truckers nearby yet.')).toBeVisible();
  expect(await client.all('/orders')).toMatchObject([
    {
      quantity: 1500,
      subtotal_minor: 135_000,
      wanted_date: '2031-03-04',
      access_options: ['narrow_access'],
      job_reference: 'Plot 7',
    },
  ]);
});

test('a lost reply, a restart, an edit or a double tap makes one order', async ({ market, openAs }) => {
  await market.setClock(NOW);
  const product = await market.product();
  const client = await market.client();
  const checkout = `/checkout?product=${product.id}&quantity=1000`;
  const page = await openAs(client, checkout);
  const noAnswer = page.getByText('No answer came to your last try.');

  await fillSite(page);
  await loseNextReply(page);
  await askForBids(page).click();
  await expect(noAnswer).toBeVisible();
  await expectSoundScreen(page, 'checkout-unanswered');
  await page.reload();
  await askForBids(page).click();
  await expect(page.getByTestId('timeline')).toBeVisible();
  expect(await client.all('/orders')).toHaveLength(1);

  await page.goto(checkout);
  await page.getByRole('radio', { name: /12 Sample Street/ }).click();
  await page.getByRole('radio', { name: /5 Mar/ }).click();
  await loseNextReply(page);
  await askForBids(page).click();
  await expect(noAnswer).toBeVisible();
  await page.getByLabel('Quantity', { exact: true }).fill('3000');
  await askForBids(page).click();
  await expect(page.getByRole('dialog')).toContainText('is for 1,000 × Sample facing brick');
  expect(await client.all('/orders')).toHaveLength(2);
  await expectSoundScreen(page, 'checkout-earlier-try');

  await page.keyboard.press('Escape');
  await askForBids(page).evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(page.getByTestId('timeline')).toBeVisible();
  expect((await client.all('/orders')).map((order) => order.quantity)).toEqual([3000, 1000, 1000]);
});

test('checkout brings towns and faults into view, and says that a town is only roughly the site', async ({
  market,
  openAs,
}) => {
  const product = await market.product();
  const page = await openAs(await market.client(), `/checkout?product=${product.id}&quantity=1000`, {
    viewport: { width: 320, height: 640 },
  });
  const roughly = page.getByText('That is the town’s centre');

  await page.getByLabel(MAP_FIELD).fill('Bedford');
  await expect(page.getByRole('button', { name: /^Bedford/ }).nth(2)).toBeInViewport({ ratio: 1 });
  await page.getByLabel(MAP_FIELD).press('Enter');
  await expect(roughly).toBeVisible();
  await page.getByLabel(MAP_FIELD).fill('52.14, -0.47');
  await expect(roughly).toBeHidden();

  await askForBids(page).click();
  await expect(page.getByLabel('Address', { exact: true })).toBeFocused();
  await page.keyboard.insertText('12 Sample Street');
  await askForBids(page).click();
  await expect(page.getByRole('radiogroup', { name: 'Delivery date' })).toBeInViewport({ ratio: 1 });
});
