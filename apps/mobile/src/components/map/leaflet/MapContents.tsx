import type * as L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { useMarket } from '@/services/market';

import { FIT_MARGINS } from '../layout';
import { MapButtons } from '../MapButtons';
import type { Extent, MapCanvasProps } from '../types';
import { useFraming } from '../useFraming';
import { PlainBackground, TileBackground } from './Backgrounds';
import { contentLayers } from './layers';
import { useLayers } from './useLayers';

function fit(map: L.Map, { south, west, north, east }: Extent) {
  const { top, right, bottom, left } = FIT_MARGINS;
  const corners: L.LatLngTuple[] = [
    [south, west],
    [north, east],
  ];
  map.fitBounds(corners, {
    paddingTopLeft: [left, top],
    paddingBottomRight: [right, bottom],
    animate: false,
  });
}

/** Everything on a Leaflet map once it exists: framing, picking, layers and buttons. */
export function MapContents({ map, ...props }: MapCanvasProps & { map: L.Map }) {
  const { markers, route, straightLine, circle, extent } = props;
  const tiles = useMarket().map_tiles;
  const [view, setView] = useState<L.LatLngBounds>();
  const framing = useFraming(props, () => fit(map, extent));

  const onMoved = useEffectEvent(framing.hold);
  const onPick = useEffectEvent((point: L.LatLng) => {
    framing.tap(point, map.getBounds().getNorth() - map.getBounds().getSouth());
  });
  const onResize = useEffectEvent(() => {
    // A map on a screen behind the present one has no size.
    if (map.getContainer().clientWidth === 0) return;
    map.invalidateSize();
    framing.follow();
    setView(map.getBounds());
  });

  useEffect(() => {
    const handlers: L.LeafletEventHandlerFnMap = {
      moveend: () => setView(map.getBounds()),
      dragstart: () => onMoved(),
      zoomstart: () => onMoved(),
      click: ({ latlng }) => onPick(latlng),
      keydown: ({ originalEvent }) => {
        if (originalEvent.key === 'Enter') onPick(map.getCenter());
      },
    };
    const observer = new ResizeObserver(() => onResize());
    observer.observe(map.getContainer());
    map.on(handlers);
    return () => {
      observer.disconnect();
      map.off(handlers);
    };
  }, [map]);

  const draw = useCallback(
    () => contentLayers(map, { markers, route, straightLine, circle }),
    [map, markers, route, straightLine, circle],
  );
  useLayers(map, draw, view);

  return (
    <>
      {view &&
        (tiles ? (
          <TileBackground map={map} tiles={tiles} />
        ) : (
          <PlainBackground map={map} view={view} markers={markers} />
        ))}
      <MapButtons onZoom={(steps) => map.setZoom(map.getZoom() + steps)} onFit={framing.refit} />
    </>
  );
}
