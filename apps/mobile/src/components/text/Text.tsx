import { styled, Text } from '@tamagui/core';

import { largePriceSize } from '@/styles/fonts';

export const Body = styled(Text, {
  fontFamily: '$body',
  fontSize: '$body',
  lineHeight: '$body',
  fontWeight: '500',
  color: '$ink',
  flexShrink: 1,
  minWidth: 0,
  variants: { bold: { true: { fontWeight: '700' } } } as const,
});

export const Small = styled(Body, { fontSize: '$small', lineHeight: '$small' });

export const Muted = styled(Small, { color: '$muted' });

export const Caption = styled(Body, { fontSize: '$caption', lineHeight: '$caption', color: '$muted' });

export const Title = styled(Body, {
  role: 'heading',
  render: 'h1',
  fontSize: '$title',
  lineHeight: '$title',
  fontWeight: '700',
  letterSpacing: -0.4,
});

export const Heading = styled(Title, {
  render: 'h2',
  fontSize: '$heading',
  lineHeight: '$heading',
  letterSpacing: -0.2,
});

export const Price = styled(Body, {
  fontWeight: '700',
  textAlign: 'right',
  variants: { large: { true: { fontSize: largePriceSize, lineHeight: '$heading' } } } as const,
});
