import { TamaguiProvider } from '@tamagui/core';
import type { PropsWithChildren } from 'react';

import { tamaguiConfig } from '../../tamagui.config';
import { useFontsSettled } from './fonts';

export function StyleProvider({ children }: PropsWithChildren) {
  const fontsSettled = useFontsSettled();
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="light">
      {fontsSettled && children}
    </TamaguiProvider>
  );
}
