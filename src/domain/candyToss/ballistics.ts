import { clampNumber } from '../numbers';
import type { Point } from '../oscillation';
import type { Aim } from './types';

export const GRAVITY = 9.8;
export const ANGLE_LIMITS_DEG = { min: 15, max: 75, step: 1 } as const;
export const FULCRUM_LIMITS = { min: 0.2, max: 0.8, step: 0.005 } as const;

export function clampAngle(angleDeg: number): number {
  'worklet';
  return clampNumber(angleDeg, ANGLE_LIMITS_DEG.min, ANGLE_LIMITS_DEG.max);
}

/** Returns load arm / effort arm, which is also the effort in multiples of the candy's weight. */
export function getArmRatio(fulcrumRatio: number): number {
  const loadFraction = clampNumber(fulcrumRatio, FULCRUM_LIMITS.min, FULCRUM_LIMITS.max);
  return loadFraction / (1 - loadFraction);
}

export function getLaunchSpeed(speedFactor: number, fulcrumRatio: number): number {
  return speedFactor * getArmRatio(fulcrumRatio);
}

/** Returns the point at `distance` from the origin in the direction of the clamped `angleDeg`. */
export function getAimVector(angleDeg: number, distance: number): Point {
  const angleRad = (clampAngle(angleDeg) * Math.PI) / 180;
  return { x: distance * Math.cos(angleRad), y: distance * Math.sin(angleRad) };
}

export function getLaunchVelocity(speedFactor: number, aim: Aim): Point {
  return getAimVector(aim.angleDeg, getLaunchSpeed(speedFactor, aim.fulcrumRatio));
}

/** Returns the time until the candy is back at launch height. */
export function getFlightDuration(velocity: Point): number {
  return (2 * velocity.y) / GRAVITY;
}

/** Equals v² · sin(2θ) / g. */
export function getRange(speedFactor: number, aim: Aim): number {
  const velocity = getLaunchVelocity(speedFactor, aim);
  return velocity.x * getFlightDuration(velocity);
}

export function getArcPoint(velocity: Point, timeSec: number): Point {
  'worklet';
  return { x: velocity.x * timeSec, y: velocity.y * timeSec - (GRAVITY * timeSec ** 2) / 2 };
}

/** Returns the whole, clamped angle from the launch point towards `target`. */
export function getAngleTowards(target: Point): number {
  'worklet';
  return clampAngle(Math.round((Math.atan2(target.y, target.x) * 180) / Math.PI));
}
