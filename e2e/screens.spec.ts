import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { button, setOffline } from './support/controls';
import { addressOf, SCREENS, setScene, VISITORS, type AppScreen } from './support/screens';
import { allowConsoleError, expect, expectSoundScreen, test } from './support/test';

/** A service worker would answer before the test's own routes do. */
const NO_WORKER = { serviceWorkers: 'block' } as const;
test.use(NO_WORKER);

const OUTAGES = {
  failing: {
    answer: (route) => route.fulfill({ status: 500, body: 'Internal Server Error' }),
    message: "BrickBid isn't answering",
  },
  unreachable: { answer: (route) => route.abort(), message: "Can't reach BrickBid" },
};

/** Without these no signed-in screen opens at all. */
const isForStarting = (request) =>
  /\/v1\/(auth\/refresh|market|me)$/.test(request.url()) && request.method() !== 'PATCH';

async function follow(page: Page, steps: AppScreen['steps'] = []) {
  for (const step of steps) {
    if (Array.isArray(step)) await page.getByLabel(step[0], { exact: true }).fill(step[1]);
    else
      await page
        .locator('button, [role=switch]')
        .filter({ hasText: new RegExp(`^\\W*${step}`) })
        .first()
        .click();
  }
}

/** Winds the clock on, past the pauses between the app's own retries. */
async function expectAlert(page: Page, message: string) {
  const alert = page.locator('[role=alert], main [role=status]').filter({ hasText: message }).first();
  await expect(async () => {
    await page.clock.fastForward(2000);
    await expect(alert).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 20_000 });
  return alert;
}

test('every route is on the list of screens', () => {
  const routes = readdirSync(new URL('../apps/mobile/app', import.meta.url), { recursive: true })
    .map((file) => String(file).replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx') && file !== 'index.tsx')
    .map((file) => file.replace(/\(\w+\)\/|\.tsx$/g, ''));
  const listed = Object.values(SCREENS).flatMap((screens) => screens.map(({ route }) => route));
  expect(listed.toSorted()).toEqual(routes.toSorted());
});

for (const visitor of VISITORS) {
  test(`every screen of the ${visitor}'s is sound`, async ({ market, openAs, page: signedOut }) => {
    test.slow();
    const scene = await setScene(market);
    const person = scene.people[visitor];
    const page = person ? await openAs(person) : signedOut;
    for (const screen of SCREENS[visitor]) {
      await page.goto(addressOf(screen, scene));
      await expect(page.getByText(screen.shows).first(), screen.route).toBeVisible();
      await expectSoundScreen(page, screen.route);
    }
  });

  if (visitor !== 'guest') {
    test(`with no signal, every screen of the ${visitor}'s opens and says so`, async ({ market, openAs }) => {
      const scene = await setScene(market);
      const page = await openAs(scene.people[visitor], '/profile/deletion', { serviceWorkers: 'allow' });
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.waitForFunction(() => JSON.stringify(localStorage).includes('due_at'));
      await setOffline(page, true);

      for (const screen of SCREENS[visitor]) {
        await page.goto(addressOf(screen, scene));
        const notSaved = page.getByRole('main').getByText("You're offline");
        await expect(page.getByText(screen.shows).or(notSaved).first(), screen.route).toBeVisible();
        await expect(page.getByTestId('offline-strip'), screen.route).toBeVisible();
      }
    });
  }

  for (const [outage, { answer, message }] of Object.entries(OUTAGES)) {
    test(`with the server ${outage}, every screen of the ${visitor}'s says so and offers a way on`, async ({
      market,
      openAs,
      page: signedOut,
    }) => {
      const scene = await setScene(market);
      const person = scene.people[visitor];
      const page = person ? await openAs(person, '/privacy', NO_WORKER) : signedOut;
      allowConsoleError(page, /status of 500|ERR_FAILED/);
      await page.clock.install();
      await page.route('**/api/**', (route) =>
        isForStarting(route.request()) ? route.continue() : answer(route),
      );

      for (const screen of SCREENS[visitor]) {
        await test.step(screen.route, async () => {
          await page.goto(addressOf(screen, scene));
          if (screen.standsAlone) return expect(page.getByText(screen.shows).first()).toBeVisible();

          await follow(page, screen.steps);
          const alert = await expectAlert(page, message);
          const typed = screen.steps?.findLast((step) => Array.isArray(step));
          if (typed) await expect(page.getByLabel(typed[0], { exact: true })).toHaveValue(typed[1]);
          if (!screen.steps) await expect(button(alert, 'Try again')).toBeEnabled();
        });
      }
    });
  }
}

test('a link to an order that is not there leads back to the start', async ({ market, openAs }) => {
  const page = await openAs(await market.client(), `/orders/${randomUUID()}`);
  await page.getByRole('link', { name: 'Go to the start' }).click();
  await expect(page).toHaveURL('/catalogue');
});

test('the app waits out a server that is down at its start, and a screen one that is offline', async ({
  market,
  openAs,
}) => {
  const page = await openAs(await market.client(), '/privacy', NO_WORKER);
  allowConsoleError(page, /status of 500/);
  await page.clock.install();
  await page.route('**/api/**', OUTAGES.failing.answer);
  await page.goto('/notifications');
  await expectAlert(page, OUTAGES.failing.message);
  await expectSoundScreen(page, 'not-connected');
  await page.unroute('**/api/**');
  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'My orders' })).toBeVisible();

  await page.goto('/orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('searchbox').fill('plot 7');
  await expectAlert(page, "You're offline");
  await setOffline(page, false);
  await expect(page.getByRole('alert')).toBeHidden();
});
