import type { BrowserContext, Page } from '@playwright/test';

/** What Chromium itself logs for a refusal or for having no signal. The app can't silence these. */
const BROWSER_NOISE = [/^Failed to load resource: .* status of 4\d\d/, /net::ERR_INTERNET_DISCONNECTED/];

const allowed = new WeakMap<BrowserContext, RegExp[]>();

/** For a test that breaks something on purpose, such as answering a request with a 500. */
export function allowConsoleError(page: Page, pattern: RegExp) {
  allowed.get(page.context())?.push(pattern);
}

/** Collects a window's console errors, uncaught errors and requests to any host but the server. */
export function watchForFaults(context: BrowserContext, serverUrl: string): string[] {
  const faults: string[] = [];
  const patterns = [...BROWSER_NOISE];
  allowed.set(context, patterns);

  const checkHost = (address: string) => {
    const { host } = new URL(address);
    if (host && host !== new URL(serverUrl).host) faults.push(`Request to another host: ${address}`);
  };

  context.on('console', (message) => {
    if (message.type() === 'error' && !patterns.some((pattern) => pattern.test(message.text()))) {
      faults.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  return faults;
}
