// Installs Metro's chunk loader, which must be there before it is wrapped.
import 'expo';
import { onAccountChange } from '@/stores/session';

declare global {
  /** How Metro fetches a lazy chunk. */
  var __loadBundleAsync: (path: string) => Promise<void>;
}

// Only an export has this: the code that the other routes share, which each of them needs first.
const sharedCode = document.querySelector<HTMLDataElement>('#shared-code')?.value;

if (sharedCode) {
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (path) => load(sharedCode).then(() => load(path));
  onAccountChange((session) => {
    // Browsers offer service workers only over HTTPS and on localhost.
    if (session && isSecureContext) navigator.serviceWorker.register('/service-worker.js').catch(() => {});
  });
}
