import InterBold from '@tamagui/font-inter/otf/Inter-Bold.otf';
import InterMedium from '@tamagui/font-inter/otf/Inter-Medium.otf';
import { useFonts } from 'expo-font';

import { BAR_TEXT_GROWTH, type fontSize } from './tokens';

export const fontFamily = 'InterMedium';

/** Phones apply the user's text size themselves. */
export const scalable = (points: number) => points;

export const largePriceSize = '$heading' as const;

/** Props for text that has no room to double: in a bar that never scrolls away, or in a fixed grid. */
export const growsLess = (_size: keyof typeof fontSize): object => ({
  maxFontSizeMultiplier: BAR_TEXT_GROWTH,
});

export function useFontsSettled() {
  const [loaded, error] = useFonts({ InterMedium, InterBold });
  return loaded || error !== null;
}
