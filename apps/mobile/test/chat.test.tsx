import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { signOut } from '@/services/tokens';
import { openApp, restartApp } from './support/app';
import { fakeSocket } from './support/fake-socket';
import { addProduct, placeOrder } from './support/orders';
import { setOnline, storedOnPhone } from './support/phone';
import { standIn } from './support/server';

const server = standIn();

async function chatOnPaidOrder() {
  const order = await placeOrder(server, server.client, await addProduct(server));
  await server.market.accept(server.client, await server.market.bid(server.trucker, order));
  await server.market.pay(server.client, order);
  const path = `/orders/${order.id}/threads/${server.trucker.id}/messages`;
  return {
    order,
    path,
    address: `/chat/${order.id}/${server.trucker.id}`,
    stored: async () => (await server.trucker.get(path)).items.map(({ body }) => body),
  };
}

function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('a message announced by the socket shows, and is marked as read', async () => {
  const { order, path, address } = await chatOnPaidOrder();
  const socket = fakeSocket();
  await openApp(address, server.client);
  await screen.findByText('No messages yet');

  const data = await server.trucker.post(path, { id: randomUUID(), body: 'Ten minutes away' });
  await socket.play({ type: 'message', data });

  expect(await screen.findByText('Ten minutes away')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await server.client.get(`/orders/${order.id}/threads`)).items[0].unread).toBe(0),
  );
});

test('the queue and the draft outlast a restart, and the queue is sent from another screen', async () => {
  const { address, stored } = await chatOnPaidOrder();
  await openApp(address, server.client);
  await screen.findByText('No messages yet');

  act(() => setOnline(false));
  write('First');
  write('  Second ');
  write('x'.repeat(2001));
  expect(screen.getByText(/Message can have up to/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
  expect(screen.getAllByText('Waiting to send')).toHaveLength(2);

  await waitFor(async () => expect(await storedOnPhone()).toContain(server.client.email));
  await restartApp('/profile');
  await screen.findByText('Edit profile');
  act(() => setOnline(true));
  await waitFor(async () => expect(await stored()).toEqual(['First', 'Second']));

  await restartApp(address);
  await waitFor(() => expect(screen.getAllByText(/^Sent /)).toHaveLength(2));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a queued message goes with its writer at sign-out', async () => {
  const { address, stored } = await chatOnPaidOrder();
  await openApp(address, server.client);
  await screen.findByText('No messages yet');
  act(() => setOnline(false));
  write('Private words');
  await waitFor(async () => expect(await storedOnPhone()).toContain('Private words'));

  await act(signOut);
  screen.unmount();
  setOnline(true);
  await openApp(address, server.trucker);
  await screen.findByText('No messages yet');
  write('Hello');

  await waitFor(async () => expect(await stored()).toEqual(['Hello']));
  expect(await storedOnPhone()).not.toContain('Private words');
});
