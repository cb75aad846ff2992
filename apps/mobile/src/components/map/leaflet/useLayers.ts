import * as L from 'leaflet';
import { useEffect } from 'react';

/** Keeps what `draw` makes on the map, drawing again for a new `draw` or a new view. */
export function useLayers(map: L.Map, draw: () => L.Layer[], view?: L.LatLngBounds) {
  useEffect(() => {
    const group = L.layerGroup(draw()).addTo(map);
    return () => {
      group.remove();
    };
  }, [map, draw, view]);
}
