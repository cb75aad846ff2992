import type { SavedSignIn } from '@/stores/session';

const KEY = 'sign-in';

export async function loadSignIn(): Promise<SavedSignIn | null> {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null');
}

/** Keeps only who is signed in. The refresh token is a cookie that scripts can't read. */
export async function saveSignIn(saved: SavedSignIn | null): Promise<void> {
  if (saved) localStorage.setItem(KEY, JSON.stringify({ account: saved.account }));
  else localStorage.removeItem(KEY);
}

/** Reports a sign-in or sign-out in another tab. */
export function watchSignIn(onChange: () => void): void {
  addEventListener('storage', (event) => event.key === KEY && onChange());
}
