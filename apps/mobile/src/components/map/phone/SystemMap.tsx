import { wrapLongitude, type Point } from '@brickbid/domain/geo';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, type Region } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';

import { centreOf } from '../extent';
import { MapButtons } from '../MapButtons';
import { AREA, markerBox, markerSvg, ROUTE } from '../marker-art';
import type { Extent, MapCanvasProps, MapMarker } from '../types';
import { useFraming } from '../useFraming';

/** Room for the pins' heads around the content. */
const SPARE_ROOM = 1.5;
const GLIDE_MS = 300;
const AREA_FILL = AREA.colour + Math.round(AREA.fillOpacity * 255).toString(16);

const coordinateOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: wrapLongitude(lng) });

// A region, since fitting to coordinates would go the long way round the date line.
const regionOf = (extent: Extent): Region => ({
  ...coordinateOf(centreOf(extent)),
  latitudeDelta: Math.min((extent.north - extent.south) * SPARE_ROOM, 120),
  longitudeDelta: Math.min((extent.east - extent.west) * SPARE_ROOM, 180),
});

function SystemMarker({ marker }: { marker: MapMarker }) {
  const { width, height, anchor } = markerBox(marker);
  return (
    <Marker
      testID={`marker-${marker.kind}`}
      accessibilityLabel={marker.label}
      title={marker.label}
      coordinate={coordinateOf(marker)}
      zIndex={marker.kind === 'truck' ? 1 : 0}
      // Google's map reads the anchor, and Apple's the offset.
      anchor={{ x: anchor.x / width, y: anchor.y / height }}
      centerOffset={{ x: width / 2 - anchor.x, y: height / 2 - anchor.y }}
    >
      <SvgXml xml={markerSvg(marker)} />
    </Marker>
  );
}

/** Apple's map on iOS, and Google's on an Android build that has a key. */
export function SystemMap(props: MapCanvasProps) {
  const { label, extent, markers, route, straightLine, circle } = props;
  const map = useRef<MapView>(null);
  const region = regionOf(extent);
  const viewDegrees = useRef(region.latitudeDelta);
  const framing = useFraming(props, () => map.current?.animateToRegion(region, GLIDE_MS));

  return (
    <>
      <MapView
        ref={map}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle="light"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPanDrag={framing.hold}
        onRegionChangeComplete={({ latitudeDelta }) => {
          viewDegrees.current = latitudeDelta;
        }}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action === 'marker-press') return;
          framing.tap({ lat: coordinate.latitude, lng: coordinate.longitude }, viewDegrees.current);
        }}
      >
        {circle && (
          <Circle
            center={coordinateOf(circle)}
            radius={circle.radiusKm * 1000}
            strokeColor={AREA.colour}
            strokeWidth={AREA.width}
            fillColor={AREA_FILL}
          />
        )}
        {route && route.length > 1 && (
          <Polyline
            geodesic
            coordinates={route.map(coordinateOf)}
            strokeColor={ROUTE.colour}
            strokeWidth={ROUTE.width}
            lineDashPattern={straightLine ? ROUTE.dashes : undefined}
          />
        )}
        {markers.map((marker) => (
          <SystemMarker key={marker.kind} marker={marker} />
        ))}
      </MapView>
      <MapButtons onFit={framing.refit} />
    </>
  );
}
