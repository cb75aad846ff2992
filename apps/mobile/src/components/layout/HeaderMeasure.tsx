import { useIsFocused } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** The height of the header in view, for what floats over the screen and must stay clear of it. */
export const useHeaderHeight = create(() => 0);

export function HeaderMeasure({ children }: PropsWithChildren) {
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (focused) useHeaderHeight.setState(height);
  }, [focused, height]);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>;
}
