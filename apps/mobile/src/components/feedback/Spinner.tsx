import { ActivityIndicator } from 'react-native';

import { colors } from '@/styles/tokens';

export function Spinner({ label = 'Loading', large }: { label?: string; large?: boolean }) {
  return (
    <ActivityIndicator
      role="progressbar"
      aria-label={label}
      size={large ? 'large' : 'small'}
      color={colors.brandText}
    />
  );
}
