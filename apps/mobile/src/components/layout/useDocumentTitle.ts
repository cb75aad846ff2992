import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

export function useDocumentTitle(title: string) {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · BrickBid`;
  }, [focused, title]);
}
