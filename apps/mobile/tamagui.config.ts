import { createFont, createTamagui, createTokens } from '@tamagui/core';

import { fontFamily, scalable } from '@/styles/fonts';
import { colors, fontSize, lineHeight, radius, size, space } from '@/styles/tokens';

function scaleAll<Name extends string>(sizes: Record<Name, number>) {
  const entries = Object.entries<number>(sizes).map(([name, points]) => [name, scalable(points)]);
  return Object.fromEntries(entries) as Record<Name, number>;
}

export const tamaguiConfig = createTamagui({
  tokens: createTokens({ color: colors, space, size, radius, zIndex: {} }),
  themes: { light: { background: colors.page, color: colors.ink } },
  fonts: {
    body: createFont({
      family: fontFamily,
      size: scaleAll(fontSize),
      lineHeight: scaleAll(lineHeight),
      face: { 500: { normal: 'InterMedium' }, 700: { normal: 'InterBold' } },
    }),
  },
  media: { narrow: { maxWidth: 359 }, roomy: { minWidth: 720 } },
  settings: {
    defaultFont: 'body',
    disableSSR: true,
    // One set of layout rules for phones and browsers.
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    allowedStyleValues: 'somewhat-strict-web',
  },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges our tokens into Tamagui's types
  interface TamaguiCustomConfig extends AppConfig {}
}
