import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { StyleProvider } from '@/styles/StyleProvider';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  // In a browser the usual cause is a screen whose code didn't download, and only a reload asks again.
  const tryAgain = Platform.OS === 'web' ? () => location.reload() : retry;

  return (
    <StyleProvider>
      <Screen title="Something went wrong">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="This screen couldn't be shown"
          message="Check your connection and try again. What you had saved is safe."
        >
          <Button icon="refresh" onPress={tryAgain}>
            Try again
          </Button>
        </EmptyState>
      </Screen>
    </StyleProvider>
  );
}
