import type { Page } from '@playwright/test';
import { stockBricks } from './support/bricks';
import { button } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

const label = (page: Page, name: string) => page.getByRole('rowheader', { name, exact: true });
const cells = (page: Page, name: string) =>
  page
    .getByRole('row')
    .filter({ has: label(page, name) })
    .getByRole('cell');
const best = (text: string) => new RegExp(`^${text}.*Best$`);

test('a garden wall goes from the catalogue to Checkout with the cheapest brick', async ({
  market,
  openAs,
}) => {
  const { block } = await stockBricks(market);
  const page = await openAs(await market.client(), '/catalogue', { viewport: { width: 320, height: 640 } });
  for (const name of ['Heritage', 'Blue', 'Cavity']) await page.getByRole('checkbox', { name }).click();
  await page.getByRole('link', { name: 'Compare 3' }).click();

  await expect(cells(page, 'Cost per m²')).toHaveText(['£50.37', '£82.96', best('£30.00')]);
  await expect(cells(page, 'Price per brick')).toHaveText([best('£0.85'), '£1.40', '£2.40']);
  await expect(cells(page, 'Weight per m²')).toHaveText([best('130.4 kg'), best('130.4 kg'), '212.5 kg']);
  await expect(cells(page, 'Strength').nth(1)).toHaveAccessibleName('Blue Engineering: 125 MPa, best');
  await expect(page.getByRole('rowheader')).toHaveCount(12);
  await cells(page, 'In stock').last().scrollIntoViewIfNeeded();
  await expect(label(page, 'In stock')).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Cavity Block', exact: true })).toBeInViewport();

  await button(page, /Enter a wall/).click();
  await page.getByLabel('Wall length').fill('12');
  await page.getByLabel('Wall height').fill('1.8');
  await expect(cells(page, 'Bricks needed')).toHaveText(['1,344', '1,344', '284']);
  await expect(cells(page, 'Stock and minimum allow it')).toHaveText([
    'Yes',
    /^NoOnly 1,000 in stock/,
    /Minimum order is 300/,
  ]);
  await expect(cells(page, 'Total weight')).toHaveText([best('2.96 t'), '2.96 t', '5.1 tfor 300']);
  await expect(cells(page, 'Cost before delivery')).toHaveText(['£1,142.40', '£1,881.60', best('£720.00')]);
  await expect(button(page, 'Order 1,344 of Blue Engineering')).toBeDisabled();
  await cells(page, 'Cost before delivery').last().scrollIntoViewIfNeeded();
  await expectSoundScreen(page, 'compare-wall');

  await page.getByRole('link', { name: 'Heritage Red', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Quantity' })).toHaveValue('1,344');
  await page.goBack();
  await page.getByRole('link', { name: 'Order 300 of Cavity Block' }).click();
  await expect(page).toHaveURL(`/checkout?product=${block.id}&quantity=300`);
});

test('columns change, and the address reopens them and says what changed since', async ({
  market,
  openAs,
}) => {
  const { red, blue, block, dear } = await stockBricks(market);
  const page = await openAs(await market.client(), `/compare?ids=${red.id},${block.id},${dear.id}`);
  await expect(cells(page, 'Type')).toHaveText(['Clay', 'Hollow block', 'Other']);
  await expectSoundScreen(page, 'compare');

  await button(page, /^Remove Handmade/).click();
  await button(page, 'Swap Cavity Block').click();
  await page.getByRole('searchbox').fill('blue');
  await expect(page.getByRole('dialog').getByRole('button', { name: /mm/ })).toHaveCount(1);
  await expectSoundScreen(page, 'compare-swap');
  await button(page, /^Blue Engineering/).click();
  await page.getByRole('switch', { name: 'Only the differences' }).click();
  const differences = ['Cost per m²', 'Strength', 'Price per brick', 'In stock'];
  await expect(page.getByRole('rowheader')).toHaveText(differences);

  await market.operator.patch(`/operator/products/${red.id}`, { unit_price_minor: 90 });
  await market.operator.patch(`/operator/products/${blue.id}`, { active: false });
  const colleague = await openAs(await market.client(), page.url());
  await expect(colleague.getByRole('rowheader')).toHaveText(differences);
  await expect(
    colleague.getByText('The price of Heritage Red has changed from £0.85 to £0.90.'),
  ).toBeVisible();
  await expect(colleague.getByText('Blue Engineering is no longer on sale.')).toBeVisible();
  await expect(button(colleague, 'Order 500 of Blue Engineering')).toBeDisabled();
  await expectSoundScreen(colleague, 'compare-changed');
  await button(colleague, 'Got it').click();
  await expect(colleague.getByText('has changed')).toBeHidden();

  await page.goto('/compare?ids=mistyped');
  await button(page, 'Remove it').click();
  await expect(page.getByText('Nothing to compare yet')).toBeVisible();
  await button(page, 'Add a brick').click();
  // The saved catalogue still lists the blue brick, and the rows move up when it goes.
  await expect(page.getByRole('dialog').getByRole('button', { name: /mm/ })).toHaveCount(4);
  await button(page, /^Cavity Block/).click();
  await expect(cells(page, 'Type')).toHaveText(['Hollow block']);
});
