import type { Point } from '@brickbid/domain/geo';

export type PinKind = 'site' | 'yard' | 'base';

export interface MapMarker extends Point {
  kind: PinKind | 'truck';
  /** Read out by screen readers. */
  label: string;
  /** Degrees clockwise from north. */
  heading?: number | null;
}

export interface MapContent {
  /** One of each kind at most. */
  markers: MapMarker[];
  route?: Point[];
  /** Dashes the route, to show an estimate rather than a driven path. */
  straightLine?: boolean;
  circle?: Point & { radiusKm: number };
}

/** Unlike `Bounds`, its longitudes run on past ±180, so west is always less than east. */
export interface Extent {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** What each platform's way of drawing the map is given. */
export interface MapCanvasProps extends MapContent {
  label: string;
  extent: Extent;
  onPick?: (point: Point) => void;
}
