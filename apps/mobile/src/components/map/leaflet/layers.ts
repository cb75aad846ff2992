import type { Market, Place } from '@brickbid/domain/contract';
import type { Point } from '@brickbid/domain/geo';
import * as L from 'leaflet';

import { colors } from '@/styles/tokens';

import { lngNear } from '../extent';
import { AREA, markerBox, markerSvg, ROUTE } from '../marker-art';
import { builtUpAreas, labelTowns } from '../town-labels';
import type { MapContent, MapMarker } from '../types';

/** The copy of a point that is nearest the view, since Leaflet's world repeats. */
const inView = (map: L.Map, { lat, lng }: Point) => L.latLng(lat, lngNear(lng, map.getCenter().lng));

/** Leaflet takes strings as HTML, so names and credits pass through an element's text. */
const textElement = (text: string) => Object.assign(document.createElement('span'), { textContent: text });

/** How many views' worth is drawn past each edge, ready for a drag. */
export const OVERDRAW = 1;

const STILL = { interactive: false, keyboard: false };
const LAYER = { town: -1000, truck: 1000 };

export const tileLayer = ({ url, attribution }: NonNullable<Market['map_tiles']>) =>
  L.tileLayer(url, { attribution: textElement(attribution).innerHTML, referrerPolicy: 'origin' });

/** Sea, countries and built-up areas. Without `countries`, all is land. */
export function groundLayers(map: L.Map, towns: Place[], countries?: L.LatLngTuple[][]): L.Layer[] {
  const renderer = L.svg({ pane: 'tilePane', padding: OVERDRAW });
  const fill = (fillColor: string) => ({ ...STILL, renderer, fillColor, fillOpacity: 1, stroke: false });
  const view = map.getBounds();
  const pixelsPerKm = (map.getSize().y * 1000) / map.distance(view.getSouthWest(), view.getNorthWest());
  // By the default rule, a country inside another would be a hole.
  const coast: L.PathOptions = {
    ...fill(colors.mapLand),
    fillRule: 'nonzero',
    stroke: true,
    color: colors.mapBorder,
    weight: 1,
  };
  return [
    renderer,
    L.rectangle(view.pad(OVERDRAW), fill(countries ? colors.mapWater : colors.mapLand)),
    L.polygon(countries ?? [], coast),
    ...builtUpAreas(towns, pixelsPerKm).map((area) =>
      L.circle(inView(map, area), { ...fill(colors.mapTown), radius: area.radiusKm * 1000 }),
    ),
  ];
}

export function townLayers(map: L.Map, towns: Place[], markers: MapMarker[]): L.Layer[] {
  const { x: width, y: height } = map.getSize();
  const project = (point: Point) => map.latLngToContainerPoint(inView(map, point));
  return labelTowns(towns, markers, { width, height }, project).map(({ town, side, isCity }) => {
    const html = Object.assign(textElement(town.name), { ariaHidden: 'true' });
    const className = `map-town map-town-${side} ${isCity ? 'map-city' : ''}`;
    const icon = L.divIcon({ html, className, iconSize: [0, 0] });
    return L.marker(inView(map, town), { ...STILL, icon, zIndexOffset: LAYER.town });
  });
}

function markerLayer(map: L.Map, marker: MapMarker): L.Layer {
  const { width, height, anchor } = markerBox(marker);
  const html = Object.assign(document.createElement('div'), {
    innerHTML: markerSvg(marker),
    role: 'img',
    ariaLabel: marker.label,
  });
  Object.assign(html.dataset, { testid: `marker-${marker.kind}`, lat: marker.lat, lng: marker.lng });
  return L.marker(inView(map, marker), {
    ...STILL,
    icon: L.divIcon({
      html,
      className: 'map-marker',
      iconSize: [width, height],
      iconAnchor: [anchor.x, anchor.y],
    }),
    zIndexOffset: marker.kind === 'truck' ? LAYER.truck : 0,
  });
}

export function contentLayers(map: L.Map, { markers, route, straightLine, circle }: MapContent): L.Layer[] {
  const area =
    circle &&
    L.circle(inView(map, circle), {
      ...STILL,
      radius: circle.radiusKm * 1000,
      color: AREA.colour,
      weight: AREA.width,
      fillOpacity: AREA.fillOpacity,
    });
  const line =
    route &&
    L.polyline(
      route.map((point) => inView(map, point)),
      {
        ...STILL,
        color: ROUTE.colour,
        weight: ROUTE.width,
        dashArray: straightLine ? ROUTE.dashes.join() : undefined,
      },
    );
  return [area, line, ...markers.map((marker) => markerLayer(map, marker))].filter(
    (layer) => layer !== undefined,
  );
}
