import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { Caption } from '../../text/Text';
import { pickedPoint } from '../extent';
import type { Size } from '../layout';
import { MapButtons } from '../MapButtons';
import { TOWNS_CREDIT } from '../town-labels';
import type { MapCanvasProps } from '../types';
import { projectionFor } from './projection';
import { Sketch } from './Sketch';

const MAX_ZOOM_STEPS = 6;

/** For Android builds with no Google key. It stays centred on its content, so a tap also moves it. */
export function SketchMap({ label, extent, onPick, ...content }: MapCanvasProps) {
  const { width } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width, height: width / 2 });
  const [steps, setSteps] = useState(0);
  const projection = projectionFor(extent, size, steps);

  return (
    <>
      <Pressable
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        disabled={!onPick}
        onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        onPress={({ nativeEvent: { locationX: x, locationY: y } }) =>
          onPick?.(pickedPoint(projection.toPoint({ x, y })))
        }
      />
      <Sketch {...content} size={size} projection={projection} />
      <Caption position="absolute" right="$sm" bottom="$xxs" pointerEvents="none">
        {TOWNS_CREDIT}
      </Caption>
      <MapButtons
        onZoom={(step) => setSteps(Math.max(-MAX_ZOOM_STEPS, Math.min(MAX_ZOOM_STEPS, steps + step)))}
        onFit={() => setSteps(0)}
      />
    </>
  );
}
