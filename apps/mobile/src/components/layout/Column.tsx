import { View, type ViewProps } from '@tamagui/core';
import { createContext, use } from 'react';

import { size, space } from '@/styles/tokens';

export const ColumnWidth = createContext(size.column);

/** The screen's centred column, for scroll views that must span the window themselves. */
export function useColumnStyle() {
  return {
    width: '100%',
    maxWidth: use(ColumnWidth),
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  } as const;
}

export function Column(props: ViewProps) {
  return <View {...useColumnStyle()} {...props} />;
}
