import type { Feature, MultiPolygon, Polygon as GeoPolygon, Position } from 'geojson';
import { latLngBounds, type LatLngBounds, type LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-50m.json';
import { lngNear } from '../extent';

/** It circles the pole, which a flat map can't close. */
const ANTARCTICA = '010';

/** Keeps each corner near the one before, so that Fiji and Russia don't streak across the map. */
function unbroken(ring: Position[]): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => [lat, (previous = lngNear(lng, previous))]);
}

const world = atlas as unknown as Topology<{ countries: GeometryCollection }>;
const countries = feature(world, world.objects.countries).features as Feature<GeoPolygon | MultiPolygon>[];

const SHAPES = countries
  .filter(({ id }) => id !== ANTARCTICA)
  .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
  .map(([coast = []]) => unbroken(coast))
  .map((ring) => ({ ring, bounds: latLngBounds(ring) }));

/** The outlines of the countries in view, from Natural Earth, repeated on either side of the date line. */
export function landIn(view: LatLngBounds): LatLngTuple[][] {
  const turns = Math.round(view.getCenter().lng / 360);
  return [turns - 1, turns, turns + 1].flatMap((turn) => {
    const shift = turn * 360;
    const here = latLngBounds(
      [view.getSouth(), view.getWest() - shift],
      [view.getNorth(), view.getEast() - shift],
    );
    return SHAPES.filter(({ bounds }) => bounds.intersects(here)).map(({ ring }) =>
      ring.map(([lat, lng]): LatLngTuple => [lat, lng + shift]),
    );
  });
}
