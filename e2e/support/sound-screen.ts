import { join } from 'node:path';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import axe from 'axe-core';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

/** Runs in the page. Scroll views clip rather than scroll sideways, so it also looks for what is cut off. */
function findOverflow(): string[] {
  const { clientWidth, scrollWidth } = document.documentElement;
  const mayOverflow = (element: Element | null): boolean => {
    if (!element) return false;
    const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
    const isCarousel = /auto|scroll/.test(overflowX) && overflowY === 'hidden';
    return isCarousel || textOverflow === 'ellipsis' || mayOverflow(element.parentElement);
  };
  const scrolls = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowY) || scrolls(element.parentElement));
  const matters = (element: Element) =>
    element.matches('input, textarea, button, [role=button]') ||
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim());

  const cutOff = [...document.body.querySelectorAll('*')]
    .filter((element) => matters(element) && !element.closest('[aria-hidden=true], .leaflet-container'))
    .filter((element) => {
      const { left, right, bottom } = element.getBoundingClientRect();
      if (element.matches('button') && bottom > innerHeight + 1 && !scrolls(element)) return true;
      return (left < -1 || right > clientWidth + 1) && !mayOverflow(element.parentElement);
    })
    .map((element) => `Cut off: ${element.ariaLabel ?? element.textContent}`);
  return scrollWidth > clientWidth ? ['The page scrolls sideways', ...cutOff] : cutOff;
}

/** Runs in the page. */
async function findViolations(): Promise<string[]> {
  const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} at ${html.slice(0, 300)}`),
  );
}

export async function findFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return [...(await page.evaluate(findViolations)), ...(await page.evaluate(findOverflow))];
}

/** The app lays itself out again in the frame after a resize, and a test must not measure or click before that. */
async function resize(page: Page, viewport: ViewportSize) {
  await page.setViewportSize(viewport);
  await page.waitForFunction((width) => innerWidth === width, viewport.width);
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
}

const setTextSize = (page: Page, size: string) =>
  page.evaluate((fontSize) => void (document.documentElement.style.fontSize = fontSize), size);

/**
 * Checks the screen as it stands for accessibility and overflow, on a small phone, a phone and a desktop,
 * then for overflow with 200% text. With SCREENSHOTS set to a folder, saves a picture of each there.
 */
export async function expectSoundScreen(page: Page, name = new URL(page.url()).pathname.slice(1)) {
  const original = page.viewportSize();
  await page.evaluate(() => document.fonts.ready);

  async function check(view: string, find: () => Promise<string[]>) {
    try {
      // Polled, since a screen in mid-transition is faint and out of place.
      await expect.poll(find, { message: `${name} at ${view}` }).toEqual([]);
    } finally {
      const folder = process.env.SCREENSHOTS;
      if (folder) await page.screenshot({ path: join(folder, `${name.replace(/\W+/g, '-')}-${view}.png`) });
    }
  }

  for (const viewport of VIEWPORTS) {
    await resize(page, viewport);
    await check(String(viewport.width), () => findFaults(page));
  }
  await resize(page, VIEWPORTS[0]);
  await setTextSize(page, '200%');
  await check('large', () => page.evaluate(findOverflow));
  await setTextSize(page, '');
  if (original) await resize(page, original);
}
