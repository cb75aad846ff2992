import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import path from 'node:path';
import { adoptTokens, restoreSession } from '@/services/tokens';

const routes = getMockContext(path.resolve(__dirname, '../../app'));

export async function signInAs(person) {
  await restoreSession();
  await adoptTokens({ access_token: person.token, refresh_token: person.refreshToken || undefined });
}

/** Opens the whole app at an address, signed in if a person is given. Timers stay real, for the real server. */
export async function openApp(address, person?) {
  if (person) await signInAs(person);
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  return render(<ExpoRoot context={routes} location={address} />);
}

/** Closes the app and opens it again with what the phone has stored. */
export async function restartApp(address) {
  screen.unmount();
  const { beginSession, currentSession, useSession } = jest.requireActual('@/stores/session');
  const { id, role } = currentSession();
  useSession.setState({ session: null });
  await beginSession({ id, role });
  return openApp(address);
}

export const currentAddress = () => store.getRouteInfo().pathnameWithParams;
