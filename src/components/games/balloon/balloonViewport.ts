import type { Size } from '../../../hooks/useMeasuredSize';
import type { Viewport } from '../shared/viewport';

/** Shows an obstacle about two seconds ahead; `CourseMarkers` announces it earlier. */
const MIN_VISIBLE_WIDTH = 7;
/** Less than the sky's height, so the camera also rises with the balloon. */
const MIN_VISIBLE_HEIGHT = 9.2;
const BALLOON_X_FRACTION = 0.22;
const GROUND_MARGIN = 10;

/** The camera follows the balloon, so the origin is the point of the ground under the balloon. */
export function getBalloonViewport({ width, height }: Size): Viewport {
  const groundY = height - GROUND_MARGIN;
  return {
    width,
    height,
    scale: Math.min(width / MIN_VISIBLE_WIDTH, groundY / MIN_VISIBLE_HEIGHT),
    origin: { x: width * BALLOON_X_FRACTION, y: groundY },
  };
}

/** Returns the metres from the balloon to the right edge of the screen. */
export function getViewDistance({ width, origin, scale }: Viewport): number {
  return (width - origin.x) / scale;
}
