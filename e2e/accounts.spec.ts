import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { startServer } from './support/server';
import { expect, expectSoundScreen, test } from './support/test';

const PASSWORD = 'sample password';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function fill(page: Page, values: Record<string, string>) {
  for (const [label, text] of Object.entries(values))
    await page.getByLabel(label, { exact: true }).fill(text);
}

async function signIn(page: Page, person: { email: string; password: string }) {
  await fill(page, { Email: person.email, Password: person.password });
  await press(page, 'Sign in');
}

async function signOut(page: Page) {
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
}

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage) + document.cookie);

test('a new trucker signs up, waits, and hears of their approval', async ({ page, market }) => {
  const refused: string[] = [];
  page.on('response', (response) => response.status() >= 400 && refused.push(response.url()));
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Welcome to BrickBid' })).toBeVisible();
  await expectSoundScreen(page, 'welcome');

  await choose(page, 'Create account');
  await fill(page, { Email: ' Tess@Example.com ', Password: PASSWORD });
  await page.keyboard.press('Enter');
  await choose(page, 'Trucker');
  await expectSoundScreen(page, 'onboarding-role');
  await press(page, 'Continue');
  await fill(page, { Name: 'Tess Sample', Phone: 'call me' });
  await press(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Enter a phone number');
  await fill(page, { Phone: '07700 900123' });
  await press(page, 'Continue');
  await fill(page, { 'Vehicle type': 'Flatbed', Capacity: '2 000', Plate: 'AB12 CDE' });
  await press(page, 'Back');
  await expect(page.getByLabel('Name')).toHaveValue('Tess Sample');
  await press(page, 'Continue');
  await press(page, 'Continue');
  await fill(page, { 'Find a town or paste coordinates': '51.5, -0.12' });
  await expectSoundScreen(page, 'onboarding-area');
  await press(page, 'Finish');
  await expect(page).toHaveURL('/jobs');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('tess@example.com')).toBeVisible();
  await expectSoundScreen(page, 'profile-trucker');

  const { items } = await market.operator.get('/operator/truckers?approval=pending');
  await market.operator.post(`/operator/truckers/${items[0].id}/approval`, { approval: 'approved' });
  await expect(page.getByTestId('banner')).toContainText('Your account is approved');
  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expectSoundScreen(page, 'banner');
  expect(refused).toEqual([]);
});

test("a banner stays clear of the header's search field, and opens its order", async ({ market, openAs }) => {
  const { client, order } = await market.orderAt('awaiting_bids');
  const phone = await openAs(client, '/catalogue');
  const lastControl = await phone.getByRole('tab', { name: 'All', exact: true }).boundingBox();
  const trucker = await market.trucker();
  // A bid made before the socket has connected shows no banner.
  let fee_minor = 30_000;
  await expect(async () => {
    await market.bid(trucker, order, { fee_minor: fee_minor++ });
    await expect(phone.getByTestId('banner')).toBeVisible({ timeout: 2000 });
  }).toPass();

  const banner = await phone.getByTestId('banner').boundingBox();
  expect(banner!.y).toBeGreaterThanOrEqual(lastControl!.y + lastControl!.height);
  await phone.getByTestId('banner').getByRole('button', { name: order.reference }).click();
  await expect(phone).toHaveURL(`/orders/${order.id}`);
});

test('a link survives signing in, and the next person gets nothing of the last', async ({ page, market }) => {
  const first = await market.client({ name: 'First Person' });
  const second = await market.client({ name: 'Second Person' });
  await page.goto('/profile?from=link');
  await signIn(page, first);
  await expect(page).toHaveURL('/profile?from=link');
  await page.reload();
  await expect(page.getByText('First Person')).toBeVisible();
  await expect.poll(() => stored(page)).toContain('First Person');
  expect(await stored(page), 'no token is within reach of scripts').not.toContain('eyJ');

  const otherTab = await page.context().newPage();
  await otherTab.goto('/profile');
  await expect(otherTab.getByText('First Person')).toBeVisible();
  await signOut(page);
  await expect(otherTab).toHaveURL('/welcome');

  await signIn(page, second);
  await expect(page).toHaveURL('/catalogue');
  await page.goBack();
  await expect(page.getByText('First Person')).toBeHidden();
  await otherTab.getByRole('tab', { name: 'Profile' }).click();
  await expect(otherTab.getByText('Second Person')).toBeVisible();
  expect(await stored(otherTab)).not.toMatch(new RegExp(`First Person|${first.id}`));
});

