import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareFile } from '@/device/share-file';
import { currentAddress, openApp, restartApp } from './support/app';
import { fakeSocket } from './support/fake-socket';
import { addProduct, placeOrder } from './support/orders';
import { setOnline } from './support/phone';
import { standIn } from './support/server';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: async () => ({ uri: 'file:///printed.pdf' }),
}));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: class {
    bytes = async () => Uint8Array.of(37, 80, 68, 70);
    delete() {}
  },
}));
jest.mock('@/device/share-file', () => ({ shareFile: jest.fn(async () => {}) }));

const server = standIn();

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const fees = () =>
  screen.getAllByTestId('bid').map((row) => within(row).getByText(/^\$[\d.]+$/).props.children);

async function confirmPayment() {
  const button = await screen.findByRole('button', { name: /Pay \$850.00/ });
  await waitFor(() => expect(button).toHaveProp('pointerEvents', 'auto'));
  fireEvent.press(button);
}

test('checkout keeps its draft through no signal and a restart, then places the order', async () => {
  const [client, product] = await Promise.all([server.market.client(), addProduct(server)]);
  const address = `/checkout?product=${product.id}&quantity=1000`;
  await openApp(address, client);

  fireEvent.changeText(await screen.findByLabelText('Quantity'), '12 000');
  expect(await screen.findByText('12,000 × $0.50')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Find a town or paste coordinates'), '51.55, -0.1');
  fireEvent.changeText(screen.getByLabelText('Address'), '12 Kiln Lane');
  fireEvent.press(screen.getAllByRole('radio').at(-1));
  expect(await screen.findByText(/^Bidding will close/)).toBeOnTheScreen();

  await act(async () => setOnline(false));
  await press('Ask for bids');
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
  await act(async () => setOnline(true));

  await restartApp(address);
  expect(await screen.findByDisplayValue('12 Kiln Lane')).toBeOnTheScreen();
  await press('Ask for bids');
  expect(await screen.findByLabelText('Step 1 of 7: Awaiting bids')).toBeOnTheScreen();
  expect((await client.get('/orders')).items).toMatchObject([{ quantity: 12_000, subtotal_minor: 600_000 }]);
});

test('live bids leave rows under a finger in place; the chosen one is paid for after a decline', async () => {
  const [client, rival, product] = await Promise.all([
    server.market.client(),
    server.market.trucker(),
    addProduct(server),
  ]);
  const order = await placeOrder(server, client, product);
  await server.market.bid(server.trucker, order, { fee_minor: 40_000 });
  const socket = fakeSocket();
  await openApp(`/orders/${order.id}`, client);
  await socket.live();

  fireEvent(await screen.findByTestId('bid'), 'touchStart');
  const cheaper = await server.market.bid(rival, order);
  await socket.play({ type: 'bid_new', data: { order_id: order.id, bid_id: cheaper.id } });
  await waitFor(() => expect(fees()).toEqual(['$400.00', '$350.00']));
  await press(/Sort by fee/);
  expect(fees()).toEqual(['$350.00', '$400.00']);

  await press(/^Accept \$350.00/);
  await press('Accept bid');
  await press('Pay now');
  fireEvent.press(await screen.findByRole('radio', { name: 'Decline' }));
  await confirmPayment();
  expect(await screen.findByText('Payment failed – try again')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Success' }));
  await confirmPayment();
  expect(await screen.findByText('Paid and booked')).toBeOnTheScreen();
  await waitFor(() => expect(currentAddress()).toBe(`/orders/${order.id}`));
});

test('a refund that changed unheard is refused and shown; the receipt prints and shares', async () => {
  const [client, product] = await Promise.all([server.market.client(), addProduct(server)]);
  const order = await placeOrder(server, client, product, { job_reference: '<b>Plot 7</b>' });
  await server.market.accept(client, await server.market.bid(server.trucker, order, { fee_minor: 35_001 }));
  await server.market.pay(client, order);
  const socket = fakeSocket();
  await openApp('/orders', client);
  await socket.live();

  fireEvent.press(await screen.findByText('Red facing brick'));
  await press('Cancel order');
  await screen.findByText('Your refund');
  const confirm = screen.getAllByRole('button', { name: 'Cancel order' }).at(-1);
  await server.market.step(server.trucker, order, 'loaded');
  fireEvent.press(confirm);
  expect(await screen.findByText(/It was \$850.01 and is now \$675.01/)).toBeOnTheScreen();
  await press('See why');
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel order' }).at(-1));
  expect(await screen.findByText('$675.01 was refunded.')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Receipt'));
  await press(/Print/);
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('&#60;b&#62;Plot 7') }),
  );
  await press(/Save or share/);
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: `brickbid-receipt-${order.reference}.pdf` }),
    ),
  );
});
