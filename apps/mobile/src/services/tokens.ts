import type { AccessClaims, Tokens } from '@brickbid/domain/contract';
import { SECOND } from '@brickbid/domain/time';
import { jwtDecode } from 'jwt-decode';
import { loadSignIn, saveSignIn, watchSignIn } from '@/device/saved-sign-in';
import { beginSession, currentSession, endSession, type Session } from '@/stores/session';
import { ApiError } from './api-error';
import { onConnectionChange } from './connection';
import { send } from './http';

const EXPIRY_MARGIN = 5 * SECOND;

let held: Partial<Tokens> = {};
/** False when the device's clock is so far ahead that even a new token looks expired. */
let clockTrusted = true;
const renewals = new WeakMap<AbortSignal, Promise<string>>();

const looksExpired = (token: string) =>
  jwtDecode<AccessClaims>(token).exp * SECOND - EXPIRY_MARGIN < Date.now();

/** Signs in as whoever the tokens name, or carries on with their new tokens and role. */
export async function adoptTokens(tokens: Tokens): Promise<void> {
  const { sub: id, role } = jwtDecode<AccessClaims>(tokens.access_token);
  held = id === currentSession()?.id ? { ...held, ...tokens } : tokens;
  clockTrusted = !looksExpired(tokens.access_token);
  await Promise.all([beginSession({ id, role }), saveSignIn({ account: { id, role }, ...held })]);
}

async function renew({ ended }: Session): Promise<string> {
  try {
    const data = { refresh_token: held.refresh_token };
    const tokens = await send<Tokens>({ method: 'POST', url: '/auth/refresh', data, signal: ended });
    if (!ended.aborted) await adoptTokens(tokens);
    return tokens.access_token;
  } catch (error) {
    if (error instanceof ApiError && error.refused && !ended.aborted) {
      held = {};
      await Promise.all([endSession(), saveSignIn(null)]);
    }
    throw error;
  } finally {
    renewals.delete(ended);
  }
}

/** A usable access token, other than the one just `rejected`. All who need a new one share one refresh. */
export async function accessToken(session: Session, rejected?: string): Promise<string> {
  const token = held.access_token;
  const usable = token && token !== rejected && !(clockTrusted && looksExpired(token));
  if (!usable && !session.ended.aborted && !renewals.has(session.ended)) {
    renewals.set(session.ended, renew(session));
  }
  const fresh = await (renewals.get(session.ended) ?? token);
  // By now the token may be the next account's.
  if (!fresh || session.ended.aborted) throw ApiError.signedOut();
  return fresh;
}

async function revokeAbandoned(): Promise<void> {
  const saved = await loadSignIn();
  if (!saved || saved.account) return;
  try {
    await send({ method: 'POST', url: '/auth/sign-out', data: { refresh_token: saved.refresh_token } });
  } catch (error) {
    if (!(error instanceof ApiError && error.refused)) return;
  }
  if (!(await loadSignIn())?.account) await saveSignIn(null);
}

let revocation = Promise.resolve();

/** Tells the server of a sign-out that it hasn't heard of. Without signal, that waits for the next chance. */
export const finishSignOut = (): Promise<void> =>
  (revocation = revocation.then(revokeAbandoned, revokeAbandoned));

/** Takes effect on the device at once, signal or not. */
export async function signOut(): Promise<void> {
  const { refresh_token } = held;
  held = {};
  await Promise.all([endSession(), saveSignIn({ account: null, refresh_token })]);
  await finishSignOut();
}

async function followSavedSignIn(): Promise<void> {
  const { account, ...tokens } = (await loadSignIn()) ?? { account: null };
  held = account ? tokens : {};
  await (account ? beginSession(account) : endSession());
}

let restoration: Promise<void> | undefined;

/** Opens the saved session without a request. Whatever starts the app, screen or background task, calls it. */
export function restoreSession(): Promise<void> {
  return (restoration ??= followSavedSignIn()
    .catch(endSession)
    .then(() => {
      watchSignIn(() => void followSavedSignIn());
      onConnectionChange((online) => online && void finishSignOut());
      void finishSignOut();
    }));
}
