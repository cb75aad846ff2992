import InterBold from '@tamagui/font-inter/otf/Inter-Bold.otf';
import InterMedium from '@tamagui/font-inter/otf/Inter-Medium.otf';
import { useFonts } from 'expo-font';

export const fontFamily = 'InterMedium';

/** Phones apply the user's text size themselves. */
export const scalable = (points: number) => points;

export const largePriceSize = '$heading' as const;

export function useFontsSettled() {
  const [loaded, error] = useFonts({ InterMedium, InterBold });
  return loaded || error !== null;
}
