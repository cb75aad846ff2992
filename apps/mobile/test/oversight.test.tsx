import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { uploadPhoto } from '@/services/photos';
import { currentAddress, openApp, signInAs } from './support/app';
import { fakeSocket } from './support/fake-socket';
import { addProduct, placeOrder } from './support/orders';
import { storedOnPhone } from './support/phone';
import { standIn } from './support/server';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));

const server = standIn({ blank: true });

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function orderInTransit() {
  const { client } = server;
  const order = await placeOrder(server, client, await addProduct(server));
  await server.market.accept(client, await server.market.bid(server.trucker, order));
  await server.market.pay(client, order);
  for (const step of ['loaded', 'depart']) await server.market.step(server.trucker, order, step);
  return order;
}

// First, since it needs the market as it starts.
test("a new market is offered the phone's own currency, zone and locale", async () => {
  await openApp('/operator/orders', server.operator);
  expect(await screen.findByText(/^£12,500\.00/)).toBeOnTheScreen();
  await press('Save and add products');

  await waitFor(() => expect(currentAddress()).toBe('/operator/products'));
  expect(await server.anyone.get('/market')).toMatchObject({
    currency: 'GBP',
    time_zone: 'Europe/London',
    locale: 'en-GB',
  });
});

describe('in a market that is set up', () => {
  beforeEach(() => server.operator.patch('/operator/market', { currency: 'GBP', locale: 'en-GB' }));

  test('the truck appears with its first ping, and an old position says so', async () => {
    const order = await orderInTransit();
    const socket = fakeSocket();
    await openApp(`/orders/${order.id}`, server.client);
    await screen.findByText('Live location unavailable');

    const ping = { lat: 51.5, lng: 0, heading: null, at: new Date(Date.now() - 20 * 60_000).toISOString() };
    await server.trucker.post(`/orders/${order.id}/pings`, { pings: [ping] });
    await socket.play({ type: 'location', data: { ...ping, order_id: order.id } });

    expect(await screen.findByTestId('marker-truck')).toBeOnTheScreen();
    expect(
      screen.getByText(/Position updated \d+ min ago. The truck may be out of signal/),
    ).toBeOnTheScreen();
  });

  test('the proof stays off the disk, and a review completes the order', async () => {
    const order = await orderInTransit();
    await signInAs(server.trucker);
    const photo = await uploadPhoto(`file://${path.resolve(__dirname, '../assets/logo.png')}`);
    await server.trucker.post(`/orders/${order.id}/steps`, { step: 'delivered', photo_id: photo.id });
    await openApp(`/orders/${order.id}`, server.client);

    const proof = await screen.findByLabelText('Proof of delivery');
    expect(proof.props.source[0].uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
    expect(proof.props.cachePolicy).toBe('none');

    await press('4 stars', 'radio');
    await type('Review (optional)', 'Tidy work');
    await press('Send review');
    await screen.findByText('Your review');
    expect((await server.client.get(`/orders/${order.id}`)).status).toBe('completed');
    expect(await storedOnPhone()).not.toContain('base64');

    screen.unmount();
    await openApp('/profile/ratings', server.trucker);
    expect(await screen.findByText('Tidy work')).toBeOnTheScreen();
  });

  test('the operator closes a report with a refund, then cancels for the rest', async () => {
    const order = await orderInTransit();
    await openApp(`/orders/${order.id}`, server.client);
    await press('Report a problem');
    await type('Description', 'The truck never came');
    await press('Send report');
    await screen.findByText('Your report');
    screen.unmount();

    await openApp('/operator/orders', server.operator);
    await press('Problems (1)', 'link');
    await press('Answer and close');
    await type('Note', 'We are sorry');
    await type('Refund to the client (optional)', '50');
    await press('Close report');
    await screen.findByText('No open problems');
    await press('Closed', 'tab');
    await press(`Order ${order.reference}`, 'link');

    await press('Force cancel');
    expect(await screen.findByText(/do not go back into stock/)).toBeOnTheScreen();
    await type('Reason', 'Broken down');
    await press('Cancel order');
    await screen.findByText('Cancelled by an operator');
    expect((await server.client.get(`/orders/${order.id}`)).refunded_minor).toBe(85_000);
  });

  test('the operator approves a trucker and issues them a reset code', async () => {
    const trucker = await server.market.trucker({ approval: 'pending' });
    await openApp('/operator/truckers', server.operator);
    await press(/^Approve /);
    await screen.findByText('Nobody is waiting');
    expect((await trucker.get('/me')).trucker.approval).toBe('approved');
    screen.unmount();

    await openApp('/operator/password-reset');
    await type("The account's email", trucker.email);
    await press('Issue a code');
    expect(await screen.findByTestId('reset-code')).toHaveTextContent(/^\w{4}-\w{4}-\w{4}$/);
  });
});
