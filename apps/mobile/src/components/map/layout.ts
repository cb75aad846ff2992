export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The buttons stand down the right edge, and the scale and credit along the foot. */
export const CONTROLS = { width: 54, height: 142, foot: 20 };

/** Pixels left around fitted content: room for a pin's head, and for the controls. */
export const FIT_MARGINS = { top: 44, right: CONTROLS.width + 16, bottom: CONTROLS.foot + 12, left: 28 };
