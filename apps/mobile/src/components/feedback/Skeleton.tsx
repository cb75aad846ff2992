import { styled, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

import { Card } from '../card/Card';
import { Figure } from '../media/Figure';

const Bone = styled(View, { height: 12, borderRadius: '$small', backgroundColor: '$pressed' });

export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <Figure role="progressbar" label="Loading" gap="$sm">
      {Array.from({ length: count }, (_, row) => (
        <Card
          key={row}
          flexDirection="row"
          alignItems="center"
          paddingVertical="$md"
          opacity={1 - row / (count + 1)}
        >
          <Bone width="$thumbnail" height="$thumbnail" borderRadius="$control" />
          <YStack flex={1} gap="$sm">
            <Bone width="70%" />
            <Bone width="45%" />
          </YStack>
          <Bone width={48} />
        </Card>
      ))}
    </Figure>
  );
}
