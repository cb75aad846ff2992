import type { Tokens } from '@brickbid/domain/contract';
import type { Role } from '@brickbid/domain/vocabulary';
import { create } from 'zustand';
import { eraseSessionStorage, openSessionStorage, type SessionStorage } from './session-storage';

export interface Account {
  id: string;
  role: Role | null;
}

/** With no account, it is a sign-out that the server hasn't heard of yet. */
export interface SavedSignIn extends Partial<Tokens> {
  account: Account | null;
}

export interface Session extends Account {
  /** Aborts on sign-out, and with it everything that was in flight for this account. */
  ended: AbortSignal;
  storage: SessionStorage;
}

interface SessionState {
  /** False until the saved sign-in has been read. */
  ready: boolean;
  session: Session | null;
}

export const useSession = create<SessionState>(() => ({ ready: false, session: null }));

export const currentSession = (): Session | null => useSession.getState().session;

let lifetime = new AbortController();

function closeCurrent(): void {
  lifetime.abort();
  lifetime = new AbortController();
  useSession.setState({ session: null });
}

/** Makes this the signed-in account. Any other account's session ends before this returns its promise. */
export async function beginSession(account: Account): Promise<void> {
  const current = currentSession();
  if (current?.id === account.id) {
    if (current.role !== account.role) useSession.setState({ session: { ...current, ...account } });
    return;
  }
  closeCurrent();
  const ended = lifetime.signal;
  const storage = await openSessionStorage(account.id, ended);
  if (!ended.aborted) useSession.setState({ ready: true, session: { ...account, ended, storage } });
}

export async function endSession(): Promise<void> {
  closeCurrent();
  useSession.setState({ ready: true });
  await eraseSessionStorage();
}

/** Calls back whenever someone signs in (with their session) or out (with null). */
export function onAccountChange(listener: (session: Session | null) => void): () => void {
  return useSession.subscribe(({ session }, before) => {
    if (session?.id !== before.session?.id) listener(session);
  });
}
