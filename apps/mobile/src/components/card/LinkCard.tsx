import { XStack, YStack } from '@tamagui/stacks';
import type { Href } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { Tappable } from '../button/Tappable';
import { Caption, Price } from '../text/Text';
import { Divider } from './Card';

interface LinkCardProps extends PropsWithChildren {
  href: Href;
  tags: ReactNode;
  /** The figure that the list is read for, and what it is. */
  figure: string;
  figureNote?: string;
}

/** An order or a job in a list: a row that says what it is, over its tags and one figure. */
export function LinkCard({ href, tags, figure, figureNote, children }: LinkCardProps) {
  return (
    <Tappable
      href={href}
      gap="$md"
      padding="$lg"
      borderRadius="$panel"
      backgroundColor="$card"
      pressStyle={{ backgroundColor: '$pressed' }}
    >
      <XStack alignItems="center" gap="$md">
        {children}
      </XStack>
      <Divider />
      <XStack flexWrap="wrap" alignItems="center" gap="$xs">
        {tags}
        <YStack flexGrow={1} alignItems="flex-end" maxWidth="100%">
          <Price maxWidth="100%">{figure}</Price>
          {figureNote && <Caption textAlign="right">{figureNote}</Caption>}
        </YStack>
      </XStack>
    </Tappable>
  );
}
