import { styled, View } from '@tamagui/core';

export const Card = styled(View, {
  backgroundColor: '$card',
  borderRadius: '$panel',
  padding: '$lg',
  gap: '$md',
  variants: {
    /** For rows, which run from edge to edge. */
    flush: { true: { padding: 0, gap: 0, overflow: 'hidden' } },
  } as const,
});

export const Divider = styled(View, { height: 1, backgroundColor: '$line' });
