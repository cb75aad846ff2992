import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Person } from '../../apps/server/test/support/api';
import { Market } from '../../apps/server/test/support/market';
import { startServer, type RunningServer } from './server';
import { watchForFaults } from './watch';

export { expect };
export { expectSoundScreen } from './sound-screen';
export { allowConsoleError } from './watch';

interface Fixtures {
  /** The `brickbid` command that each test gets to itself. */
  command: string;
  server: RunningServer;
  /** The stand-in as it starts, before an operator has saved its settings. */
  blankMarket: Market;
  /** Pounds, London time and a yard, with no products yet. */
  market: Market;
  /** Watches a window, and fails the test at its end on what went wrong there. */
  watch: (context: BrowserContext) => void;
  /** Opens another browser window, signed in as this person. */
  openAs: (person: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  command: ['serve --stand-in', { option: true }],

  async server({ command }, use, testInfo) {
    const server = await startServer(command.split(' '));
    await use(server);
    await server.stop();
    if (testInfo.status !== 'passed') await testInfo.attach('server output', { body: server.output() });
  },

  baseURL: ({ server }, use) => use(server.url),

  blankMarket: async ({ server }, use) => use(await new Market(server.url).signInOperator()),

  async market({ blankMarket }, use) {
    await blankMarket.configure();
    await use(blankMarket);
  },

  async watch({ server }, use) {
    const windows: string[][] = [];
    await use((context) => windows.push(watchForFaults(context, server.url)));
    expect(windows.flat(), 'faults in the browser').toEqual([]);
  },

  async context({ context, watch }, use) {
    watch(context);
    await use(context);
  },

  async openAs({ browser, server, watch }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = '/', options = {}) => {
      // What the app leaves behind after its own sign-in: a note of the account, and the cookie.
      const { id, role } = await person.get('/me');
      const localStorage = [{ name: 'sign-in', value: JSON.stringify({ account: { id, role } }) }];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const context = await browser.newContext({ baseURL: server.url, storageState, ...options });
      contexts.push(context);
      watch(context);
      await context.request.post('/api/v1/auth/sign-in', {
        data: { email: person.email, password: person.password },
        headers: { 'x-refresh-cookie': '1' },
        failOnStatusCode: true,
      });

      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
