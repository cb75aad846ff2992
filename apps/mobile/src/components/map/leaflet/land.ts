import type { Feature, MultiPolygon, Polygon as GeoPolygon, Position } from 'geojson';
// Types only: a module shared by two lazy chunks would move into the one that every page loads.
import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';

import { lngNear } from '../extent';
import type { Extent } from '../types';

/** It circles the pole, which a flat map can't close. */
const ANTARCTICA = '010';
/** The world's width at zoom 0. */
const WORLD_PIXELS = 256;
const CORNER_GAP_PIXELS = 2;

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

/** Drops the corners that crowd the one before. Leaflet would too, but only after projecting all 100,000. */
function thinned(ring: LatLngTuple[], gap: number): LatLngTuple[] {
  let kept: LatLngTuple = [Infinity, Infinity];
  return ring.filter((corner) => {
    const isApart = Math.abs(corner[0] - kept[0]) + Math.abs(corner[1] - kept[1]) >= gap;
    if (isApart) kept = corner;
    return isApart;
  });
}

/** The outlines of the countries in view, from Natural Earth, repeated on either side of the date line. */
export function landIn({ south, west, north, east }: Extent, zoom: number): LatLngTuple[][] {
  const gap = (CORNER_GAP_PIXELS * 360) / (WORLD_PIXELS * 2 ** zoom);
  const turns = Math.round((west + east) / 2 / 360);
  const shifts = [turns - 1, turns, turns + 1].map((turn) => turn * 360);
  return SHAPES.filter((shape) => shape.south <= north && shape.north >= south).flatMap((shape) => {
    const copies = shifts.filter((shift) => shape.west + shift <= east && shape.east + shift >= west);
    const ring = copies.length > 0 ? thinned(shape.ring, gap) : [];
    if (ring.length < 3) return [];
    return copies.map((shift) => ring.map(([lat, lng]): LatLngTuple => [lat, lng + shift]));
  });
}
