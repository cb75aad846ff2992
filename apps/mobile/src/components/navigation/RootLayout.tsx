import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { createQueryClient } from '@/services/query-client';
import { restoreSession } from '@/services/tokens';
import { useSession } from '@/stores/session';
import { StyleProvider } from '@/styles/StyleProvider';
import { guarded } from './Guard';
import { OfflineFrame } from './OfflineFrame';
import { SCREEN_OPTIONS } from './screen-options';

void SplashScreen.preventAutoHideAsync();

function Routes() {
  useEffect(() => SplashScreen.hide(), []);
  return <Stack screenOptions={SCREEN_OPTIONS} screenLayout={guarded} />;
}

export function RootLayout() {
  const ready = useSession((state) => state.ready);
  const [signedOutQueries] = useState(createQueryClient);
  useEffect(() => void restoreSession(), []);

  return (
    <StyleProvider>
      <QueryClientProvider client={signedOutQueries}>
        <StatusBar style="dark" />
        <OfflineFrame>{ready && <Routes />}</OfflineFrame>
      </QueryClientProvider>
    </StyleProvider>
  );
}
