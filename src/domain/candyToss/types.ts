import type { MovingPoint, Oscillation, Point } from '../oscillation';

// Lengths are in metres. The origin is the launch point, and y points up.

export interface Aim {
  /** The load arm (candy to fulcrum) as a fraction of the lever's length. */
  fulcrumRatio: number;
  angleDeg: number;
}

/** A box with fully rounded ends, positioned by its centre. */
export interface TossObstacle extends MovingPoint {
  kind: 'tower' | 'cloud';
  width: number;
  height: number;
}

export interface TossConfig {
  tip: string;
  successMessage: string;
  /** `k` of the launch speed formula, in m/s. */
  speedFactor: number;
  /** The pouch's mouth is at launch height. */
  pouch: { x: number; width: number; motion?: Oscillation };
  obstacles: TossObstacle[];
  initialAim: Aim;
  /** An aim that hits, which the hints quote. */
  solution: Aim;
  /** Enlarges or shrinks the picture of a heavy or a light candy. */
  candyScale?: number;
  hasFullPreview?: boolean;
  lockedControl?: keyof Aim;
  /** Lowers the slider's maximum, on a level where the jumper's force is limited. */
  maxFulcrumRatio?: number;
}

export type ShotResult = 'hit' | 'short' | 'long' | 'tower' | 'cloud';

export interface Shot {
  aim: Aim;
  result: ShotResult;
  /** The level's clock when the candy leaves the lever. */
  launchTimeSec: number;
  velocity: Point;
  /** The time until the candy is back at launch height or strikes an obstacle. */
  flightSec: number;
}
