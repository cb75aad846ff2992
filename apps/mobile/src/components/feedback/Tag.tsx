import { XStack } from '@tamagui/stacks';
import type { PropsWithChildren } from 'react';

import { tones, type Tone } from '@/styles/tokens';

import { Icon, type IconName } from '../icon/Icon';
import { Caption } from '../text/Text';

interface TagProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ children, tone = 'neutral', icon }: TagProps) {
  const { text, tint } = tones[tone];
  return (
    // The outer row keeps the tint as wide as the text wherever the tag is put.
    <XStack maxWidth="100%">
      <XStack
        flexShrink={1}
        alignItems="center"
        gap="$xs"
        paddingHorizontal="$sm"
        paddingVertical={3}
        borderRadius="$small"
        backgroundColor={`$${tint}`}
      >
        {icon && <Icon name={icon} size={14} color={text} />}
        <Caption bold color={`$${text}`}>
          {children}
        </Caption>
      </XStack>
    </XStack>
  );
}
