import {
  drawHand,
  type Frame,
  getProgress,
  mixPoints,
  offsetPoint,
  type Point,
} from '../../../scripts/video';

const TRAVEL_SEC = 0.8;
const RELEASE_SEC = 0.15;
const ABOVE_SCREEN = { x: 60, y: -700 };

export interface Placement {
  /** Where the item ends up. */
  target: Point;
  atSec: number;
  /** The offset from `target` at which the hand is out of view. */
  away?: Point;
  /** The offset from the item at which the hand holds it. */
  grip: Point;
  hand?: Omit<Parameters<typeof drawHand>[1], 'x' | 'y'>;
}

/** Returns the position of an item that arrives at `target` at `atSec`. */
export function getPlacedPosition(timeSec: number, placement: Placement): Point {
  const { target, atSec, away = ABOVE_SCREEN } = placement;
  const progress = getProgress(timeSec, atSec - TRAVEL_SEC, TRAVEL_SEC, 'out');
  return mixPoints(offsetPoint(target, away), target, progress);
}

/** Draws a close-up hand that brings an item in, releases it and leaves by the same path. */
export function drawPlacement(
  frame: Frame,
  placement: Placement,
  drawItem?: (position: Point) => void,
): void {
  const { timeSec } = frame;
  const { atSec, grip, hand } = placement;
  if (timeSec < atSec - TRAVEL_SEC) {
    return;
  }
  drawItem?.(getPlacedPosition(timeSec, placement));
  const retreatSec = Math.max(0, timeSec - atSec - RELEASE_SEC);
  if (retreatSec < TRAVEL_SEC) {
    const position = getPlacedPosition(Math.min(timeSec, atSec) - retreatSec, placement);
    drawHand(frame.context, { shape: 'pinch', ...hand, ...offsetPoint(position, grip) });
  }
}
