import { View } from '@tamagui/core';

import { Button } from '../button/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message?: string;
  offline?: boolean;
  onRetry?: () => void;
}

const OFFLINE = {
  icon: 'cloud-offline-outline',
  title: "You're offline",
  message: 'Check your connection, then try again.',
} as const;

export function ErrorState({ message, offline, onRetry }: ErrorStateProps) {
  const failed = {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: "This didn't load",
    message,
  } as const;
  return (
    <View role="alert" flexGrow={1}>
      <EmptyState {...(offline ? OFFLINE : failed)}>
        {onRetry && (
          <Button variant="outline" icon="refresh" onPress={onRetry}>
            Try again
          </Button>
        )}
      </EmptyState>
    </View>
  );
}
