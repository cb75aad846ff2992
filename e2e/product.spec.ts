import type { Page } from '@playwright/test';
import { stockBricks } from './support/bricks';
import { button } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('acceptance check 3: a quantity under the minimum blocks Checkout', async ({ market, openAs }) => {
  const product = await market.product({ min_order: 500, stock: 10_000 });
  const page = await openAs(await market.client(), `/products/${product.id}`);
  const quantity = field(page, 'Quantity');
  await quantity.fill('300');
  await expect(page.getByRole('alert')).toHaveText('Minimum order is 500.');
  await expect(button(page, 'Checkout')).toBeDisabled();
  await expect(page.getByText('No picture yet')).toBeVisible();
  await expectSoundScreen(page, 'product-blocked');

  await button(page, 'Use 500').click();
  await page.getByRole('radio', { name: '1,000' }).click();
  await button(page, '1,000 more').click();
  await expect(quantity).toHaveValue('1,500');
  await expect(page.getByRole('group', { name: 'Subtotal' })).toContainText('£1,275.00');
  await expect(page.getByText('3.3 t')).toBeVisible();
  await expect(page.getByText('25.3 m²')).toBeVisible();

  await quantity.fill('lots');
  await expect(page.getByRole('alert')).toContainText('Use digits only');
  await quantity.fill(' 12 000');
  await expect(page.getByRole('alert')).toHaveText('Only 10,000 in stock.');
  await button(page, 'Use 10,000').click();
  await page.getByRole('link', { name: 'Checkout' }).click();
  await expect(page).toHaveURL(`/checkout?product=${product.id}&quantity=10000`);
});

test('a product shows its pictures, drawing and figures', async ({ market, openAs }) => {
  const { red, dear, ash } = await stockBricks(market);
  const page = await openAs(await market.client(), `/products/${red.id}`);
  for (const figure of ['£0.85', '£850.00', '£50.37', '2.2 kg', '35 MPa', '10,000']) {
    await expect(page.getByText(figure, { exact: true })).toBeVisible();
  }
  await expect(page.getByText('The pressure it bears before crushing')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Drawing to scale: 215 × 102 × 65 mm' })).toBeVisible();
  const [face, end] = [
    await page.getByTestId('drawing-face').boundingBox(),
    await page.getByTestId('drawing-end').boundingBox(),
  ];
  expect(face.width / face.height).toBeCloseTo(215 / 65, 1);
  expect(end.width / face.width).toBeCloseTo(102 / 215, 1);
  await expectSoundScreen(page, 'product');

  await button(page, 'Next picture').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await button(page, 'Next picture').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await button(page, 'Enlarge picture 1').click();
  await button(page, 'Zoom in').click();
  const picture = page.getByRole('dialog').getByRole('img', { name: red.name });
  await expect.poll(() => picture.boundingBox()).toMatchObject({ width: 975 });
  await expectSoundScreen(page, 'product-zoom');

  await test.step('two fingers pinch the picture, and one drags it as far as its edge', async () => {
    await button(page, 'Zoom out').click();
    await expect.poll(() => picture.boundingBox()).toMatchObject({ x: 0, width: 390 });
    const y = (await picture.boundingBox()).y + 100;
    const browser = await page.context().newCDPSession(page);
    const touch = (type, ...xs: number[]) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y, id })) });

    await touch('touchStart', 145, 245);
    await touch('touchMove', 95, 295);
    await touch('touchEnd');
    await expect.poll(() => picture.boundingBox()).toMatchObject({ x: -195, width: 780 });
    await touch('touchStart', 50);
    await touch('touchMove', 350);
    await touch('touchEnd');
    await expect.poll(() => picture.boundingBox()).toMatchObject({ x: 0, width: 780 });
  });

  // Last, since Chromium finishes a swipe's glide even if an arrow is pressed during it.
  await button(page, 'Close').click();
  await button(page, 'Enlarge picture 1').hover();
  await page.mouse.wheel(400, 0);
  await expect(page.getByText('2 of 2')).toBeVisible();

  await page.goto(`/products/${dear.id}`);
  await field(page, 'Quantity').fill('80000');
  await expect(page.getByText('£9,876,542,400.00')).toBeVisible();
  await expectSoundScreen(page, 'product-large');

  await page.goto(`/products/${ash.id}`);
  await expect(page.getByText('Stock under minimum')).toBeVisible();
  await market.operator.patch(`/operator/products/${ash.id}`, { active: false });
  await page.reload();
  await expect(page.getByText('No longer on sale')).toBeVisible();
  await button(page, 'Choose another brick').click();
  await expect(page).toHaveURL('/catalogue');
});

test('the wall calculator shows its working, and agrees with the server', async ({ market, openAs }) => {
  const product = await market.product({ length_mm: 190, height_mm: 90, min_order: 1 });
  const client = await market.client();
  const page = await openAs(client, `/products/${product.id}`);
  const quantity = field(page, 'Quantity');

  await button(page, 'Enter area of wall').click();
  await field(page, 'Wall area').fill('1');
  await button(page, 'One skin · 10 mm joints · 5% waste').click();
  await field(page, 'Waste').fill('10%');
  await expect(quantity).toHaveValue('55');

  await button(page, 'Add wall').click();
  await field(page, 'Wall 2 length').fill('12 m');
  await expect(page.getByText('Not counted until it has both sides.')).toBeVisible();
  await field(page, 'Wall 2 height').fill('1,8');
  await button(page, 'Add opening').click();
  await field(page, 'Opening width').fill('.9');
  await field(page, 'Opening height').fill('200');
  await expect(page.getByText('The openings leave no wall to build.')).toBeVisible();
  await expect(button(page, 'Checkout')).toBeDisabled();
  await field(page, 'Opening height').fill('2');
  await page.getByRole('radio', { name: 'Two skins' }).click();
  await field(page, 'Joint').fill('12');
  const wall = { area_m2: 20.8, skins: 2, joint_mm: 12, waste_percent: 10 };
  expect(await client.post('/quotes', { product_id: product.id, wall })).toMatchObject({ quantity: 2221 });
  await expect(quantity).toHaveValue('2,221');
  await expect(page.getByRole('group', { name: 'Working' })).toContainText(
    '22.6 m²− 1.8 m² of openings20.8 m²× 48.53 per m² × 2 skins',
  );
  await expectSoundScreen(page, 'product-wall');

  await quantity.fill('2500');
  await button(page, 'Use this count').click();
  await expect(quantity).toHaveValue('2,221');

  await page.getByRole('radio', { name: 'Feet' }).click();
  await expect(page.getByText('Use digits only')).toBeVisible();
  await field(page, 'Wall 2 length').fill("12'");
  await expect(quantity).toHaveValue('207');
  await page.reload();
  await expect(quantity).toHaveValue('207');
  await button(page, 'Clear the wall').click();
  await expect(quantity).toHaveValue('1');
});
