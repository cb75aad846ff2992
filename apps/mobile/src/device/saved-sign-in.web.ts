import type { SavedSignIn } from '@/stores/session';

const KEY = 'sign-in';

export function loadSignIn(): Promise<SavedSignIn | null> {
  return Promise.resolve(JSON.parse(localStorage.getItem(KEY) ?? 'null') as SavedSignIn | null);
}

/** Keeps only who is signed in. The refresh token is a cookie that scripts can't read. */
export function saveSignIn(saved: SavedSignIn | null): Promise<void> {
  if (saved) localStorage.setItem(KEY, JSON.stringify({ account: saved.account }));
  else localStorage.removeItem(KEY);
  return Promise.resolve();
}

/** Reports a sign-in or sign-out in another tab. */
export function watchSignIn(onChange: () => void): void {
  addEventListener('storage', (event) => event.key === KEY && onChange());
}
