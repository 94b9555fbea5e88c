import { clampNumber, roundToStep } from '../numbers';
import type { Point } from '../oscillation';
import { FULCRUM_LIMITS } from './ballistics';

export const LEVER_LENGTH = 2.8;
export const FULCRUM_HEIGHT = 0.6;
export const PLATFORM_HEIGHT = 0.45;
export const CANDY_RADIUS = 0.22;
/** From the plank's centre line to the centre of the candy on it. */
export const CANDY_SEAT_HEIGHT = 0.34;

// The candy leaves as the plank passes the horizontal, so every aim has the same launch point.
export const PIVOT_Y = -CANDY_SEAT_HEIGHT;
export const PLATFORM_Y = PIVOT_Y - FULCRUM_HEIGHT;
export const GROUND_Y = PLATFORM_Y - PLATFORM_HEIGHT;

/** The height of the plank's centre line at an end that rests on the platform. */
const RESTING_END_HEIGHT = 0.2;

export function getLoadArm(fulcrumRatio: number): number {
  'worklet';
  return fulcrumRatio * LEVER_LENGTH;
}

export function getLoadArmCm(fulcrumRatio: number): number {
  return Math.round(getLoadArm(fulcrumRatio) * 100);
}

/** True for a point on the plank, the fulcrum or the platform. */
export function isOnLever({ x, y }: Point): boolean {
  'worklet';
  return x < LEVER_LENGTH && y < 0;
}

/** Returns the slider step that puts the fulcrum nearest to `x`. */
export function getFulcrumRatioAt(x: number, maxFulcrumRatio: number): number {
  'worklet';
  const { min, step } = FULCRUM_LIMITS;
  return clampNumber(roundToStep(x / LEVER_LENGTH, step), min, maxFulcrumRatio);
}

/**
 * Returns the plank's anticlockwise tilt. `swing` is -1 with the candy's end down, 0 when level
 * and 1 with the jumper's end down.
 */
export function getTiltRad(fulcrumRatio: number, swing: number): number {
  'worklet';
  const loweredArm = getLoadArm(swing < 0 ? fulcrumRatio : 1 - fulcrumRatio);
  return -swing * Math.asin((FULCRUM_HEIGHT - RESTING_END_HEIGHT) / loweredArm);
}

/** Returns the position of the point `distance` from the candy's end and `height` above the plank. */
export function getPlankPoint(
  fulcrumRatio: number,
  swing: number,
  distance: number,
  height: number,
): Point {
  'worklet';
  const pivotX = getLoadArm(fulcrumRatio);
  const tiltRad = getTiltRad(fulcrumRatio, swing);
  const arm = distance - pivotX;
  return {
    x: pivotX + arm * Math.cos(tiltRad) - height * Math.sin(tiltRad),
    y: PIVOT_Y + arm * Math.sin(tiltRad) + height * Math.cos(tiltRad),
  };
}
