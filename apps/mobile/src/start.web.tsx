import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx as routes } from 'expo-router/_ctx';
import { HOME, standingOf } from '@/components/navigation/access';
import { restoreSession } from '@/services/tokens';
import { currentSession } from '@/stores/session';
import '@/web-export';
// Imported here, the sign-in form is part of the first download and needs no other.
import '../app/(guest)/welcome';
import '../app/_layout';

/** Spares the first screen a redirect, and the pause that React makes after code that arrives late. */
async function prepareFirstScreen(): Promise<void> {
  await restoreSession();
  const session = currentSession();
  if (location.pathname === '/') history.replaceState(null, '', HOME[standingOf(session)]);
  // If one doesn't arrive, the router asks again and shows the failure.
  if (session)
    await Promise.allSettled([import('../app/(account)/_layout'), import('../app/(account)/(tabs)/_layout')]);
}

void prepareFirstScreen().finally(() => {
  const address = new URL(location.href);
  registerRootComponent(() => <ExpoRoot context={routes} location={address} />);
});