test('the app opens with no signal, and signing out there holds', async ({ market, openAs }) => {
  const { client } = await market.orderAt('confirmed');
  const phone = await openAs(client, '/notifications');
  await expect(phone.getByText(/New bid of/)).toBeVisible();
  await expectSoundScreen(phone, 'notifications');
  await phone.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => stored(phone)).toContain('New bid of');

  await phone.context().setOffline(true);
  await phone.reload();
  await expect(phone.getByText(/New bid of/)).toBeVisible();
  await expect(phone.getByTestId('offline-strip')).toHaveText("You're offline");
  await press(phone, 'Mark all as read');
  await expect(phone.getByRole('alert')).toHaveText("You're offline");
  await expectSoundScreen(phone, 'offline');

  await phone.getByRole('tab', { name: 'Profile' }).click();
  await signOut(phone);
  await phone.context().setOffline(false);
  await expect.poll(() => phone.context().cookies()).toEqual([]);
  await phone.reload();
  await expect(phone.getByRole('heading', { name: 'Welcome to BrickBid' })).toBeVisible();
});

test('editing the profile asks before losing changes, and shows them once saved', async ({
  market,
  openAs,
}) => {
  const phone = await openAs(await market.trucker(), '/profile');
  await phone.getByRole('link', { name: 'Edit profile' }).click();
  await fill(phone, { Name: 'Wolfeschlegelsteinhausenbergerdorff Sample-Haulage', Plate: 'XY34 ZZZ' });
  await expectSoundScreen(phone, 'profile-edit');
  await press(phone, 'Back');
  await press(phone, 'Keep editing');
  await press(phone, 'Save');

  await expect(phone).toHaveURL('/profile');
  await expect(phone.getByText('XY34 ZZZ')).toBeVisible();
  await expect(phone.getByText('Pending')).toBeVisible();
  await expectSoundScreen(phone, 'profile-long-name');
});

test('a new password signs the other devices out', async ({ market, openAs }) => {
  const client = await market.client();
  const other = await openAs(client, '/profile/notifications');
  await expect(other.getByRole('switch', { name: 'Messages' })).toBeChecked();
  await expectSoundScreen(other, 'notification-settings');

  const phone = await openAs(client, '/profile/password');
  await fill(phone, { 'Current password': client.password, 'New password': 'another password' });
  await expectSoundScreen(phone, 'password');
  await press(phone, 'Change password');
  await expect(phone.getByText('Password changed')).toBeVisible();
  await expect(other).toHaveURL('/welcome');
});

test("an operator's code resets a forgotten password", async ({ page, market }) => {
  const { email } = await market.client();
  const { code } = await market.operator.post('/operator/password-resets', { email });
  await page.goto('/welcome');
  await page.getByRole('link', { name: 'Forgot password' }).click();
  await page.getByRole('textbox', { name: 'Reset code' }).fill(code.toLowerCase());
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await fill(page, { 'New password': 'another password' });
  await expectSoundScreen(page, 'reset-password');
  await press(page, 'Set password and sign in');
  await expect(page).toHaveURL('/catalogue');
});

test("each role keeps to its own screens, and the operator's six tabs fit", async ({ market, openAs }) => {
  const phone = await openAs(await market.client(), '/operator/market');
  await expect(phone).toHaveURL('/catalogue');
  await phone.goto('/no-such-page');
  await phone.getByRole('link', { name: 'Go to the start' }).click();
  await expect(phone).toHaveURL('/catalogue');

  const desk = await openAs(market.operator, '/profile');
  await expect(desk.getByRole('tab')).toHaveCount(6);
  await expectSoundScreen(desk, 'profile-operator');
});

test('the printed link makes the first operator, who starts with the market', async ({ browser }) => {
  const data = await mkdtemp(join(tmpdir(), 'brickbid-'));
  const server = await startServer(['serve', '--data', data]);
  const page = await browser.newPage();
  try {
    await expect.poll(server.output).toContain('/setup?code=');
    await page.goto(/http\S+\/setup\?code=\S+/.exec(server.output())![0]);
    await fill(page, { Email: 'operator@example.com', Password: PASSWORD });
    await expectSoundScreen(page, 'setup');
    await press(page, 'Create operator account');
    await expect(page).toHaveURL(`${server.url}/operator/market`);
  } finally {
    await page.close();
    await server.stop();
    await rm(data, { recursive: true });
  }
});

test.describe('in the demo', () => {
  test.use({ command: 'demo' });

  test('one tap signs in, and Profile switches role', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Demo market')).toBeVisible();
    await expectSoundScreen(page, 'welcome-demo');
    await press(page, 'Client');
    await expect(page).toHaveURL('/catalogue');
    await page.getByRole('tab', { name: 'Profile' }).click();
    await press(page, 'Trucker');
    await expect(page).toHaveURL('/jobs');
    await expect(page.getByRole('tab', { name: 'Schedule' })).toBeVisible();
  });
});
