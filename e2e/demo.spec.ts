import { button } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

/** The simulated trucker takes about half a minute to load and leave. */
const TIME_TO_DEPART = 60_000;

test.use({ command: 'demo', deviceScaleFactor: 2 });

// scripts/screenshots.mjs makes the README's pictures from the screens named readme-*.
test('in the demo, one person goes from a garden wall to a truck on the road', async ({ page }) => {
  test.slow();
  await page.goto('/');
  await button(page, 'Client').click();

  await test.step('the wall is cheapest in a block that costs more each', async () => {
    for (const name of ['Heritage Red Facing Brick', 'London Yellow Stock', 'Hollow Concrete Block']) {
      await page.getByRole('checkbox', { name: `Compare ${name}` }).click();
    }
    await page.getByRole('tab', { name: 'Clay' }).click();
    await expect(page.getByRole('link', { name: /Hollow Concrete Block/ })).toBeHidden();
    await expectSoundScreen(page, 'readme-catalogue');

    await page.getByRole('link', { name: /Heritage Red Facing Brick/ }).click();
    await expect(page.getByRole('heading', { name: 'Heritage Red Facing Brick' })).toBeVisible();
    await expectSoundScreen(page, 'readme-product');
    await page.getByLabel('Wall length').fill('12');
    await page.getByLabel('Wall height').fill('1.8');
    await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('1,344');

    await page.getByRole('link', { name: 'Compare 3' }).click();
    const costs = page.getByRole('row', { name: /Cost before delivery/ }).getByRole('cell');
    await expect(costs).toHaveText([/^£[\d,.]+$/, /^£[\d,.]+$/, /Best$/]);
    await expectSoundScreen(page, 'readme-compare');
    await page.getByRole('link', { name: /^Order \d+ of Hollow Concrete Block/ }).click();
  });

  await test.step('four simulated truckers bid', async () => {
    await page.getByRole('radio', { name: /14 Sample Road/ }).click();
    await page.getByRole('radiogroup', { name: 'Delivery date' }).getByRole('radio').last().click();
    await expect(page.getByText('Bidding will close')).toBeVisible();
    await page.getByText('Hollow Concrete Block').last().scrollIntoViewIfNeeded();
    await expectSoundScreen(page, 'readme-checkout');
    await button(page, 'Ask for bids').click();
    await page.mouse.move(0, 0);

    await expect(page.getByTestId('bid')).toHaveText([/Cheapest.*Simulated/, /more/, /more/, /more/]);
    await expect(page.getByTestId('banner')).toBeHidden();
    await expectSoundScreen(page, 'readme-bids');
  });

  await test.step('the cheapest is accepted and paid', async () => {
    await button(page.getByTestId('bid').first(), /^Accept/).click();
    await button(page, 'Accept bid').click();
    await button(page, 'Pay now').click();
    await button(page, /^Pay £/).click();
    await expect(page.getByText('Paid and booked')).toBeVisible();
  });

  await test.step('the truck moves on the map', async () => {
    const truck = page.getByTestId('marker-truck');
    await expect(truck).toBeVisible({ timeout: TIME_TO_DEPART });
    for (let pings = 0; pings < 6; pings += 1) {
      await expect(truck).not.toHaveAttribute('data-lat', (await truck.getAttribute('data-lat')) ?? '');
    }
    await expectSoundScreen(page, 'readme-tracking');
  });
});
