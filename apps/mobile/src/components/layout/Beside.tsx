import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';

import { scalable } from '@/styles/fonts';

/** Room for a long word of a name. */
const TEXT_ROOM = scalable(140);

/** A picture with its text beside it, or under it when the text is too large for that. */
export function Beside({ picture, children }: PropsWithChildren<{ picture: ReactNode }>) {
  return (
    <XStack flexWrap="wrap" alignItems="center" gap="$md">
      {picture}
      <YStack flexGrow={1} flexShrink={1} flexBasis={TEXT_ROOM} minWidth={0} gap="$xxs">
        {children}
      </YStack>
    </XStack>
  );
}
