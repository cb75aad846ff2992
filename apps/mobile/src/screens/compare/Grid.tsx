import { styled, View } from '@tamagui/core';

const LABEL_WIDTH = 200;

/** A line of the comparison. On a phone its label goes above the columns, which leaves them the whole width. */
export const Line = styled(View, {
  flexDirection: 'row',
  flexWrap: 'wrap',
  columnGap: '$xs',
  paddingHorizontal: '$sm',
  $narrow: { paddingHorizontal: '$xs' },
  $roomy: { flexWrap: 'nowrap', alignItems: 'center' },
});

export const LabelSlot = styled(View, { width: '100%', $roomy: { width: LABEL_WIDTH } });

export const Slot = styled(View, { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 });
