import type { Market } from '@brickbid/domain/contract';
import type * as L from 'leaflet';
import { useCallback, useEffect } from 'react';

import { useTownsWithin } from '@/services/places';

import { boundsCovering } from '../extent';
import { TOWNS_CREDIT } from '../town-labels';
import type { Extent, MapMarker } from '../types';
import { useLazyModule } from '../useLazyModule';
import { groundLayers, OVERDRAW, tileLayer, townLayers } from './layers';
import { useLayers } from './useLayers';

/** Any closer, and the outlines are so coarse that harbour towns would lie in the sea. */
const MAX_COAST_ZOOM = 9.5;

const loadLand = () => import('./land');

const extentOfView = (view: L.LatLngBounds): Extent => ({
  south: view.getSouth(),
  west: view.getWest(),
  north: view.getNorth(),
  east: view.getEast(),
});

export function TileBackground({ map, tiles }: { map: L.Map; tiles: NonNullable<Market['map_tiles']> }) {
  const draw = useCallback(() => [tileLayer(tiles)], [tiles]);
  useLayers(map, draw);
  return null;
}

interface PlainBackgroundProps {
  map: L.Map;
  view: L.LatLngBounds;
  markers: MapMarker[];
}

/** A map made of outlines and towns, which asks no other host for anything. */
export function PlainBackground({ map, view, markers }: PlainBackgroundProps) {
  const hasCoast = map.getZoom() <= MAX_COAST_ZOOM;
  const land = useLazyModule(hasCoast ? loadLand : null).loaded;
  const towns = useTownsWithin(boundsCovering(extentOfView(view)));

  const drawGround = useCallback(
    () =>
      groundLayers(
        map,
        towns,
        hasCoast ? land?.landIn(extentOfView(view.pad(OVERDRAW)), map.getZoom()) : undefined,
      ),
    [map, towns, hasCoast, land, view],
  );
  const drawTowns = useCallback(() => townLayers(map, towns, markers), [map, towns, markers]);
  useLayers(map, drawGround);
  useLayers(map, drawTowns, view);

  useEffect(() => {
    map.attributionControl.addAttribution(TOWNS_CREDIT);
    return () => {
      map.attributionControl.removeAttribution(TOWNS_CREDIT);
    };
  }, [map]);
  return null;
}
