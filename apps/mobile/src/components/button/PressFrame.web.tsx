import { styled, View } from '@tamagui/core';

import type { PressFrameProps } from './PressFrame';

const Frame = styled(View, {
  render: 'button',
  role: 'button',
  cursor: 'pointer',
  outlineOffset: 2,
  focusVisibleStyle: { outlineColor: '$ink', outlineStyle: 'solid', outlineWidth: 2 },
});

export function PressFrame({ disabled, pressStyle, onPress, ...props }: PressFrameProps) {
  // Marked rather than natively disabled, so that a button which starts loading keeps the keyboard's focus.
  if (disabled) return <Frame aria-disabled cursor="default" {...props} />;
  return (
    <Frame render={'href' in props ? 'a' : 'button'} pressStyle={pressStyle} onPress={onPress} {...props} />
  );
}
