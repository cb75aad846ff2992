import { screen } from '@testing-library/react-native';
import { addressOf, SCREENS, setScene, VISITORS } from '../../../e2e/support/screens';
import { openApp } from './support/app';
import { standIn } from './support/server';

const server = standIn();
let scene;

beforeAll(async () => {
  await server.market.configure();
  scene = await setScene(server.market);
});

describe.each(VISITORS)('the %s', (visitor) => {
  test.each(SCREENS[visitor])('sees $route', async (listed) => {
    await openApp(addressOf(listed, scene), scene.people[visitor]);
    expect(await screen.findAllByText(listed.shows, { exact: false })).not.toHaveLength(0);
  });
});
