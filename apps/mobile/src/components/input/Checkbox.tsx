import { View } from '@tamagui/core';

import { Tappable } from '../button/Tappable';
import { Icon } from '../icon/Icon';
import { Body } from '../text/Text';

interface CheckboxProps {
  label: string;
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, hideLabel, checked, onChange }: CheckboxProps) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      flexDirection="row"
      alignItems="center"
      justifyContent={hideLabel ? 'center' : 'flex-start'}
      gap="$md"
      minHeight="$target"
      minWidth="$target"
      maxWidth="100%"
      borderRadius="$control"
      onPress={() => onChange(!checked)}
    >
      <View
        width={24}
        height={24}
        alignItems="center"
        justifyContent="center"
        borderRadius="$small"
        borderWidth={2}
        borderColor={checked ? '$brand' : '$outline'}
        backgroundColor={checked ? '$brand' : '$card'}
      >
        {checked && <Icon name="checkmark-sharp" size={18} />}
      </View>
      {!hideLabel && <Body>{label}</Body>}
    </Tappable>
  );
}
