import { View } from '@tamagui/core';

import { colors } from '@/styles/tokens';

import { Icon, type IconName } from '../icon/Icon';
import { Body, Small } from '../text/Text';
import { Tappable, type Action } from './Tappable';

interface FloatingPillProps extends Action {
  label: string;
  count?: number;
  icon?: IconName;
}

export function FloatingPill({ label, count, icon, ...action }: FloatingPillProps) {
  return (
    <Tappable
      aria-label={count === undefined ? label : `${label} ${count}`}
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      maxWidth="100%"
      minHeight="$control"
      paddingHorizontal="$xl"
      paddingVertical="$sm"
      borderRadius="$pill"
      backgroundColor="$accent"
      boxShadow={`0 4px 14px ${colors.shadow}`}
      pointerEvents="auto"
      pressStyle={{ backgroundColor: '$accentPressed' }}
      {...action}
    >
      {icon && <Icon name={icon} />}
      <Body bold>{label}</Body>
      {count !== undefined && (
        <View
          minWidth={24}
          paddingHorizontal={6}
          paddingVertical="$xxs"
          borderRadius="$pill"
          backgroundColor="$ink"
        >
          <Small bold color="$card" textAlign="center">
            {count}
          </Small>
        </View>
      )}
    </Tappable>
  );
}
