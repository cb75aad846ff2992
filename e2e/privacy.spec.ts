import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { askForDeletion } from '../apps/server/test/support/privacy';
import { button, setOffline } from './support/controls';
import { expect, expectSoundScreen, test } from './support/test';

const DAY = 86_400_000;

const stored = (page: Page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

async function requestDeletion(page: Page, password: string) {
  await page.getByLabel('Your password', { exact: true }).fill(password);
  await button(page, 'Send request').click();
}

test('a client downloads their data, asks, finishes their order and is erased', async ({
  market,
  openAs,
}, testInfo) => {
  const client = await market.client({ name: 'Morgan Sample', company: '<b>Sample & Sons</b>' });
  const { trucker, order } = await market.orderAt('delivered', { client, bid: { note: 'Crane on board' } });
  const truckersPhone = await openAs(trucker, `/deliveries/${order.id}`);
  await expect(truckersPhone.getByText('Morgan Sample').first()).toBeVisible();
  const desk = await openAs(market.operator, '/operator/deletions');
  await expect(desk.getByText('No deletion requests')).toBeVisible();
  await expectSoundScreen(desk, 'deletions-empty');

  const phone = await openAs(client, '/profile');
  await phone.getByRole('link', { name: 'Request data deletion' }).click();
  await expect(phone.getByTestId('count-photos')).toContainText('1');
  await expectSoundScreen(phone, 'deletion-before');

  await test.step('the download opens by itself, with its photo, and text as text', async () => {
    const [download] = await Promise.all([
      phone.waitForEvent('download'),
      button(phone, /^Readable page/).click(),
    ]);
    const file = testInfo.outputPath(download.suggestedFilename());
    await download.saveAs(file);
    const reader = await phone.context().browser()!.newPage();
    await reader.goto(pathToFileURL(file).href);
    await expect(reader.getByText('<b>Sample & Sons</b>')).toBeVisible();
    await expect(reader.getByRole('img')).toHaveJSProperty('naturalWidth', 1);
    await expectSoundScreen(reader, 'export-page');
    await reader.close();

    const [json] = await Promise.all([phone.waitForEvent('download'), button(phone, /^JSON file/).click()]);
    expect(JSON.parse(await readFile(await json.path(), 'utf8')).orders).toMatchObject([
      { site_address: '12 Sample Street' },
    ]);
  });

  await test.step('the request hides them on an open screen', async () => {
    await button(phone, 'Request deletion').click();
    await requestDeletion(phone, 'a wrong guess');
    await expect(phone.getByText('That is not your password.')).toBeVisible();
    await expectSoundScreen(phone, 'deletion-password');
    await requestDeletion(phone, client.password);
    await expect(phone.getByText('Due by')).toBeInViewport();
    await expectSoundScreen(phone, 'deletion-status');
    await expect(truckersPhone.getByText('Hidden user').first()).toBeVisible();
    await expect(truckersPhone.getByText('Morgan Sample')).toHaveCount(0);
    await expect(desk.getByText('Blocked', { exact: true })).toBeVisible();
  });

  await test.step('the blocker leads to its order', async () => {
    await phone.getByRole('link', { name: `Order ${order.reference}` }).click();
    await expect(phone).toHaveURL(`/orders/${order.id}`);
    await expect.poll(() => stored(phone)).toContain('12 Sample Street');
    await market.step(client, order, 'received');
    await expect(desk.getByText('Ready', { exact: true })).toBeVisible({ timeout: 20_000 });
  });

  await button(desk, /^Client /).click();
  await expect(desk.getByText('Site details on orders')).toBeVisible();
  await expectSoundScreen(desk, 'deletions-preview');
  await button(desk, 'Erase for good').click();
  await button(desk, 'Done').click();
  await desk.getByRole('tab', { name: 'Completed' }).click();
  await expect(desk.getByText('On time')).toBeVisible();
  await expectSoundScreen(desk, 'deletions-completed');

  const traces = /Morgan|Sample Street|Sample & Sons/;
  await expect(phone).toHaveURL('/welcome');
  await expect.poll(() => stored(phone)).not.toMatch(traces);
  await expect.poll(() => stored(phone)).not.toContain(client.id);
  await expect(truckersPhone.getByText('Deleted user').first()).toBeVisible();
  await expect.poll(() => stored(truckersPhone)).not.toMatch(traces);
  await truckersPhone.goto('/bids');
  await expect(truckersPhone.getByText(`Job ${order.reference}`)).toBeVisible();
});

test('a phone that was offline at the erasure wipes itself at its next contact', async ({
  market,
  openAs,
}) => {
  const trucker = await market.trucker({ approval: 'rejected', plate: 'ZZ99 ZZZ' });
  const phone = await openAs(trucker, '/profile/deletion');
  await button(phone, 'Request deletion').click();
  await requestDeletion(phone, trucker.password);
  await expect(phone.getByText('Due by')).toBeVisible();
  await expect.poll(() => stored(phone)).toContain('ZZ99 ZZZ');

  await setOffline(phone, true);
  await market.operator.post(`/operator/deletions/${trucker.id}/complete`);
  await setOffline(phone, false);
  await expect(phone).toHaveURL('/welcome');
  await expect.poll(() => stored(phone)).not.toContain('ZZ99 ZZZ');
});

test('at its next contact a phone drops what it saved of someone erased, and keeps its active order', async ({
  market,
  openAs,
}) => {
  const trucker = await market.trucker({ name: 'Morgan Sample' });
  const { client, product, order: past } = await market.orderAt('completed', { trucker });
  const { order: active } = await market.orderAt('confirmed', { client, product });
  const phone = await openAs(client, `/orders/${active.id}`);
  await expect.poll(() => stored(phone)).toContain('Sample Trucker');
  await phone.goto(`/orders/${past.id}`);
  await expect.poll(() => stored(phone)).toContain('Morgan Sample');
  await phone.goto('about:blank');

  await askForDeletion(trucker);
  await market.operator.post(`/operator/deletions/${trucker.id}/complete`);
  await phone.goto('/profile');
  const names = async () => new Set((await stored(phone)).match(/Morgan Sample|Sample Trucker/g));
  await expect.poll(names).toEqual(new Set(['Sample Trucker']));
});

test('the queue is by due date, marks the overdue, and copes with a request taken back', async ({
  market,
  openAs,
}) => {
  const [late, soon] = [await market.newcomer(), await market.trucker()];
  await askForDeletion(late);
  await market.advance(6 * DAY);
  await askForDeletion(soon);
  await market.advance(25.5 * DAY);
  const { client, order } = await market.orderAt('confirmed');
  await askForDeletion(client);

  const desk = await openAs(market.operator, '/operator/deletions');
  await expect(desk.getByText(/^\d+ days? (left|overdue)$/)).toHaveText([
    '2 days overdue',
    '5 days left',
    '30 days left',
  ]);
  await expectSoundScreen(desk, 'deletions-queue');

  await button(desk, /^Trucker /).click();
  await expect(button(desk, 'Erase for good')).toBeEnabled();
  await soon.delete('/me/deletion');
  await button(desk, 'Erase for good').click();
  await expect(desk.getByRole('alert')).toContainText('has taken the request back');
  await button(desk, 'Cancel').click();
  await expect(button(desk, /^Trucker /)).toHaveCount(0);

  await desk.getByRole('link', { name: `Order ${order.reference}` }).click();
  await expect(desk).toHaveURL(`/operator/orders/${order.id}`);
});

test('the privacy page is open to anyone, and someone with no role can reach deletion', async ({
  page,
  market,
  openAs,
}) => {
  await page.goto('/welcome');
  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'How to ask' })).toBeVisible();
  await expectSoundScreen(page, 'privacy');

  const phone = await openAs(await market.newcomer());
  await phone.getByRole('link', { name: 'Request data deletion' }).click();
  await expect(phone.getByText('Only a record that an account was deleted.')).toBeVisible();
  await expectSoundScreen(phone, 'deletion-no-role');
});
