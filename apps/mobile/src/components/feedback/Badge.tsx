import { View } from '@tamagui/core';

import { growsLess } from '@/styles/fonts';

import { Caption } from '../text/Text';

const MOST_SHOWN = 99;

export function Badge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View
      minWidth={18}
      justifyContent="center"
      paddingHorizontal={5}
      paddingVertical={1}
      borderRadius="$pill"
      backgroundColor="$accent"
    >
      <Caption {...growsLess('caption')} bold color="$ink" textAlign="center">
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Caption>
    </View>
  );
}
