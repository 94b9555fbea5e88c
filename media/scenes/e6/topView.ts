import {
  drawBackground,
  drawHand,
  type Frame,
  mixValues,
  type Point,
} from '../../../scripts/video';
import {
  drawTackle,
  getHandlePoint,
  HANDLE_SIDES,
  listRopePoints,
  measurePath,
  START_GAP_METERS,
  type Tackle,
  truncatePath,
  type View,
} from './tackle';

export const TOP_VIEW: View = {
  x: 760,
  y: 400,
  pixelsPerMeter: 470,
  pixelsPerDepth: 205,
  shearPerDepth: 0,
  handleDepths: [-1.3, 1.22],
  ropeDepths: [-0.66, 0.5],
  handleWidth: 34,
  ropeWidth: 14,
};
const HAND = { x: 330, y: 520 };

export function createTopTackle(turnCount: number, gapMeters = START_GAP_METERS): Tackle {
  return { view: TOP_VIEW, turnCount, gapMeters, hand: HAND };
}

/** Draws the handles from above with the adults' hands, and the rope along `points`. */
export function drawFromAbove(frame: Frame, tackle: Tackle, points = listRopePoints(tackle)): void {
  drawBackground(frame, 'video/e6/lawn');
  drawTackle(frame, tackle, points);
  for (const side of HANDLE_SIDES) {
    for (const depth of [-1, 1]) {
      drawHand(frame.context, {
        ...getHandlePoint(tackle, side, depth),
        owner: side < 0 ? 'scientist' : 'helper',
        hasGloves: true,
        shape: 'grip',
        size: 100,
        armAngle: side < 0 ? Math.PI : 0,
      });
    }
  }
}

export function drawRopeHand(frame: Frame, point: Point, armAngle = Math.PI): void {
  drawHand(frame.context, { ...point, shape: 'grip', size: 104, armAngle, mirror: 1 });
}

/** Draws 데굴이's hand threading the rope; `progress` runs from 0 at the knot to 1. */
export function drawThreading(frame: Frame, turnCount: number, progress: number): void {
  const tackle = createTopTackle(turnCount);
  const path = listRopePoints(tackle);
  const points = truncatePath(path, mixValues(80, measurePath(path), progress));
  drawFromAbove(frame, tackle, points);
  drawRopeHand(frame, points.at(-1)!, 1.9);
}
