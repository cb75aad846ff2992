import { expect, type Locator, type Page } from '@playwright/test';

/** A name given as text is the whole name. */
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Cuts or restores a window's connection, and waits until the app has noticed. */
export async function setOffline(page: Page, offline: boolean) {
  await page.context().setOffline(offline);
  await expect(page.getByTestId('offline-strip')).toHaveCount(offline ? 1 : 0);
}
