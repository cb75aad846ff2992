import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

import { Tappable } from '../button/Tappable';
import { Icon } from '../icon/Icon';
import { Body, Muted } from '../text/Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Has a row's padding, for use in a `RowGroup`. */
  padded?: boolean;
}

/** The whole row is the switch, which a gloved thumb can hit. */
export function SwitchRow({ label, description, checked, onChange, padded }: SwitchRowProps) {
  return (
    <Tappable
      role="switch"
      aria-checked={checked}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      minHeight="$target"
      borderRadius="$panel"
      onPress={() => onChange(!checked)}
      {...(padded && { paddingHorizontal: '$lg', paddingVertical: '$md', outlineOffset: -2 })}
    >
      <YStack flex={1} gap="$xxs">
        <Body>{label}</Body>
        {description ? <Muted>{description}</Muted> : null}
      </YStack>
      <View
        width={52}
        padding={3}
        alignItems={checked ? 'flex-end' : 'flex-start'}
        borderRadius="$pill"
        backgroundColor={checked ? '$brand' : '$outline'}
      >
        <View
          width={26}
          height={26}
          alignItems="center"
          justifyContent="center"
          borderRadius="$pill"
          backgroundColor="$card"
        >
          {checked && <Icon name="checkmark-sharp" size={16} color="brandText" />}
        </View>
      </View>
    </Tappable>
  );
}
