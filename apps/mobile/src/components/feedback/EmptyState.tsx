import { YStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';

import type { Tone } from '@/styles/tokens';

import type { IconName } from '../icon/Icon';
import { IconDisc } from '../icon/IconDisc';
import { Body, Muted } from '../text/Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** The children are the next step: usually one button. */
export function EmptyState({ icon, title, message, tone = 'info', children }: EmptyStateProps) {
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap="$lg" paddingVertical="$xxl">
      <IconDisc icon={icon} tone={tone} size={72} />
      <YStack gap="$xs" width="100%" maxWidth={340}>
        <Body bold textAlign="center">
          {title}
        </Body>
        {message ? <Muted textAlign="center">{message}</Muted> : null}
      </YStack>
      {children}
    </YStack>
  );
}
