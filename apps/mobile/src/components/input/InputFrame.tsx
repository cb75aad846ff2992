import { styled, View } from '@tamagui/core';

export const INPUT_BOX = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$sm',
  minHeight: '$control',
  paddingHorizontal: '$md',
  borderWidth: 1,
  borderColor: '$outline',
  borderRadius: '$control',
  backgroundColor: '$card',
} as const;

const ring = { outlineWidth: 2, outlineOffset: -1, outlineStyle: 'solid' } as const;

export const InputFrame = styled(View, {
  ...INPUT_BOX,
  variants: {
    active: { true: { ...ring, outlineColor: '$brandText' } },
    invalid: { true: { borderColor: '$danger', outlineColor: '$danger' } },
    locked: { true: { borderColor: '$line', backgroundColor: '$page' } },
  } as const,
});
