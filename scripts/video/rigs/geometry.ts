import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '../scene';

export { getSmoothstep } from '../../smoothstep';
export { clampValue, mixPoints, mixValues } from '../animation';
export type { Point };

/** -1 is the left of the screen and 1 the right. */
export type Side = -1 | 1;

/** A local coordinate system: scale, then clockwise rotation, then translation. */
export interface Transform extends Point {
  rotation: number;
  scaleX: number;
  scaleY: number;
}

export const SIDES: readonly Side[] = [-1, 1];
export const ORIGIN: Point = { x: 0, y: 0 };
export const FULL_TURN = 2 * Math.PI;

/** Returns a sine wave between -1 and 1. */
export function getOscillation(time: number, frequencyHz: number): number {
  return Math.sin(FULL_TURN * frequencyHz * time);
}

export function getSide(value: number): Side {
  return value < 0 ? -1 : 1;
}

export function translatePoint(point: Point, x: number, y: number): Point {
  return { x: point.x + x, y: point.y + y };
}

export function mirrorPoint(point: Point, side: Side): Point {
  return { x: point.x * side, y: point.y };
}

/** Mirrors a direction that was authored for the right side. */
export function mirrorAngle(angle: number, side: Side): number {
  return side > 0 ? angle : Math.PI - angle;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function movePoint(point: Point, angle: number, distance: number): Point {
  return translatePoint(point, Math.cos(angle) * distance, Math.sin(angle) * distance);
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function createTransform(
  origin: Point,
  rotation = 0,
  scaleX = 1,
  scaleY = scaleX,
): Transform {
  return { x: origin.x, y: origin.y, rotation, scaleX, scaleY };
}

/** Converts a point of the last of the nested `transforms` to the parent of the first. */
export function convertToParent(transforms: readonly Transform[], point: Point): Point {
  return transforms.reduceRight((local, transform) => {
    const scaled = { x: local.x * transform.scaleX, y: local.y * transform.scaleY };
    return translatePoint(rotatePoint(scaled, transform.rotation), transform.x, transform.y);
  }, point);
}

/** The inverse of `convertToParent`. */
export function convertToLocal(transforms: readonly Transform[], point: Point): Point {
  return transforms.reduce((outer, transform) => {
    const rotated = rotatePoint(
      translatePoint(outer, -transform.x, -transform.y),
      -transform.rotation,
    );
    return { x: rotated.x / transform.scaleX, y: rotated.y / transform.scaleY };
  }, point);
}

/** Calls `draw` with the coordinates of the last of the nested `transforms`. */
export function drawTransformed(
  context: SKRSContext2D,
  transforms: readonly Transform[],
  draw: () => void,
): void {
  context.save();
  for (const transform of transforms) {
    context.translate(transform.x, transform.y);
    context.rotate(transform.rotation);
    context.scale(transform.scaleX, transform.scaleY);
  }
  draw();
  context.restore();
}
