import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FILL_STYLE, type FillProps } from './fill';

const GLIDE = { duration: 900, easing: Easing.out(Easing.cubic) };

/** The only user of reanimated, and loaded on demand, so that no first screen waits for it. */
export function AnimatedFill({ percent }: FillProps) {
  const shown = useSharedValue(percent);
  useEffect(() => shown.set(withTiming(percent, GLIDE)), [shown, percent]);
  const width = useAnimatedStyle(() => ({ width: `${shown.get()}%` }));
  return <Animated.View style={[FILL_STYLE, width]} />;
}
