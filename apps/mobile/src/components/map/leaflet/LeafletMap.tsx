import * as L from 'leaflet';
import { useCallback, useState } from 'react';

import type { MapCanvasProps } from '../types';
import { OVERDRAW } from './layers';
import { MapContents } from './MapContents';
import { STYLESHEET } from './stylesheet';

const PICKING_KEYS = 'Arrow keys move the map, plus and minus zoom, and Enter chooses its centre.';

function createMap(element: HTMLElement): L.Map {
  const map = L.map(element, {
    center: [0, 0],
    zoom: 1,
    minZoom: 0.5,
    maxZoom: 18,
    trackResize: false,
    renderer: L.svg({ padding: OVERDRAW }),
    zoomSnap: 0.25,
    zoomControl: false,
    // Leaflet throws if its screen closes during the animation.
    zoomAnimation: false,
    boxZoom: false,
    doubleClickZoom: false,
    // The wheel scrolls the page until the map is clicked.
    scrollWheelZoom: false,
  });
  map.on('focus', () => map.scrollWheelZoom.enable()).on('blur', () => map.scrollWheelZoom.disable());
  map.attributionControl.setPrefix(false);
  L.control.scale({ imperial: false, maxWidth: 64 }).addTo(map);
  return map;
}

export function LeafletMap(props: MapCanvasProps) {
  const [map, setMap] = useState<L.Map | null>(null);
  // Leaflet focuses the map on a click, which `:focus-visible` takes for the keyboard.
  const [usesKeyboard, setUsesKeyboard] = useState(true);
  const mount = useCallback((element: HTMLDivElement) => {
    const created = createMap(element);
    setMap(created);
    return () => {
      setMap(null);
      created.remove();
    };
  }, []);

  return (
    <>
      <style href="leaflet" precedence="default">
        {STYLESHEET}
      </style>
      <div
        ref={mount}
        role="region"
        aria-label={props.label}
        aria-description={props.onPick && PICKING_KEYS}
        data-picks={Boolean(props.onPick)}
        data-keyboard={usesKeyboard}
        onPointerDown={() => setUsesKeyboard(false)}
        onKeyUp={() => setUsesKeyboard(true)}
        className="leaflet-container"
      />
      {map && <MapContents map={map} {...props} />}
    </>
  );
}
