// Every screen of the app. The browser's tests and the phones' both walk this list.
import { randomUUID } from 'node:crypto';
import type { Market } from '../../apps/server/test/support/market';

const BRICK = 'Sample Handmade Architectural Plinth Stretcher, Conservation Grade';
const CLIENT = 'Maximiliana Sample-Featherstonehaugh';
const TRUCKER = 'Bartholomew Sample-Cholmondeley';

/** A market with something for every screen to show, in long names and large amounts. */
export async function setScene(market: Market) {
  const client = await market.client({ name: CLIENT, company: 'Sample Restoration and Groundworks' });
  const trucker = await market.trucker({ name: TRUCKER, capacity_bricks: 12_000 });
  const product = await market.product({ name: BRICK, unit_price_minor: 12_345, stock: 1_000_000 });
  const given = { client, trucker, product, order: { quantity: 25_000 }, bid: { fee_minor: 1_234_567 } };
  const orderAt = async (status) => (await market.orderAt(status, given)).order;
  const done = await orderAt('completed');
  const moving = await orderAt('in_transit');
  const unpaid = await orderAt('bid_accepted');
  const open = await orderAt('awaiting_bids');

  await client.post(`/orders/${done.id}/review`, { stars: 4, text: 'Stacked neatly.' });
  await client.post(`/orders/${done.id}/disputes`, { text: 'One pallet was cracked.' });
  const message = { id: randomUUID(), body: 'Use the north gate.' };
  await client.post(`/orders/${moving.id}/threads/${trucker.id}/messages`, message);
  await market.trucker({ approval: 'pending', plate: 'ZZ99 ZZZ' });
  const leaver = await market.client();
  await leaver.post('/me/deletion', { password: leaver.password });

  const people = {
    guest: undefined,
    newcomer: await market.newcomer(),
    client,
    trucker,
    operator: market.operator,
  };
  const rival = await market.product();
  return { people, trucker, product, rival, done, moving, unpaid, open };
}

type Scene = Awaited<ReturnType<typeof setScene>>;

export const VISITORS = ['guest', 'newcomer', 'client', 'trucker', 'operator'] as const;

export interface AppScreen {
  /** Its file under `app/`, without the groups. */
  route: string;
  /** Where it differs from the route. */
  address?: (scene: Scene) => string;
  /** Text that is there only once it has its data. */
  shows: string;
  /** For a screen that reads nothing: what makes it call the server. A pair fills a field; a name is pressed. */
  steps?: (string | [label: string, text: string])[];
  /** It needs nothing from the server. */
  standsAlone?: true;
}

const EMAIL = 'someone@example.com';
const PASSWORD = 'another password';

export const SCREENS: Record<(typeof VISITORS)[number], AppScreen[]> = {
  guest: [
    {
      route: 'welcome',
      shows: 'Welcome to BrickBid',
      steps: [['Email', EMAIL], ['Password', PASSWORD], 'Sign in'],
    },
    {
      route: 'reset-password',
      shows: 'Reset your password',
      steps: [
        ['Email', EMAIL],
        ['Reset code', 'ABCD-EFGH'],
        ['New password', PASSWORD],
        'Set password and sign in',
      ],
    },
    {
      route: 'setup',
      address: () => '/setup?code=sample',
      shows: 'Set up your market',
      steps: [['Email', EMAIL], ['Password', PASSWORD], 'Create operator account'],
    },
    { route: 'privacy', shows: 'How to ask', standsAlone: true },
    { route: '+not-found', address: () => '/nowhere', shows: 'nothing at this address', standsAlone: true },
  ],
  newcomer: [
    {
      route: 'onboarding',
      shows: 'How will you use BrickBid',
      steps: ['Client', 'Continue', ['Name', 'Sample Name'], ['Phone', '07700 900123'], 'Finish'],
    },
  ],
  client: [
    { route: 'catalogue', shows: BRICK },
    { route: 'products/[id]', address: ({ product }) => `/products/${product.id}`, shows: BRICK },
    {
      route: 'compare',
      address: ({ product, rival }) => `/compare?ids=${product.id},${rival.id}`,
      shows: BRICK,
    },
    {
      route: 'checkout',
      address: ({ product }) => `/checkout?product=${product.id}&quantity=25000`,
      shows: BRICK,
    },
    { route: 'orders', shows: BRICK },
    { route: 'orders/[id]/index', address: ({ open }) => `/orders/${open.id}`, shows: TRUCKER },
    { route: 'orders/[id]/payment', address: ({ unpaid }) => `/orders/${unpaid.id}/payment`, shows: TRUCKER },
    { route: 'orders/[id]/receipt', address: ({ done }) => `/orders/${done.id}/receipt`, shows: BRICK },
    { route: 'truckers/[id]', address: ({ trucker }) => `/truckers/${trucker.id}`, shows: 'Stacked neatly' },
    { route: 'profile/deletion', shows: 'Readable page' },
    {
      route: 'profile/password',
      shows: 'Current password',
      steps: [['Current password', 'sample password'], ['New password', PASSWORD], 'Change password'],
    },
  ],
  trucker: [
    { route: 'jobs', shows: BRICK },
    { route: 'jobs/[id]', address: ({ open }) => `/jobs/${open.id}`, shows: BRICK },
    { route: 'bids', shows: BRICK },
    { route: 'schedule', shows: BRICK },
    {
      route: 'deliveries/[id]',
      address: ({ moving }) => `/deliveries/${moving.id}`,
      shows: '12 Sample Street',
    },
    {
      route: 'chat/[orderId]/[truckerId]',
      address: ({ moving, trucker }) => `/chat/${moving.id}/${trucker.id}`,
      shows: 'Use the north gate',
    },
    { route: 'notifications', shows: 'You received 4 stars' },
    { route: 'profile', shows: TRUCKER, standsAlone: true },
    { route: 'profile/ratings', shows: 'Stacked neatly' },
    { route: 'profile/notifications', shows: 'New jobs', steps: ['New jobs'] },
    { route: 'profile/edit', shows: 'Vehicle type', steps: [['Name', 'Sample Name'], 'Save'] },
  ],
  operator: [
    { route: 'operator/orders', shows: BRICK },
    { route: 'operator/orders/[id]', address: ({ done }) => `/operator/orders/${done.id}`, shows: CLIENT },
    { route: 'operator/problems', shows: 'One pallet was cracked' },
    { route: 'operator/products', shows: BRICK },
    {
      route: 'operator/products/[id]',
      address: ({ product }) => `/operator/products/${product.id}`,
      shows: 'Unit price',
    },
    {
      route: 'operator/products/new',
      shows: 'Unit price',
      steps: [
        'Clay',
        ...[
          'Name',
          'Length',
          'Width',
          'Height',
          'Strength',
          'Weight',
          'Unit price',
          'Minimum order',
          'Stock',
        ].map((label): [string, string] => [label, '50']),
        'Save product',
      ],
    },
    { route: 'operator/truckers', shows: 'ZZ99 ZZZ' },
    { route: 'operator/deletions', shows: 'days left' },
    { route: 'operator/market', shows: 'Time zone' },
    {
      route: 'operator/password-reset',
      shows: 'Issue a code',
      steps: [["The account's email", EMAIL], 'Issue a code'],
    },
  ],
};

export const addressOf = ({ route, address }: AppScreen, scene: Scene) => address?.(scene) ?? `/${route}`;
