import sharp from 'sharp';
import { button, setOffline } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

async function attach(page, from, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, from).click();
  await expect(page.getByRole('progressbar', { name: 'Waiting for the photo' })).toBeVisible();
  await (await chooser).setFiles(file);
}

test('acceptance check 8: after Loaded and Depart with location granted, the truck moves on the client map', async ({
  market,
  openAs,
}) => {
  const { client, trucker, order } = await market.orderAt('confirmed');
  const geolocation = { latitude: 51.48, longitude: 0.05 };
  const phone = await openAs(trucker, `/deliveries/${order.id}`, {
    geolocation,
    permissions: ['geolocation'],
  });
  const site = await openAs(client, `/orders/${order.id}`);
  const truck = site.getByTestId('marker-truck');

  await expect(phone.getByRole('link', { name: 'Navigate to the site' })).toHaveAttribute(
    'href',
    /^(geo|maps):.*51\.5432,-0\.1234/,
  );
  await expect(phone.getByRole('link', { name: 'Call 020 7946 0000' })).toHaveAttribute(
    'href',
    'tel:02079460000',
  );
  await expectSoundScreen(phone, 'delivery-confirmed');
  await button(phone, 'Loaded').dblclick();
  await expect(phone.getByText('Ready to leave')).toBeVisible();
  await button(phone, 'Depart').click();
  await expect(truck).toHaveAttribute('data-lat', '51.48');
  await expect(phone.getByText('Sharing your location')).toBeVisible();
  await expectSoundScreen(phone, 'delivery-in-transit');

  // Relaunched on another screen. The next ping comes in real time, up to 30 s later.
  await phone.goto('/profile');
  await phone.context().setGeolocation({ latitude: 51.5, longitude: -0.02 });
  await expect(truck).toHaveAttribute('data-lat', '51.5', { timeout: 60_000 });
  const { path } = await client.get(`/orders/${order.id}/tracking`);
  expect([...new Set(path.map(({ lat }) => lat))]).toEqual([51.48, 51.5]);
});

test('acceptance check 9: Delivered is blocked until a photo is attached, also with location denied', async ({
  market,
  openAs,
}) => {
  const { client, trucker, order } = await market.orderAt('loading', {
    order: { site_contact: 'Me, +44 7700 900111' },
  });
  const phone = await openAs(trucker, `/deliveries/${order.id}`, { permissions: [] });
  const site = await openAs(client, `/orders/${order.id}`);
  const current = () => client.get(`/orders/${order.id}`);

  await expect(phone.getByRole('link', { name: /^Call/ })).toHaveCount(1);
  await button(phone, 'Cancel job').scrollIntoViewIfNeeded();
  await button(phone, 'Depart').click();
  await expect(phone.getByText("Your location isn't shared")).toBeInViewport();
  await expect(site.getByText('Live location unavailable')).toBeVisible();
  // Tapped at once: a step must wait its turn, and not be dropped.
  await button(phone, 'Arrived').click();

  await button(phone, 'Delivered').click();
  await expect(phone.getByText('Attach a proof photo before you tap Delivered.')).toBeVisible();
  await expectSoundScreen(phone, 'delivery-no-photo');
  expect((await current()).status).toBe('in_transit');

  await attach(phone, 'Choose photo', {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('no picture'),
  });
  await expect(phone.getByText(/^That photo can't be read/)).toBeVisible();
  const large = sharp({ create: { width: 2560, height: 1920, channels: 3, background: 'sienna' } });
  await attach(phone, 'Open camera', {
    name: 'site.jpg',
    mimeType: 'image/jpeg',
    buffer: await large.jpeg().toBuffer(),
  });
  await expect(phone.getByRole('img', { name: 'Your proof photo' })).toBeVisible();

  await setOffline(phone, true);
  await button(phone, 'Delivered').click();
  await expect(phone.getByRole('alert').getByText("You're offline")).toBeVisible();
  await setOffline(phone, false);
  await phone.reload();
  await expect(phone.getByRole('img', { name: 'Your proof photo' })).toBeVisible();
  await expectSoundScreen(phone, 'delivery-photo');
  await button(phone, 'Delivered').click();

  await expect(phone.getByText(/^The job completes when the client confirms/)).toBeVisible();
  await expect(site.getByRole('img', { name: 'Proof of delivery' })).toHaveJSProperty('naturalWidth', 1280);
  expect((await current()).status).toBe('delivered');
  await expectSoundScreen(phone, 'delivery-delivered');
});
