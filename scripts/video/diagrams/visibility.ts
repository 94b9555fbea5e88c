import { getProgress } from '../animation';
import { drawGroup } from '../camera';
import type { Frame, Point } from '../scene';

const ENTER_SEC = 0.35;
const EXIT_SEC = 0.2;

/** The chapter times at which an element pops in and has left. The default is always visible. */
export interface Visibility {
  fromSec?: number;
  toSec?: number;
}

export interface OverlayVisibility extends Visibility {
  /** Stills illustrate quiz questions, so they omit overlays unless this is true. */
  isInStill?: boolean;
}

/** Returns the scale of an element that pops in at `fromSec` and shrinks away by `toSec`. */
export function getPopScale({ timeSec }: Frame, { fromSec, toSec }: Visibility): number {
  const entered = fromSec === undefined ? 1 : getProgress(timeSec, fromSec, ENTER_SEC, 'overshoot');
  const exited = toSec === undefined ? 0 : getProgress(timeSec, toSec - EXIT_SEC, EXIT_SEC, 'in');
  return entered * (1 - exited);
}

/** Runs `draw` on the overlay layer, with its origin at the screen position (`x`, `y`). */
export function drawOverlay(frame: Frame, options: Point & OverlayVisibility, draw: () => void) {
  if (frame.isStill && !options.isInStill) {
    return;
  }
  const { x, y } = options;
  frame.addOverlay(() => drawGroup(frame, { x, y, scale: getPopScale(frame, options) }, draw));
}
