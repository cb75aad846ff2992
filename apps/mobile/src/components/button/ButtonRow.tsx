import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { Children, type PropsWithChildren } from 'react';

/** Buttons side by side, the main one last. They stack when their labels don't fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <XStack flexWrap="wrap" gap="$sm">
      {Children.map(
        children,
        (button) =>
          button && (
            <View flexGrow={1} minWidth="30%" maxWidth="100%">
              {button}
            </View>
          ),
      )}
    </XStack>
  );
}
