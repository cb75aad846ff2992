const MAX_SCALE = 4;

/** How a picture sits in its frame. Its centre is off the frame's by `x` and `y`, as parts of the frame. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export interface Finger {
  pageX: number;
  pageY: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

const middle = (fingers: Finger[], axis: keyof Finger) =>
  fingers.reduce((sum, finger) => sum + finger[axis], 0) / fingers.length;

const spread = ([one, other]: Finger[]) =>
  one && other ? Math.max(1, Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY)) : 1;

/** Two fingers pinch and any number drag. The picture always covers its frame. */
export function afterGesture(
  zoom: Zoom,
  from: Finger[],
  to: Finger[],
  frame: { width: number; height: number },
): Zoom {
  if (from.length !== to.length || to.length === 0) return zoom;
  const scale = clamp((zoom.scale * spread(to)) / spread(from), 1, MAX_SCALE);
  const slack = (scale - 1) / 2;
  const shifted = (offset: number, axis: keyof Finger, side: number) =>
    clamp((offset * scale) / zoom.scale + (middle(to, axis) - middle(from, axis)) / side, -slack, slack);
  return { scale, x: shifted(zoom.x, 'pageX', frame.width), y: shifted(zoom.y, 'pageY', frame.height) };
}
