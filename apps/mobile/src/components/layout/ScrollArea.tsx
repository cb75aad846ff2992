import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Taps reach buttons while the keyboard is up, and in browsers the arrow keys can scroll it. */
export const scrollBehaviour = {
  keyboardShouldPersistTaps: 'handled',
  tabIndex: Platform.select({ web: 0 as const }),
} as const;

export function ScrollArea(props: ScrollViewProps) {
  return <ScrollView {...scrollBehaviour} {...props} />;
}
