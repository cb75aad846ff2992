import { router, useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSession } from '@/stores/session';
import { HOME, mayOpen, standingOf, type Standing } from './access';

/** The link that someone opened while signed out, until they have signed in. */
let interrupted: string | undefined;

function leave(standing: Standing, wanted?: string) {
  const destination = (standing !== 'guest' && interrupted) || HOME[standing];
  interrupted = wanted;
  // Otherwise Back would lead from the signed-in app to the sign-in screens.
  if (router.canDismiss()) router.dismissAll();
  router.replace(destination);
}

function TurnAway({ standing, remember }: { standing: Standing; remember: boolean }) {
  const href = useUnstableGlobalHref();
  const [leaveOnce] = useState(() => () => leave(standing, remember ? href : undefined));
  useFocusEffect(leaveOnce);
  return null;
}

function Guard({ routeName, children }: { routeName: string; children: ReactElement }) {
  const standing = useSession((state) => standingOf(state.session));
  // The page that someone signs out from is not offered to whoever signs in next.
  const [arrivedAsGuest] = useState(standing === 'guest');

  if (mayOpen(routeName, standing)) return children;
  const remember = arrivedAsGuest && routeName === '(account)';
  return <TurnAway key={standing} standing={standing} remember={remember} />;
}

/** A navigator's `screenLayout`: sends people home from routes that aren't for them. */
export function guarded({ route, children }: { route: { name: string }; children: ReactElement }) {
  return <Guard routeName={route.name}>{children}</Guard>;
}
