import {
  CLAY_COLORS,
  drawArtPart,
  drawRope,
  type Frame,
  mixPoints,
  mixValues,
  type Point,
} from '../../../scripts/video';
import { drawTube } from '../../../scripts/video/rigs/tube';

export const PROPS = 'video/e6/props';
/** -1 is the left handle, to which the rope is tied, and 1 is the right one. */
export type HandleSide = -1 | 1;
export const HANDLE_SIDES = [-1, 1] as const;
export const START_GAP_METERS = 1;
export const STOP_GAP_METERS = 0.2;
const HANDLE_COLORS = { [-1]: CLAY_COLORS.blue, [1]: CLAY_COLORS.violet };

/** Projects the horizontal handles. Depth runs from -1 at the far hand to 1 at the near hand. */
export interface View extends Point {
  pixelsPerMeter: number;
  pixelsPerDepth: number;
  /** The x offset per unit of depth. An oblique projection keeps the handles parallel. */
  shearPerDepth: number;
  /** The depths of the ends of a handle, and of the first and last turn of the rope. */
  handleDepths: readonly [far: number, near: number];
  ropeDepths: readonly [far: number, near: number];
  handleWidth: number;
  ropeWidth: number;
}

export interface Tackle {
  view: View;
  gapMeters: number;
  /** The number of times that the rope passes round the right handle. */
  turnCount: number;
  /** Where the last strand meets the pulling hand. */
  hand: Point;
}

export function getHandlePoint(
  { view, gapMeters }: Pick<Tackle, 'view' | 'gapMeters'>,
  side: HandleSide,
  depth: number,
): Point {
  const halfGap = (gapMeters * view.pixelsPerMeter) / 2;
  return {
    x: view.x + side * halfGap + view.shearPerDepth * depth,
    y: view.y + depth * view.pixelsPerDepth,
  };
}

/** Returns the knot, each turn round a handle, and the hand. */
export function listRopePoints(tackle: Tackle): Point[] {
  const { view, turnCount, hand } = tackle;
  const cornerCount = 2 * turnCount;
  const corners = Array.from({ length: cornerCount }, (_, index) => {
    const side = index % 2 === 0 ? -1 : 1;
    const depth = mixValues(...view.ropeDepths, index / (cornerCount - 1));
    const { x, y } = getHandlePoint(tackle, side, depth);
    return { x: x + (side * view.handleWidth) / 2, y };
  });
  return [...corners, hand];
}

export function measurePath(points: readonly Point[]): number {
  return points
    .slice(1)
    .reduce(
      (sum, { x, y }, index) => sum + Math.hypot(x - points[index]!.x, y - points[index]!.y),
      0,
    );
}

/** Returns the first `length` pixels of the path through `points`. */
export function truncatePath(points: readonly Point[], length: number): Point[] {
  const endIndex = points.findIndex((_, index) => measurePath(points.slice(0, index + 1)) > length);
  if (endIndex < 1) {
    return [...points];
  }
  const kept = points.slice(0, endIndex);
  const segment = [kept.at(-1)!, points[endIndex]!] as const;
  return [...kept, mixPoints(...segment, (length - measurePath(kept)) / measurePath(segment))];
}

/** The rope keeps its length, so what has left the strands has passed through the hand. */
export function getPulledLength(tackle: Tackle): number {
  const start = { ...tackle, gapMeters: START_GAP_METERS };
  return measurePath(listRopePoints(start)) - measurePath(listRopePoints(tackle));
}

interface Broom {
  side: HandleSide;
  tip: Point;
  brush: Point;
  width: number;
}

export function drawBroom({ context }: Frame, { side, tip, brush, width }: Broom): void {
  drawTube(context, { color: HANDLE_COLORS[side], width, isGlossy: true, hasShadow: true }, () => {
    context.moveTo(tip.x, tip.y);
    context.lineTo(brush.x, brush.y);
  });
  const rotation = Math.atan2(brush.y - tip.y, brush.x - tip.x) + Math.PI / 2;
  drawArtPart(context, PROPS, 'brush', { ...brush, rotation, scale: width / 26 });
}

export function drawHandles(frame: Frame, tackle: Tackle): void {
  const { handleDepths, handleWidth } = tackle.view;
  for (const side of HANDLE_SIDES) {
    const tip = getHandlePoint(tackle, side, handleDepths[0]);
    const brush = getHandlePoint(tackle, side, handleDepths[1]);
    drawBroom(frame, { side, tip, brush, width: handleWidth });
  }
}

/** Strands that run to the right pass under the handles, and those that return pass over them. */
export function drawTackle(frame: Frame, tackle: Tackle, points = listRopePoints(tackle)): void {
  const { ropeWidth, handleWidth } = tackle.view;
  const drawStrands = (parity: number) =>
    points.slice(1).forEach((end, index) => {
      if (index % 2 === parity) {
        // Fixing the twist pattern to the knot makes it slide faster on each later strand.
        const travel = -measurePath(points.slice(0, index + 1));
        drawRope(frame, { points: [points[index]!, end], width: ropeWidth, travel });
      }
    });
  drawStrands(0);
  drawHandles(frame, tackle);
  drawStrands(1);
  const knot = getHandlePoint(tackle, -1, tackle.view.ropeDepths[0]);
  drawArtPart(frame.context, PROPS, 'knot', { ...knot, scale: handleWidth / 30 });
}
