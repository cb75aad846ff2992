import { usePropsAndStyle, useStyle, type ViewProps } from '@tamagui/core';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

export type PressFrameProps = Omit<ViewProps, 'onPress'> & { onPress?: () => void };

/**
 * Tamagui's styles on the platform's `Pressable`. Tamagui's own press handling fires even when the
 * finger has slid off the control, and misses TalkBack's double tap.
 */
export function PressFrame({ pressStyle, disabled, onPress, children, ...props }: PressFrameProps) {
  const [attributes, style] = usePropsAndStyle(props);
  const pressedStyle = useStyle({ ...pressStyle });
  return (
    <Pressable
      role="button"
      {...(attributes as PressableProps)}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle] as ViewStyle[]}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}
