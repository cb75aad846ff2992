import { styled, View } from '@tamagui/core';

/** Keeps a wide screen's foot under its second column, where buttons would otherwise span the window. */
export const FootEnd = styled(View, {
  gap: '$sm',
  $roomy: { width: '50%', alignSelf: 'flex-end', paddingLeft: '$sm' },
});
