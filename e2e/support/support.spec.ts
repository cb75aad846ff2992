// A check that can't fail proves nothing, so the shared checks are shown pages that deserve it.
import { findFaults } from './sound-screen';
import { expect, test } from './test';
import { watchForFaults } from './watch';

const pageWith = (content: string) =>
  `<html lang="en"><title>Sample</title><main><h1>Sample</h1>${content}</main></html>`;

test('a screen is faulted for a nameless control and for text that is cut off', async ({ page }) => {
  await page.setContent(
    pageWith('<button></button><div style="overflow: hidden"><p style="width: 900px">Wide</p></div>'),
  );
  expect(await findFaults(page)).toEqual([expect.stringMatching(/^button-name/), 'Cut off: Wide']);
});

test('a screen is faulted for a button that no scrolling reaches', async ({ page }) => {
  await page.setContent(pageWith('<button style="position: fixed; top: 2000px">Low</button>'));
  expect(await findFaults(page)).toEqual(['Cut off: Low']);
});

test('a window is faulted for a console error and for a request to another host', async ({
  browser,
  server,
}) => {
  const page = await browser.newPage();
  const faults = watchForFaults(page.context(), server.url);
  await page.route('http://elsewhere.invalid/**', (route) => route.fulfill({ body: '' }));
  await page.setContent(
    pageWith('<img src="http://elsewhere.invalid/pixel"><script>console.error("Broken")</script>'),
  );
  await expect
    .poll(() => faults.toSorted())
    .toEqual([
      expect.stringContaining('Console error: Broken'),
      expect.stringContaining('elsewhere.invalid'),
    ]);
  await page.close();
});

test('two people have separate windows', async ({ market, openAs }) => {
  for (const person of [await market.client(), await market.trucker()]) {
    const page = await openAs(person, '/profile');
    await expect(page.getByText(person.name)).toBeVisible();
  }
});
