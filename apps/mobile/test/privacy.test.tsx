import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { currentAddress, openApp } from './support/app';
import { addProduct, placeOrder } from './support/orders';
import { setOnline, storedOnPhone } from './support/phone';
import { PASSWORD, standIn } from './support/server';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  Directory: class {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    exists = true;
    delete = () => mockFiles.clear();
  },
  File: class {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create = () => mockFiles.set(this.uri, '');
    write = (bytes) => mockFiles.set(this.uri, Buffer.from(bytes).toString());
  },
}));

const server = standIn();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const ask = (person) => person.post('/me/deletion', { password: PASSWORD });
const codeOf = (person) => person.id.slice(-6).toUpperCase();

async function sendRequest(password) {
  fireEvent.changeText(await screen.findByLabelText('Your password'), password);
  await press('Send request');
}

test('the privacy page can be read signed out', async () => {
  await openApp('/privacy');
  for (const name of ['What is collected', 'How long it is kept', 'How to ask'])
    await screen.findByText(name);
  expect(screen.getByRole('link', { name: 'Sign in to ask' })).toBeTruthy();
});

test('a client sees their counts and blockers, asks with their password, and takes it back', async () => {
  const client = await server.market.client();
  const product = await addProduct(server);
  const active = await placeOrder(server, client, product);
  await client.post(`/orders/${(await placeOrder(server, client, product)).id}/cancel`, {});
  await openApp('/profile/deletion', client);

  expect(within(await screen.findByTestId('count-sites')).getByText('2')).toBeTruthy();
  expect(screen.getByRole('link', { name: new RegExp(`^Order ${active.reference}`) })).toBeTruthy();
  expect(screen.getByText(/Cancel it for free/)).toBeTruthy();

  await press('Request deletion');
  await sendRequest('a wrong guess');
  await screen.findByText('That is not your password.');
  await sendRequest(PASSWORD);
  await screen.findByLabelText('Step 2 of 3: Finish up');
  await client.post(`/orders/${active.id}/cancel`, {});
  await screen.findByLabelText('Step 3 of 3: Erasure');

  await press('Take the request back');
  await press('Keep account');
  await screen.findByLabelText('Step 1 of 3: Request');
  expect((await client.get('/me')).deletion_requested_at).toBeNull();
});

test.each([
  ['someone with no role', () => server.market.newcomer()],
  ['a pending trucker', () => server.market.trucker({ approval: 'pending' })],
])('%s can ask, and the phone forgets them on completion', async (_, make) => {
  const person = await make();
  await openApp('/profile/deletion', person);
  await press(/^Readable page/);
  await waitFor(() => expect([...mockFiles.values()].join()).toContain(person.email));
  await press('Request deletion');
  await sendRequest(PASSWORD);
  await screen.findByText(codeOf(person));
  await waitFor(async () => expect(await storedOnPhone()).toContain(person.email));

  await server.operator.post(`/operator/deletions/${person.id}/complete`, {});
  await waitFor(() => expect(currentAddress()).toBe('/welcome'));
  await waitFor(async () =>
    expect(await storedOnPhone()).not.toMatch(new RegExp(`${person.id}|${person.email}`)),
  );
  expect(mockFiles.size).toBe(0);
});

test('the JSON goes to the share sheet, and offline nothing is sent', async () => {
  const client = await server.market.client({ name: 'Zoë Sample' });
  await openApp('/profile/deletion', client);
  await press(/^JSON file/);
  const uri = 'file:///cache/shared/brickbid-data.json';
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/json' }));
  expect(JSON.parse(mockFiles.get(uri)).account).toMatchObject([{ name: 'Zoë Sample' }]);

  act(() => setOnline(false));
  await press('Request deletion');
  await sendRequest(PASSWORD);
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
  expect((await client.get('/me')).deletion_requested_at).toBeNull();
});

test('an operator sees what blocks a request, completes it once free, and finds its record', async () => {
  const [client, trucker] = [await server.market.client(), await server.market.trucker()];
  const order = await placeOrder(server, client, await addProduct(server));
  await server.market.accept(client, await server.market.bid(trucker, order));
  await ask(trucker);
  await openApp('/operator/deletions', server.operator);

  await screen.findByText('30 days left');
  expect(screen.getByRole('link', { name: new RegExp(`^Order ${order.reference}`) })).toBeTruthy();
  await press(new RegExp(`^Trucker ${codeOf(trucker)}`));
  await screen.findByText('Vehicle and service area');
  expect(screen.getByRole('button', { name: 'Erase for good' })).toBeDisabled();
  await press('Cancel');

  await client.post(`/orders/${order.id}/cancel`, {});
  await screen.findByText('Ready');
  await press(new RegExp(`^Trucker ${codeOf(trucker)}`));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Erase for good' })).toBeEnabled());
  await press('Erase for good');
  await press('Done');
  await screen.findByText('No deletion requests');
  await press('Completed', 'tab');
  await screen.findByText(`Trucker ${codeOf(trucker)}`);
});
