import { View, type ViewProps } from '@tamagui/core';
import { Platform } from 'react-native';

const ONE_STOP = Platform.select({ native: { accessible: true } });

/** A drawing made of views, which a screen reader hears as its label alone. */
export function Figure({ label, ...props }: ViewProps & { label: string }) {
  return <View role="img" aria-label={label} {...ONE_STOP} {...props} />;
}
