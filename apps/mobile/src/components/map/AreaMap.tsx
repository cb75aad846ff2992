import type { Point } from '@brickbid/domain/geo';
import { View } from '@tamagui/core';

import { useMarket } from '@/services/market';

import { extentOf } from './extent';
import { MapCanvas } from './MapCanvas';
import type { MapContent } from './types';

interface AreaMapProps extends MapContent {
  /** The map's name for screen readers. */
  label: string;
  height?: number;
  onPick?: (point: Point) => void;
}

/** The app's one map. It fits itself to its content, or with none to the country around the yard. */
export function AreaMap({ height = 240, ...canvas }: AreaMapProps) {
  const { yard } = useMarket();
  return (
    <View
      height={height}
      overflow="hidden"
      backgroundColor="$mapLand"
      borderColor="$line"
      borderWidth={1}
      borderRadius="$panel"
    >
      <MapCanvas {...canvas} extent={extentOf(canvas, yard)} />
    </View>
  );
}
