import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline, SvgXml, Text } from 'react-native-svg';

import { useTownsWithin } from '@/services/places';
import { fontFamily } from '@/styles/fonts';
import { colors, fontSize } from '@/styles/tokens';

import { boundsCovering } from '../extent';
import type { Size } from '../layout';
import { AREA, markerBox, markerSvg, ROUTE } from '../marker-art';
import { builtUpAreas, labelTowns, TOWN_NAME_GAP } from '../town-labels';
import type { MapContent } from '../types';
import type { Projection } from './projection';

/** Where a name's baseline starts, from its town's dot. */
const NAME_PLACES = {
  right: { x: TOWN_NAME_GAP, y: 4, anchor: 'start' },
  left: { x: -TOWN_NAME_GAP, y: 4, anchor: 'end' },
  below: { x: 0, y: 15, anchor: 'middle' },
} as const;

interface SketchProps extends MapContent {
  size: Size;
  projection: Projection;
}

export function Sketch({ size, projection, markers, route, straightLine, circle }: SketchProps) {
  const { view, toPixel, pixelsPerKm } = projection;
  const towns = useTownsWithin(boundsCovering(view));
  const disc = (area: NonNullable<MapContent['circle']>) => {
    const { x, y } = toPixel(area);
    return { cx: x, cy: y, r: area.radiusKm * pixelsPerKm };
  };

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        {builtUpAreas(towns, pixelsPerKm).map((area, index) => (
          <Circle key={index} {...disc(area)} fill={colors.mapTown} />
        ))}
        {circle && (
          <Circle
            {...disc(circle)}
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
              transform={`translate(${x + NAME_PLACES[side].x} ${y + NAME_PLACES[side].y})`}
              textAnchor={NAME_PLACES[side].anchor}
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
