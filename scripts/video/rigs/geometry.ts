import type { SKRSContext2D } from '@napi-rs/canvas';
import { clampValue } from '../animation';
import type { Point } from '../scene';

export { clampValue, mixPoints, mixValues } from '../animation';
export type { Point };

/** -1 is the left of the screen and 1 the right. */
export type Side = -1 | 1;

/** A local coordinate system: scale, then clockwise rotation, then translation. */
export interface Frame extends Point {
  rotation: number;
  scaleX: number;
  scaleY: number;
}

export const SIDES: readonly Side[] = [-1, 1];
export const ORIGIN: Point = { x: 0, y: 0 };
export const FULL_TURN = 2 * Math.PI;

export function smoothStep(fraction: number): number {
  const clamped = clampValue(fraction);
  return clamped * clamped * (3 - 2 * clamped);
}

/** Returns a sine wave between -1 and 1. */
export function oscillate(time: number, frequencyHz: number): number {
  return Math.sin(FULL_TURN * frequencyHz * time);
}

export function getSide(value: number): Side {
  return value < 0 ? -1 : 1;
}

export function offsetPoint(point: Point, x: number, y: number): Point {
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
  return offsetPoint(point, Math.cos(angle) * distance, Math.sin(angle) * distance);
}

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function createFrame(origin: Point, rotation = 0, scaleX = 1, scaleY = scaleX): Frame {
  return { x: origin.x, y: origin.y, rotation, scaleX, scaleY };
}

/** Converts a point of the last of the nested `frames` to the parent of the first. */
export function convertToParent(frames: readonly Frame[], point: Point): Point {
  return frames.reduceRight((local, frame) => {
    const scaled = { x: local.x * frame.scaleX, y: local.y * frame.scaleY };
    return offsetPoint(rotatePoint(scaled, frame.rotation), frame.x, frame.y);
  }, point);
}

/** The inverse of `convertToParent`. */
export function convertToLocal(frames: readonly Frame[], point: Point): Point {
  return frames.reduce((outer, frame) => {
    const rotated = rotatePoint(offsetPoint(outer, -frame.x, -frame.y), -frame.rotation);
    return { x: rotated.x / frame.scaleX, y: rotated.y / frame.scaleY };
  }, point);
}

/** Calls `draw` with the coordinates of the last of the nested `frames`. */
export function drawInFrames(
  context: SKRSContext2D,
  frames: readonly Frame[],
  draw: () => void,
): void {
  context.save();
  for (const frame of frames) {
    context.translate(frame.x, frame.y);
    context.rotate(frame.rotation);
    context.scale(frame.scaleX, frame.scaleY);
  }
  draw();
  context.restore();
}
