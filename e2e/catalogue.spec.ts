import type { Page } from '@playwright/test';
import { stockBricks } from './support/bricks';
import { button } from './support/controls';
import { allowConsoleError, expect, expectSoundScreen, test } from './support/test';

const rows = (page: Page) => page.getByRole('link', { name: /per m²/ });
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name: `Compare ${name}` });
const expectRows = (page: Page, ...names: string[]) =>
  expect(rows(page)).toHaveText(names.map((name) => new RegExp(`^${name}`)));

test('acceptance check 1: a new client finds the catalogue empty', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.getByLabel('Email').fill('builder@example.com');
  await page.getByLabel('Password', { exact: true }).fill('sample password');
  await button(page, 'Create account').click();
  await page.getByRole('radio', { name: 'Client' }).click();
  await button(page, 'Continue').click();
  await page.getByLabel('Name').fill('Sample Builder');
  await page.getByLabel('Phone').fill('07700 900123');
  await button(page, 'Finish').click();

  await expect(page.getByText('No bricks available yet.')).toBeVisible();
  await expectSoundScreen(page, 'catalogue-empty');
});

test('rows are searched, filtered and sorted, and their ticks last', async ({ market, openAs }) => {
  await stockBricks(market);
  const page = await openAs(await market.client(), '/catalogue');
  const search = page.getByRole('searchbox');
  await expectRows(page, 'Grey', 'Heritage', 'Blue', 'Cavity', 'Handmade');
  await expect(rows(page).nth(1)).toHaveText(/215 × 102 × 65 mm£0.8535 MPa£50.37 per m²$/);
  await expect(rows(page).first()).toContainText('Stock under minimum');

  const picture = button(page, 'Enlarge picture of Heritage Red');
  await expect(picture.locator('img')).toHaveJSProperty('naturalWidth', 120);
  await picture.click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Heritage Red' })).toBeVisible();
  await button(page, 'Close').click();

  await page.getByRole('radio', { name: 'Strength' }).click();
  await expectRows(page, 'Blue', 'Heritage', 'Handmade', 'Grey', 'Cavity');
  await page.getByRole('radio', { name: 'Cost per m²' }).click();
  await expectRows(page, 'Cavity', 'Grey', 'Heritage', 'Blue', 'Handmade');

  await tick(page, 'Heritage').click();
  for (const [typed, ...found] of [
    ['enginering', 'Blue'],
    ['215x65', 'Heritage', 'Blue'],
    [' HERTIAGE bricks ', 'Heritage'],
    ['hollow blocks', 'Cavity'],
    ['flyash', 'Grey'],
  ]) {
    await search.fill(typed);
    await expectRows(page, ...found);
  }
  await tick(page, 'Grey').click();
  await page.getByRole('tab', { name: 'Clay' }).click();
  await expect(page.getByText('No bricks match')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveCount(5);

  await button(page, 'Price range').click();
  await page.getByLabel('Lowest price').fill('£1,40');
  await page.getByLabel('Highest price').fill('1');
  await button(page, 'Apply').click();
  await expect(page.getByRole('alert')).toHaveText('The highest price is under the lowest');
  await page.getByLabel('Highest price').fill('2.4');
  await button(page, 'Apply').click();
  await expectRows(page, 'Cavity', 'Blue');
  await tick(page, 'Blue').click();
  await expectSoundScreen(page, 'catalogue-filtered');

  await tick(page, 'Cavity').click();
  await expect(page.getByRole('dialog', { name: 'Compare up to 3 bricks' })).toBeVisible();
  await button(page, 'Replace Grey Modular').click();
  await page.getByRole('link', { name: 'Compare 3' }).click();
  await button(page, 'Back').click();
  await expectRows(page, 'Cavity', 'Blue');
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expect(tick(page, 'Grey')).not.toBeChecked();
  await expectSoundScreen(page, 'catalogue');
});

test('the focus stays with its product when a fresh catalogue moves the row', async ({ market, openAs }) => {
  await market.product({ name: 'Dear', unit_price_minor: 200 });
  const page = await openAs(await market.client(), '/catalogue');
  await expectRows(page, 'Dear');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await market.product({ name: 'Cheap', unit_price_minor: 50 });

  let letThrough = () => {};
  const slowLink = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/api/v1/catalogue', (route) => slowLink.then(() => route.continue()));
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await tick(page, 'Dear').focus();
  letThrough();
  await expectRows(page, 'Cheap', 'Dear');
  await expect(tick(page, 'Dear')).toBeFocused();
});

test('5,000 products show early, download once, and all open offline', async ({ market, openAs }) => {
  const description = 'A long sample description. '.repeat(37);
  for (let batch = 0; batch < 5000; batch += 50) {
    const numbers = Array.from({ length: 50 }, (_, at) => batch + at + 1);
    await Promise.all(
      numbers.map((n) => market.product({ name: `Sample ${n}`, unit_price_minor: n, description })),
    );
  }
  const page = await openAs(await market.client(), '/profile');
  allowConsoleError(page, /ERR_FAILED/);
  let letThrough = () => {};
  const slowLink = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/api/v1/catalogue', (route) => slowLink.then(() => route.continue()));
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await expect(page.getByText('Still loading the rest')).toBeVisible();
  await expect(rows(page).first()).toContainText('Sample 1');
  await page.getByRole('searchbox').fill('sampel 5000');
  await expect(rows(page)).toHaveCount(0);
  await expect(page.getByText('No bricks match')).toBeHidden();
  letThrough();
  await expectRows(page, 'Sample 5000');

  const unchanged = page.waitForResponse(
    (reply) => reply.url().endsWith('/v1/catalogue') && reply.status() === 304,
  );
  await page.reload();
  await unchanged;
  await expect(page.getByText('5,000 products')).toBeVisible();
  expect(await rows(page).count(), 'only the rows near the window are drawn').toBeLessThan(60);

  // Other results reuse the rows, and must start from the top.
  await rows(page).nth(9).scrollIntoViewIfNeeded();
  await expect(rows(page).first()).not.toBeInViewport();
  await page.getByRole('searchbox').fill('sample 49');
  await expect(rows(page).first()).toContainText('Sample 49');
  await expect(rows(page).first()).toBeInViewport();

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('searchbox').fill('4999');
  await expectRows(page, 'Sample 4999');
  await tick(page, 'Sample 4999').click();
  await rows(page).click();
  await page.getByLabel('Wall length').fill('12');
  await page.getByLabel('Wall height').fill('1.8');
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('1,344');
  await page.getByRole('link', { name: 'Compare 1' }).click();
  await expect(page.getByRole('row', { name: 'Cost before delivery' })).toContainText('£67,186.56');
});
