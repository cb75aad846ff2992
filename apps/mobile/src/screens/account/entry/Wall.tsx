import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';

const FILLS = { '#': '$brand', '*': '$accent', ' ': 'transparent' } as const;

/** A wall being built, for decoration. Its courses run from the top: `#` is a brick and `*` the orange one. */
export function Wall({ courses }: { courses: string[] }) {
  return (
    <YStack aria-hidden gap="$xs" overflow="hidden">
      {courses.map((course, row) => (
        <XStack key={row} gap="$xs" width="120%" marginLeft={row % 2 ? '-5%' : '-15%'}>
          {[...course].map((brick, place) => (
            <View
              key={place}
              flex={1}
              aspectRatio={2.8}
              borderRadius="$small"
              backgroundColor={FILLS[brick as keyof typeof FILLS]}
            />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
