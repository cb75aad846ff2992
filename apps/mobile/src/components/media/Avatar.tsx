import { View } from '@tamagui/core';

import { Body } from '../text/Text';

function initialsOf(name: string) {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor="$brandSoft"
    >
      <Body
        bold
        color="$brandText"
        fontSize={Math.round(size * 0.36)}
        lineHeight={size / 2}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Body>
    </View>
  );
}
