import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';

import { Muted } from '../text/Text';
import { Card } from './Card';
import { RowGroup } from './RowGroup';

interface SectionProps extends PropsWithChildren {
  title: string;
  right?: ReactNode;
  /** The children are rows, to be divided by lines. */
  rows?: boolean;
  /** The children bring their own cards. */
  plain?: boolean;
}

export function Section({ title, right, rows, plain, children }: SectionProps) {
  const Holder = rows ? RowGroup : Card;
  return (
    <YStack gap="$sm">
      <XStack
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        gap="$sm"
        paddingHorizontal="$xs"
      >
        <Muted render="h2" role="heading">
          {title}
        </Muted>
        {right}
      </XStack>
      {plain ? children : <Holder>{children}</Holder>}
    </YStack>
  );
}
