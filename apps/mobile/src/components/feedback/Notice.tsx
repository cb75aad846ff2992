import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';

import { tones } from '@/styles/tokens';

import { Button } from '../button/Button';
import type { Action } from '../button/Tappable';
import { Icon, type IconName } from '../icon/Icon';
import { Small } from '../text/Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface NoticeProps extends PropsWithChildren {
  tone?: keyof typeof ICONS;
  title?: string;
  icon?: IconName;
  action?: Action & { label: string; loading?: boolean };
}

export function Notice({ children, tone = 'info', title, icon = ICONS[tone], action }: NoticeProps) {
  const { text, tint } = tones[tone];
  const urgent = tone === 'danger';
  useAnnouncement(urgent && typeof children === 'string' ? children : undefined);

  return (
    <XStack
      role={urgent ? 'alert' : 'status'}
      gap="$sm"
      padding="$md"
      borderRadius="$panel"
      backgroundColor={`$${tint}`}
    >
      <Icon name={icon} color={text} />
      <YStack flex={1} gap="$xxs">
        {title ? (
          <Small bold color={`$${text}`}>
            {title}
          </Small>
        ) : null}
        <Small color={title ? '$ink' : `$${text}`}>{children}</Small>
        {action && (
          <Button
            small
            variant="outline"
            alignSelf="flex-start"
            marginTop="$sm"
            href={action.href}
            loading={action.loading}
            onPress={action.onPress}
          >
            {action.label}
          </Button>
        )}
      </YStack>
    </XStack>
  );
}
