import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import path from 'node:path';
import { openApp, restartApp } from './support/app';
import { addProduct } from './support/orders';
import { setOnline, storedOnPhone } from './support/phone';
import { standIn } from './support/server';

const mockPicture = `file://${path.resolve(__dirname, '../assets/logo.png')}`;
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: mockPicture }] }),
}));

const server = standIn();

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('with no signal, a builder finds a brick, sizes a wall and compares', async () => {
  await addProduct(server, { name: 'Heritage Red', unit_price_minor: 85 });
  await addProduct(server, {
    name: 'Cavity Block',
    length_mm: 390,
    height_mm: 190,
    unit_price_minor: 240,
    min_order: 100,
  });
  await openApp('/catalogue', server.client);
  fireEvent.press(await screen.findByLabelText('Compare Cavity Block'));
  await waitFor(async () => expect(await storedOnPhone()).toContain('currency_digits'));
  await waitFor(async () => expect(await storedOnPhone()).toContain('client@stand-in.example'));

  act(() => setOnline(false));
  await restartApp('/catalogue');
  await type('Search bricks', 'hertiage');
  await waitFor(() => expect(screen.getByText('1 product')).toBeTruthy());
  fireEvent.press(screen.getByText('Heritage Red'));

  await type('Quantity', '300');
  expect(screen.getByText('Minimum order is 500.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
  await type('Wall length', '12');
  await type('Wall height', '1.8');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1,344');

  fireEvent.press(screen.getByLabelText('Add to compare'));
  fireEvent.press(await screen.findByText('Compare 2'));
  expect(await screen.findByLabelText(/^Cavity Block: .681\.60, best$/)).toBeTruthy();
  expect(screen.getByLabelText('Order 1,344 of Heritage Red')).toBeEnabled();
});

test('an operator adds a product with a picture, then restocks it', async () => {
  await server.operator.patch('/operator/market', { currency: 'USD' });
  await openApp('/operator/products/new', server.operator);
  await press('Save product');
  expect(await screen.findByText('Choose a type')).toBeTruthy();

  fireEvent.press(screen.getByText('Fly ash'));
  const values = {
    Name: 'Grey Modular',
    Length: '230',
    Width: '110',
    Height: '70',
    Strength: '7.5',
    Weight: '2.6',
  };
  for (const [label, text] of Object.entries({
    ...values,
    'Unit price': '0.38',
    'Minimum order': '500',
    Stock: '900',
  })) {
    await type(label, text);
  }
  await press('Add pictures');
  await screen.findByLabelText('Remove picture 1');
  await press('Save product');

  fireEvent.press(await screen.findByText('Grey Modular'));
  await press('Change stock');
  await type('Quantity', '100');
  await press('Add to stock');
  await screen.findByText('1,000 in stock');
  const { items } = await server.operator.get('/products?type=fly_ash');
  expect(items).toMatchObject([
    { strength_mpa: 7.5, unit_price_minor: 38, stock: 1000, image_urls: [expect.any(String)] },
  ]);
});
