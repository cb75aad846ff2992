import type { Point } from '@brickbid/domain/geo';

import { centreOf, lngNear } from '../extent';
import { FIT_MARGINS, type Pixel, type Size } from '../layout';
import type { Extent } from '../types';

const KM_PER_DEGREE = 111.2;

export type Projection = ReturnType<typeof projectionFor>;

/** A flat map that is true at its middle, fitted to the extent and then zoomed by `steps` doublings. */
export function projectionFor(extent: Extent, { width, height }: Size, steps: number) {
  const { top, right, bottom, left } = FIT_MARGINS;
  const centre = centreOf(extent);
  const middle = { x: (left + width - right) / 2, y: (top + height - bottom) / 2 };
  const squeeze = Math.cos((centre.lat * Math.PI) / 180);
  const fitted = Math.min(
    (width - left - right) / ((extent.east - extent.west) * squeeze),
    (height - top - bottom) / (extent.north - extent.south),
  );
  const perLat = fitted * 2 ** steps;
  const perLng = perLat * squeeze;

  const toPoint = ({ x, y }: Pixel): Point => ({
    lat: centre.lat - (y - middle.y) / perLat,
    lng: centre.lng + (x - middle.x) / perLng,
  });
  const { lat: north, lng: west } = toPoint({ x: 0, y: 0 });
  const { lat: south, lng: east } = toPoint({ x: width, y: height });

  return {
    view: { south, west, north, east },
    pixelsPerKm: perLat / KM_PER_DEGREE,
    toPoint,
    toPixel: ({ lat, lng }: Point): Pixel => ({
      x: middle.x + (lngNear(lng, centre.lng) - centre.lng) * perLng,
      y: middle.y - (lat - centre.lat) * perLat,
    }),
  };
}
