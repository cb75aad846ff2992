import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@brickbid/domain/time';
import { button, setOffline } from './support/controls';
import { allowConsoleError, expect, expectSoundScreen, test } from './support/test';

const composer = (page) => page.getByRole('textbox', { name: 'Message' });

async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

const messagesPath = (order, trucker) => `/orders/${order.id}/threads/${trucker.id}/messages`;
const bodiesOf = async (person, path) => (await person.get(path)).items.map(({ body }) => body);

test('acceptance check 12: a message written offline sends on reconnect', async ({ market, openAs }) => {
  const { client, trucker, order } = await market.orderAt('confirmed');
  const phone = await openAs(client, `/orders/${order.id}`);
  const cab = await openAs(trucker, `/chat/${order.id}/${trucker.id}`);
  await phone.getByRole('link', { name: 'Chat with Sample Trucker' }).click();
  await expect(phone.getByText('No messages yet')).toBeVisible();

  await setOffline(phone, true);
  await write(phone, 'Use the <b>north</b> gate');
  await expect(phone.getByText("You're offline. Messages will send")).toBeVisible();
  await expect(phone.getByTestId('message')).toContainText('Waiting to send');
  await expectSoundScreen(phone, 'chat-offline');
  expect(await bodiesOf(trucker, messagesPath(order, trucker))).toEqual([]);

  await setOffline(phone, false);
  await expect(cab.getByTestId('message')).toContainText('Use the <b>north</b> gate');
  await expect(phone.getByTestId('message')).toContainText('Sent');

  await button(phone, 'Back').click();
  await composer(cab).fill('Will do. Is there room to turn a flatbed round, or should I reverse in?');
  await composer(cab).press('Enter');
  await phone.getByRole('link', { name: /1 unread/ }).click();
  await expect(phone.getByTestId('message')).toHaveCount(2);
  await expect.poll(async () => (await client.get(`/orders/${order.id}/threads`)).items[0].unread).toBe(0);
  await expectSoundScreen(cab, 'chat');
});

test('queued messages outlast a restart and a lost reply, and arrive once, in order', async ({
  market,
  openAs,
}) => {
  const { client, trucker, order } = await market.orderAt('confirmed');
  const path = messagesPath(order, trucker);
  const phone = await openAs(client, `/chat/${order.id}/${trucker.id}`);
  const context = phone.context();
  allowConsoleError(phone, /ERR_FAILED/);
  await expect(phone.getByText('No messages yet')).toBeVisible();

  await setOffline(phone, true);
  await write(phone, 'First');
  await write(phone, 'Second');
  await expect(phone.getByText('Waiting to send')).toHaveCount(2);
  await phone.close();

  const posted = [];
  await context.route(`**${path}`, async (route) => {
    posted.push(route.request().postDataJSON().body);
    const response = await route.fetch();
    await (posted.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await context.setOffline(false);
  await (await context.newPage()).goto('/profile');

  await expect.poll(() => bodiesOf(trucker, path)).toEqual(['First', 'Second']);
  expect(posted).toEqual(['First', 'First', 'Second']);
});

test("a bidder's thread pages back, then closes and keeps what it refused", async ({ market, openAs }) => {
  const { client, order, bid } = await market.orderAt('awaiting_bids');
  const rival = await market.trucker({ name: 'Rival Trucker' });
  for (let count = 1; count <= 52; count++) {
    await rival.post(messagesPath(order, rival), { id: randomUUID(), body: `Question ${count}.` });
  }
  const cab = await openAs(rival, `/chat/${order.id}/${rival.id}`);
  await expect(cab.getByText('Question 52.')).toBeInViewport();
  await expect(cab.getByRole('heading', { name: 'Client', exact: true })).toBeVisible();
  await button(cab, 'Show earlier messages').click();
  await expect(cab.getByText('Question 1.')).toBeAttached();

  await setOffline(cab, true);
  await write(cab, 'Is there a forklift?');
  await expect(cab.getByText('Is there a forklift?')).toBeInViewport();
  await market.accept(client, bid);
  await setOffline(cab, false);

  await expect(cab.getByText('Not sent. Another bid was accepted.')).toBeVisible();
  await expect(cab.getByText('This chat is read-only')).toBeVisible();
  await expect(composer(cab)).toBeHidden();
  await expectSoundScreen(cab, 'chat-closed');
  await button(cab, 'Remove').click();
  await expect(cab.getByText('Is there a forklift?')).toBeHidden();
});

test('a chat closes 7 days after delivery, and can still be read', async ({ market, openAs }) => {
  const { client, trucker, order } = await market.orderAt('delivered');
  await market.advance(7 * DAY - HOUR);
  const phone = await openAs(client, `/chat/${order.id}/${trucker.id}`);
  await write(phone, 'Thanks again');
  await expect(phone.getByTestId('message')).toContainText('Sent');

  await market.advance(HOUR);
  await phone.reload();
  await expect(phone.getByText('Chat closes 7 days after delivery.')).toBeVisible();
  await expect(composer(phone)).toBeHidden();
  await expect(phone.getByTestId('message')).toContainText('Thanks again');
  await expectSoundScreen(phone, 'chat-over');
});

test("two offline tabs keep each other's waiting messages", async ({ market, openAs }) => {
  const { client, trucker, order } = await market.orderAt('confirmed');
  const chat = `/chat/${order.id}/${trucker.id}`;
  const first = await openAs(client, chat);
  const browser = first.context();
  const second = await browser.newPage();
  await second.goto(chat);
  for (const tab of [first, second]) await expect(tab.getByText('No messages yet')).toBeVisible();

  await setOffline(first, true);
  await write(first, 'From the first tab');
  await expect(second.getByTestId('message')).toHaveCount(1);
  await write(second, 'From the second tab');
  await expect(first.getByTestId('message')).toHaveCount(2);
  await Promise.all([first.close(), second.close()]);

  await browser.setOffline(false);
  await (await browser.newPage()).goto('/orders');
  await expect
    .poll(() => bodiesOf(trucker, messagesPath(order, trucker)))
    .toEqual(['From the first tab', 'From the second tab']);
});
