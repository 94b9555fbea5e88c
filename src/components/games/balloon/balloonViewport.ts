import { SKY_HEIGHT } from '../../../domain/balloon/flight';
import type { Size } from '../../../hooks/useMeasuredSize';
import type { Viewport } from '../shared/viewport';

/** Leaves about three seconds to see an obstacle coming. */
const MIN_VISIBLE_WIDTH = 8.6;
const BALLOON_X_FRACTION = 0.22;
const GROUND_MARGIN = 10;

/** The camera follows the balloon, so the origin is the point of the ground under the balloon. */
export function getBalloonViewport({ width, height }: Size): Viewport {
  const groundY = height - GROUND_MARGIN;
  return {
    width,
    height,
    scale: Math.min(width / MIN_VISIBLE_WIDTH, groundY / SKY_HEIGHT),
    origin: { x: width * BALLOON_X_FRACTION, y: groundY },
  };
}
