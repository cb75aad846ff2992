import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline, SvgXml, Text } from 'react-native-svg';

import { useTownsWithin } from '@/services/places';
import { fontFamily } from '@/styles/fonts';
import { colors, fontSize } from '@/styles/tokens';

import { boundsCovering } from '../extent';
import type { Size } from '../layout';
import { AREA, markerBox, markerSvg, ROUTE } from '../marker-art';
import { builtUpKm, labelTowns, TOWN_NAME_GAP } from '../town-labels';
import type { MapContent } from '../types';
import type { Projection } from './projection';

interface SketchProps extends MapContent {
  size: Size;
  projection: Projection;
}

export function Sketch({ size, projection, markers, route, straightLine, circle }: SketchProps) {
  const { view, toPixel, pixelsPerKm } = projection;
  const towns = useTownsWithin(boundsCovering(view));
  const disc = (centre: { lat: number; lng: number }, km: number) => {
    const { x, y } = toPixel(centre);
    return { cx: x, cy: y, r: km * pixelsPerKm };
  };

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        {towns.map((town, index) => (
          <Circle key={index} {...disc(town, builtUpKm(town))} fill={colors.mapTown} />
        ))}
        {circle && (
          <Circle
            {...disc(circle, circle.radiusKm)}
            stroke={AREA.colour}
            strokeWidth={AREA.width}
            fill={AREA.colour}
            fillOpacity={AREA.fillOpacity}
          />
        )}
        {route && (
          <Polyline
            points={route.map(toPixel).flatMap(({ x, y }) => [x, y])}
            fill="none"
            stroke={ROUTE.colour}
            strokeWidth={ROUTE.width}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={straightLine ? ROUTE.dashes : undefined}
          />
        )}
        {labelTowns(towns, markers, size, toPixel).map(({ town, x, y, side, isCity }, index) => (
          <Fragment key={index}>
            <Circle cx={x} cy={y} r={isCity ? 3.5 : 2.5} fill={colors.muted} />
            <Text
              x={[side === 'right' ? x + TOWN_NAME_GAP : x - TOWN_NAME_GAP]}
              y={[y + fontSize.caption / 3]}
              textAnchor={side === 'right' ? 'start' : 'end'}
              fontFamily={fontFamily}
              fontSize={fontSize.caption}
              fill={colors.inkPressed}
            >
              {town.name}
            </Text>
          </Fragment>
        ))}
      </Svg>
      {markers.map((marker) => {
        const { x, y } = toPixel(marker);
        const { anchor } = markerBox(marker);
        return (
          <View
            key={marker.kind}
            accessible
            role="img"
            aria-label={marker.label}
            testID={`marker-${marker.kind}`}
            style={{ position: 'absolute', left: x - anchor.x, top: y - anchor.y }}
          >
            <SvgXml xml={markerSvg(marker)} />
          </View>
        );
      })}
    </View>
  );
}
