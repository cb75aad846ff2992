import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { offlineCache } from '@/services/offline-cache';
import { createQueryClient } from '@/services/query-client';
import { useSession, type Session } from '@/stores/session';
import { AccountGate } from './AccountGate';
import { BackgroundWork } from './BackgroundWork';
import { Banners } from './Banners';
import { guarded } from './Guard';
import { SCREEN_OPTIONS } from './screen-options';

function AccountScope({ session }: { session: Session }) {
  const [client] = useState(createQueryClient);
  const [cache] = useState(() => offlineCache(session.storage));

  return (
    <PersistQueryClientProvider client={client} persistOptions={cache}>
      <AccountGate session={session}>
        <Stack screenOptions={SCREEN_OPTIONS} screenLayout={guarded} />
        {session.role && <BackgroundWork session={session} />}
        <Banners />
      </AccountGate>
    </PersistQueryClientProvider>
  );
}

/** Everything signed in. Each account gets its own screens and query cache, which go when it does. */
export function AccountLayout() {
  const session = useSession((state) => state.session);
  return session && <AccountScope key={session.id} session={session} />;
}
