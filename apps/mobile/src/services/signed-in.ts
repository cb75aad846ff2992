import type { Market, User } from '@brickbid/domain/contract';
import { createContext, use } from 'react';

/** What has loaded before any signed-in screen shows. */
interface SignedIn {
  me: User;
  market: Market;
  /** The device's clock when the server's showed `market.now`. */
  marketReadAt: number;
}

export const SignedInContext = createContext<SignedIn | null>(null);

export function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('This screen belongs under app/(account)');
  return signedIn;
}
