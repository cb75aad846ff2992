import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SketchMap } from './phone/SketchMap';
import { SystemMap } from './phone/SystemMap';
import type { MapCanvasProps } from './types';

export function MapCanvas(props: MapCanvasProps) {
  // Google's map crashes an Android build that has no key.
  const lacksKey = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey;
  return lacksKey ? <SketchMap {...props} /> : <SystemMap {...props} />;
}
