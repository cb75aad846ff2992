import type { Feature, MultiPolygon, Polygon as GeoPolygon, Position } from 'geojson';
// Types only: a module shared by two lazy chunks would move into the one that every page loads.
import type { LatLngBounds, LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';

import { lngNear } from '../extent';
import type { Extent } from '../types';

/** It circles the pole, which a flat map can't close. */
const ANTARCTICA = '010';

/** Keeps each corner near the one before, so that Fiji and Russia don't streak across the map. */
function unbroken(ring: Position[]): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => [lat, (previous = lngNear(lng, previous))]);
}

function extentOfRing(ring: LatLngTuple[]): Extent {
  const lats = ring.map(([lat]) => lat);
  const lngs = ring.map(([, lng]) => lng);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;
const countries = feature(world, world.objects.countries).features as Feature<GeoPolygon | MultiPolygon>[];

const SHAPES = countries
  .filter(({ id }) => id !== ANTARCTICA)
  .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
  .map(([coast = []]) => unbroken(coast))
  .map((ring) => ({ ring, ...extentOfRing(ring) }));

/** The outlines of the countries in view, from Natural Earth, repeated on either side of the date line. */
export function landIn(view: LatLngBounds): LatLngTuple[][] {
  const turns = Math.round(view.getCenter().lng / 360);
  return [turns - 1, turns, turns + 1].flatMap((turn) => {
    const shift = turn * 360;
    return SHAPES.filter(({ south, west, north, east }) =>
      view.intersects([
        [south, west + shift],
        [north, east + shift],
      ]),
    ).map(({ ring }) => ring.map(([lat, lng]): LatLngTuple => [lat, lng + shift]));
  });
}
