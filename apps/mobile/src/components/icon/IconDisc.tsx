import { View } from '@tamagui/core';

import { tones, type Tone } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'success', size = 36 }: IconDiscProps) {
  const { text, tint } = tones[tone];
  return (
    <View
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={`$${tint}`}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}
