import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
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
  const matters = (element: Element) =>
    element.matches('input, textarea, button, [role=button]') ||
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim());

  const cutOff = [...document.body.querySelectorAll('*')]
    .filter((element) => matters(element) && !element.closest('[aria-hidden=true], .leaflet-container'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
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

/**
 * Checks the screen as it stands for accessibility and overflow, on a small phone, a phone and a desktop.
 * With SCREENSHOTS set to a folder, saves `<name>-<width>.png` there.
 */
export async function expectSoundScreen(page: Page, name = new URL(page.url()).pathname.slice(1)) {
  const original = page.viewportSize();
  await page.evaluate(() => document.fonts.ready);

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    try {
      // Polled, since a screen in mid-transition is faint and out of place.
      await expect.poll(() => findFaults(page), { message: `${name} at ${viewport.width} px` }).toEqual([]);
    } finally {
      const folder = process.env.SCREENSHOTS;
      const file = `${name.replace(/\W+/g, '-')}-${viewport.width}.png`;
      if (folder) await page.screenshot({ path: join(folder, file) });
    }
  }
  if (original) await page.setViewportSize(original);
}
