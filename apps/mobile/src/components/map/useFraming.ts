import type { Point } from '@brickbid/domain/geo';
import { useEffect, useEffectEvent, useRef } from 'react';
import { pickedPoint } from './extent';
import type { MapCanvasProps } from './types';

/** In a view taller than this, a tap is only a rough aim, so the map closes in on it. */
const ROUGH_VIEW_DEGREES = 4;

/** Fits the map whenever its content changes, without snatching it from the person using it. */
export function useFraming({ extent, onPick }: MapCanvasProps, fit: () => void) {
  const isHeld = useRef(false);
  const refit = () => {
    fit();
    isHeld.current = false;
  };
  const follow = () => {
    if (!isHeld.current) refit();
  };
  const onNewContent = useEffectEvent(() => {
    follow();
    if (onPick) isHeld.current = false;
  });
  useEffect(() => onNewContent(), [extent.south, extent.west, extent.north, extent.east]);

  return {
    follow,
    refit,
    /** A map that only shows things stays where it was put. One that picks still follows a search. */
    hold: () => {
      isHeld.current = !onPick;
    },
    tap: (point: Point, viewDegrees: number) => {
      if (!onPick) return;
      isHeld.current = viewDegrees < ROUGH_VIEW_DEGREES;
      onPick(pickedPoint(point));
    },
  };
}
