import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a screen that has steps of its own, where it would otherwise close the app. */
export function useHardwareBack(onBack?: () => void) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!onBack || !focused || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, focused]);
}
