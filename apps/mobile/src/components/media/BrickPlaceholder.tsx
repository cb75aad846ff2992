import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';

/** Relative brick lengths, course by course, in stretcher bond. */
const COURSES = [
  [2, 2],
  [1, 2, 1],
  [2, 2],
];

export function BrickPlaceholder() {
  return (
    <YStack width="56%" maxWidth={120} aspectRatio={1.5} justifyContent="space-between" opacity={0.4}>
      {COURSES.map((bricks, course) => (
        <XStack key={course} height="28%" justifyContent="space-between">
          {bricks.map((length, brick) => (
            <View
              key={brick}
              width={length === 2 ? '48%' : '22%'}
              borderRadius={2}
              backgroundColor="$outline"
            />
          ))}
        </XStack>
      ))}
    </YStack>
  );
}
