import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';

import { Tappable, type Action } from '../button/Tappable';
import { Icon, type IconName } from '../icon/Icon';
import { Body, Muted } from '../text/Text';

interface ListRowProps extends Action, PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own, kept outside the row's touch target. */
  control?: ReactNode;
  chevron?: boolean;
  bold?: boolean;
  danger?: boolean;
  dimmed?: boolean;
}

const LAYOUT = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: 56,
  paddingHorizontal: '$lg',
  paddingVertical: '$md',
} as const;

export function ListRow({ href, onPress, control, ...content }: ListRowProps) {
  const layout = { ...LAYOUT, paddingRight: control ? '$xs' : '$lg' } as const;
  return (
    <XStack
      alignItems="center"
      backgroundColor="$card"
      borderRadius="$card"
      paddingRight={control ? '$sm' : 0}
    >
      {href || onPress ? (
        <Tappable
          {...layout}
          href={href}
          onPress={onPress}
          borderRadius="$card"
          outlineOffset={-2}
          pressStyle={{ backgroundColor: '$pressed' }}
        >
          <RowContent chevron={!control} {...content} />
        </Tappable>
      ) : (
        <View {...layout}>
          <RowContent {...content} />
        </View>
      )}
      {control}
    </XStack>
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
      {/* The trailing part drops under the title when it would squeeze it. */}
      <XStack
        flex={1}
        flexWrap="wrap"
        alignItems="center"
        justifyContent="flex-end"
        columnGap="$md"
        rowGap="$xs"
      >
        <YStack flexGrow={1} flexBasis="50%" gap="$xxs">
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
