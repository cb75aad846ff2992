import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';

import { scalable } from '@/styles/fonts';

import { Tappable, type Action } from '../button/Tappable';
import { Icon, type IconName } from '../icon/Icon';
import { Body, Muted } from '../text/Text';

interface ListRowProps extends Action, PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  bold?: boolean;
  danger?: boolean;
  dimmed?: boolean;
}

const LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: 56,
  paddingHorizontal: '$lg',
  paddingVertical: '$md',
  borderRadius: '$panel',
  backgroundColor: '$card',
  $narrow: { gap: '$sm' },
} as const;

/** Room for a long word of the title. With less, the trailing part drops under it. */
const TITLE_ROOM = { regular: scalable(88), bold: scalable(112) };

export function ListRow({ href, onPress, ...content }: ListRowProps) {
  if (!href && !onPress) {
    return (
      <View {...LAYOUT}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Tappable
      {...LAYOUT}
      href={href}
      onPress={onPress}
      outlineOffset={-2}
      pressStyle={{ backgroundColor: '$pressed' }}
    >
      <RowContent chevron {...content} />
    </Tappable>
  );
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  chevron,
  bold,
  danger,
  dimmed,
  children,
}: ListRowProps) {
  return (
    <>
      {icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'brandText'} />}
      {leading}
      <XStack
        flex={1}
        flexWrap="wrap"
        alignItems="center"
        justifyContent="flex-end"
        columnGap="$sm"
        rowGap="$xs"
      >
        <YStack
          flexGrow={1}
          flexShrink={1}
          flexBasis={bold ? TITLE_ROOM.bold : TITLE_ROOM.regular}
          gap="$xxs"
        >
          <Body bold={bold} color={danger ? '$danger' : dimmed ? '$muted' : '$ink'}>
            {title}
          </Body>
          {subtitle ? <Muted>{subtitle}</Muted> : null}
          {children}
        </YStack>
        {trailing && (
          <YStack alignItems="flex-end" gap="$xxs" maxWidth="100%">
            {trailing}
          </YStack>
        )}
      </XStack>
      {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </>
  );
}
