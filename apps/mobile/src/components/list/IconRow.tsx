import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';

import { IconDisc } from '../icon/IconDisc';
import type { IconName } from '../icon/Icon';
import { Body, Muted } from '../text/Text';

interface IconRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function IconRow({ icon, title, subtitle, children }: IconRowProps) {
  return (
    <XStack gap="$md" alignItems="flex-start">
      <IconDisc icon={icon} />
      <YStack flex={1} alignSelf="center" gap="$xxs">
        <Body>{title}</Body>
        {subtitle ? <Muted>{subtitle}</Muted> : null}
        {children}
      </YStack>
    </XStack>
  );
}
