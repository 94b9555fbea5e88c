import type { MovingPoint, Point } from '../oscillation';

// Lengths are in metres. The origin is the take-off point on the ground, and y points up.

export type SceneryName = 'meadow' | 'coast' | 'autumn' | 'snow';

export type ObstacleKind =
  'storm' | 'bird' | 'kite' | 'lantern' | 'tree' | 'crag' | 'mill' | 'sails';

/** Positioned by the centre of its square picture. */
export interface BalloonObstacle extends MovingPoint {
  kind: ObstacleKind;
}

/** Reaches from `bottom` up to the next layer. A negative `wind` (m/s) blows towards the start. */
export interface WindLayer {
  bottom: number;
  wind: number;
}

export interface BalloonConfig {
  tip: string;
  successMessage: string;
  scenery: SceneryName;
  /** `a`, in m/s²: upwards while heating and downwards otherwise. */
  acceleration: number;
  /** From the lowest to the highest. */
  windLayers: WindLayer[];
  /** The fraction, below 1, by which gusts raise and lower the wind. */
  gustFraction?: number;
  obstacles: BalloonObstacle[];
  /** The centre of the landing pad. */
  goal: Point;
  /** Where a balloon that has missed the goal is set down. */
  checkpointX: number;
  /** Alternating times of heating and of coasting, in seconds, that land without a contact. */
  solutionSec: number[];
}

export type FlightPhase = 'ready' | 'flying' | 'returning' | 'landing' | 'cleared' | 'failed';

/** `x` and `y` locate the bottom of the basket. */
export interface FlightState extends Point {
  phase: FlightPhase;
  /** The time since the first heating. */
  timeSec: number;
  velocityX: number;
  velocityY: number;
  lifeCount: number;
  invulnerableSec: number;
  /** The obstacle that cost the last life, for as long as that contact lasts; otherwise -1. */
  contactIndex: number;
}
