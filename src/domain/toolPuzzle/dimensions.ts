// The simulation and the pictures share these values. A tool's points are relative to the centre
// of its slot, for direction 1. That centre is also where a cup seats the ball.
import type { Obstacle, Point, Direction, ToolPose } from './types';

export const GRAVITY_M_PER_SEC2 = 9.8;

export const BOARD = { width: 6, height: 7 } as const;
export const SLOT_SIZE_M = 1.2;
export const BALL = { radius: 0.24, massKg: 1 } as const;
export const BELL_RADIUS_M = 0.42;

export const RAMP = { halfWidth: 0.6, top: 0.15, bottom: -0.5 } as const;

export const LEVER = {
  pivot: { x: 0.62, y: -0.15 },
  /** The point of the beam on which the weight lands. */
  landing: { x: 0.95, y: -0.03 },
  freeFall: 0.75,
} as const;

export const SPRING = { tiltRad: 0.17, stroke: 0.45 } as const;

export const PULLEY = {
  basketRopeX: -0.44,
  weightRopeX: -0.88,
  /** The height of the sheave above the basket's highest position. */
  sheaveClearance: 0.4,
  hinge: { x: -0.1, y: -0.36 },
} as const;

export const WIND = { start: 0.4, maxReach: 3.2, halfHeight: 0.6 } as const;

export const INITIAL_TOOL_POSE: ToolPose = {
  travel: 0,
  rotation: 0,
  weightDrop: 0,
  charge: 1,
  isWorking: false,
};

const MAX_LIFT_HEIGHT_M = 2.4;
const SHEAVE_HEADROOM_M = 0.7;

/** Returns how far a pulley in `slot` lifts; a high slot has a shorter rope. */
export function getLiftHeight(slot: Point): number {
  return Math.min(MAX_LIFT_HEIGHT_M, BOARD.height - SHEAVE_HEADROOM_M - slot.y);
}

/** Returns the distance from `slot` at which a fan's wind ends. Ledges do not block wind. */
export function getWindReach(
  slot: Point,
  direction: Direction,
  obstacles: readonly Obstacle[],
): number {
  const blockerDistances = obstacles
    .filter(({ kind, y, height }) => kind !== 'ledge' && Math.abs(y - slot.y) < height / 2)
    .map(({ x, width }) => (x - slot.x) * direction - width / 2)
    .filter(distance => distance > 0);
  return Math.min(WIND.maxReach, ...blockerDistances);
}
