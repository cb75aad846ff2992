import { useMedia, View } from '@tamagui/core';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/styles/tokens';

interface OverlayProps extends PropsWithChildren {
  open: boolean;
  label: string;
  /** Escape, or Android's Back. */
  onClose: () => void;
  onPressOutside?: () => void;
  /** Rests on the bottom edge of a phone-sized window. */
  docks?: boolean;
  maxWidth?: number;
}

/** A white panel over the dimmed screen. `Modal` traps the focus and gives it back on closing. */
export function Overlay({
  open,
  label,
  onClose,
  onPressOutside,
  docks,
  maxWidth = size.dialog,
  children,
}: OverlayProps) {
  const insets = useSafeAreaInsets();
  const { roomy } = useMedia();
  const docked = docks && !roomy;
  if (!open) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          flex={1}
          alignItems="center"
          justifyContent={docked ? 'flex-end' : 'center'}
          paddingTop={insets.top + space.xl}
          paddingBottom={docked ? 0 : insets.bottom + space.xl}
          paddingHorizontal={docked ? 0 : '$lg'}
        >
          <View position="absolute" inset={0} backgroundColor="$scrim" onPress={onPressOutside} />
          <View
            width="100%"
            maxWidth={docked ? undefined : maxWidth}
            flexShrink={1}
            overflow="hidden"
            backgroundColor="$card"
            borderRadius="$sheet"
            onAccessibilityEscape={onClose}
            {...(docked && {
              borderBottomLeftRadius: 0,
              borderBottomRightRadius: 0,
              paddingBottom: insets.bottom,
            })}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
