import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { photo, stockBricks } from './support/bricks';
import { button, setOffline } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

async function addPictures(page: Page, ...buffers: Buffer[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add pictures').click(),
  ]);
  await chooser.setFiles(buffers.map((buffer, at) => ({ name: `${at}.png`, mimeType: 'image/png', buffer })));
}

test("acceptance check 2: an operator's new product appears in the catalogue", async ({ market, openAs }) => {
  const page = await openAs(market.operator, '/operator/products');
  await expect(page.getByText('No products yet')).toBeVisible();
  await page.getByRole('link', { name: 'New product' }).click();
  await fill(page, { Length: '21.5', Strength: '0', 'Unit price': '0.855', Stock: 'many' });
  await button(page, 'Save product').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Name is required',
    'Choose a type',
    'Use a whole number',
    'Width is required',
    'Height is required',
    'Strength must be from 0.1 to 1 000 MPa',
    'Weight is required',
    'Use at most 2 decimal places',
    'Minimum order is required',
    'Use digits only, such as 1250',
  ]);
  await expectSoundScreen(page, 'product-form-refused');

  await page.getByRole('radio', { name: 'Clay' }).click();
  await fill(page, {
    Name: 'Sample Red',
    Length: '215',
    Width: '102',
    Height: '65',
    Strength: '27,5',
    Weight: '2.2',
  });
  await fill(page, { 'Unit price': '£0.85', 'Minimum order': '500', Stock: '10 000' });
  await addPictures(page, await photo('black'), await photo('white'), Buffer.from('not a picture'));
  await button(page, 'Move picture 2 up').click();

  await setOffline(page, true);
  await button(page, 'Save product').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await setOffline(page, false);
  await button(page, 'Save product').click();
  await expect(page.getByRole('alert')).toContainText("Picture 3: That file can't be read.");
  await expectSoundScreen(page, 'product-form-pictures');
  await button(page, 'Remove picture 3').click();
  await button(page, 'Save product').click();
  await expect(page.getByRole('link', { name: /Sample Red.*10,000 in stock.*£0.85/ })).toBeVisible();

  const client = await market.client();
  const phone = await openAs(client, '/catalogue');
  await expect(phone.getByRole('link', { name: /Sample Red.*£0.85.*27.5 MPa/ })).toBeVisible();
  const [{ image_urls, min_order }] = await client.all('/products');
  const isWhite = async (url: string) =>
    (
      await sharp(await market.anyone.get(url.replace('/api/v1', '')))
        .raw()
        .toBuffer()
    )[0] > 200;
  expect(await Promise.all(image_urls.map(isWhite))).toEqual([true, false]);
  expect(min_order).toBe(500);
});

test('a product is edited, restocked and deactivated without undoing other changes', async ({
  market,
  openAs,
}) => {
  const { red } = await stockBricks(market);
  const path = `/operator/products/${red.id}`;
  const page = await openAs(market.operator, '/operator/products');
  await expect(page.getByRole('link', { name: /in stock/ })).toHaveCount(5);
  await expectSoundScreen(page, 'operator-products');
  await page.getByRole('searchbox').fill('heritage');
  await expect(page.getByRole('link', { name: /in stock/ })).toHaveCount(1);
  await page.getByRole('link', { name: 'Heritage Red' }).click();
  await fill(page, { 'Unit price': '0.9' });
  await button(page, 'Move picture 1 down').click();

  await market.operator.post(`${path}/stock`, { delta: -600 });
  await market.operator.patch(path, { min_order: 250 });
  await button(page, 'Change stock').click();
  await page.getByRole('radio', { name: 'Remove' }).click();
  await fill(page, { Quantity: '10,000' });
  await button(page, 'Remove from stock').click();
  await expect(page.getByRole('alert')).toContainText('Only 9,400 in stock.');
  await expectSoundScreen(page, 'product-stock');
  await page.getByRole('radio', { name: 'Add', exact: true }).click();
  await button(page, 'Add to stock').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('19,400 in stock').last()).toBeVisible();

  for (const [verb, onSale] of [
    ['Deactivate', 4],
    ['Reactivate', 5],
  ] as const) {
    await button(page, verb).click();
    await page.getByRole('dialog').getByRole('button', { name: verb }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await market.operator.all('/products')).toHaveLength(onSale);
  }
  await expectSoundScreen(page, 'product-edit');
  await button(page, 'Save product').click();
  await expect(page.getByRole('link', { name: /Heritage Red.*£0.90/ })).toBeVisible();
  expect(await market.operator.get(`/products/${red.id}`)).toMatchObject({
    min_order: 250,
    stock: 19_400,
    image_urls: red.image_urls.toReversed(),
  });
});
