import { isWeb, styled, View } from '@tamagui/core';
import type { ReactNode } from 'react';

/** Keeps the shorter half in view while the longer scrolls. */
const STICKY = { position: 'sticky', top: '$lg' } as const;

const Half = styled(View, { gap: '$lg', $roomy: { flex: 1, minWidth: 0, ...(isWeb && STICKY) } });

/** Side by side where there is room, and one above the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  return (
    <View gap="$lg" $roomy={{ flexDirection: 'row', alignItems: 'flex-start' }}>
      <Half>{first}</Half>
      <Half>{second}</Half>
    </View>
  );
}
