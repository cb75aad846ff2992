import { YStack } from '@tamagui/stacks';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useMarketQuery } from '@/services/market';
import { useMeQuery } from '@/services/me';
import { SignedInContext } from '@/services/signed-in';
import { accessToken, signOut } from '@/services/tokens';
import type { Session } from '@/stores/session';
import { Button } from '../button/Button';
import { ErrorState } from '../feedback/ErrorState';
import { Spinner } from '../feedback/Spinner';
import { Screen } from '../layout/Screen';

/** Holds the signed-in screens back until the market and the user are known, from the cache or the server. */
export function AccountGate({ session, children }: PropsWithChildren<{ session: Session }>) {
  const marketQuery = useMarketQuery();
  const meQuery = useMeQuery();
  const { data: market, dataUpdatedAt: marketReadAt } = marketQuery;
  const me = meQuery.data;
  const signedIn = useMemo(() => me && market && { me, market, marketReadAt }, [me, market, marketReadAt]);

  const roleChosenElsewhere = Boolean(me?.role && !session.role);
  useEffect(() => {
    if (!roleChosenElsewhere) return;
    accessToken(session)
      .then((roleless) => accessToken(session, roleless))
      .catch(() => {});
  }, [roleChosenElsewhere, session]);

  if (signedIn) return <SignedInContext value={signedIn}>{children}</SignedInContext>;

  const stuck = [marketQuery, meQuery].find((query) => !query.data && (query.error || query.isPaused));
  if (!stuck) {
    return (
      <YStack flex={1} justifyContent="center" backgroundColor="$page">
        <Spinner large />
      </YStack>
    );
  }
  return (
    <Screen bare title="Not connected">
      <ErrorState
        offline={stuck.isPaused}
        message={stuck.error?.message}
        onRetry={() => void Promise.all([marketQuery.refetch(), meQuery.refetch()])}
      />
      <Button variant="quiet" onPress={signOut}>
        Sign out
      </Button>
    </Screen>
  );
}
