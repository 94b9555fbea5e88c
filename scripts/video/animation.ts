import { clampNumber } from '../../src/domain/numbers';
import type { Point } from './scene';

export { getWave } from '../../src/domain/oscillation';

type Easing = (progress: number) => number;

const EASINGS = {
  linear: progress => progress,
  /** Constant acceleration from rest, as in a fall. */
  in: progress => progress ** 2,
  /** Constant deceleration to rest, as under friction. */
  out: progress => 1 - (1 - progress) ** 2,
  inOut: progress => (1 - Math.cos(Math.PI * progress)) / 2,
  overshoot: progress => 1 + 2.7 * (progress - 1) ** 3 + 1.7 * (progress - 1) ** 2,
} satisfies Record<string, Easing>;

export type EasingName = keyof typeof EASINGS;

/** The easing applies to the segment that ends at this keyframe. The default is `inOut`. */
export type Keyframe<Value> = readonly [timeSec: number, value: Value, easing?: EasingName];

export function clampValue(value: number, min = 0, max = 1): number {
  return clampNumber(value, min, max);
}

export function mixValues(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

export function mixPoints(from: Point, to: Point, progress: number): Point {
  return { x: mixValues(from.x, to.x, progress), y: mixValues(from.y, to.y, progress) };
}

/** Returns 0 until `startSec`, then eases to 1 over `durationSec`. */
export function getProgress(
  timeSec: number,
  startSec: number,
  durationSec: number,
  easing: EasingName = 'inOut',
): number {
  if (timeSec <= startSec) {
    return 0;
  }
  return EASINGS[easing](clampValue((timeSec - startSec) / durationSec));
}

/** Interpolates between `keyframes` and holds the first and last values outside them. */
export function animateValue(timeSec: number, keyframes: readonly Keyframe<number>[]): number {
  const nextIndex = keyframes.findIndex(([keyframeSec]) => keyframeSec > timeSec);
  if (nextIndex <= 0) {
    return keyframes.at(nextIndex)![1];
  }
  const [startSec, from] = keyframes[nextIndex - 1]!;
  const [endSec, to, easing] = keyframes[nextIndex]!;
  return mixValues(from, to, getProgress(timeSec, startSec, endSec - startSec, easing));
}

/** Applies `animateValue` to each field of a point, a camera or any other record of numbers. */
export function animateFields<Key extends string>(
  timeSec: number,
  keyframes: readonly Keyframe<Record<Key, number>>[],
): Record<Key, number> {
  const result = { ...keyframes[0]![1] };
  for (const key of Object.keys(result) as Key[]) {
    const track = keyframes.map(([atSec, fields, easing]) => [atSec, fields[key], easing] as const);
    result[key] = animateValue(timeSec, track);
  }
  return result;
}

/** Returns the value of the latest step that has started, or of the first step before that. */
export function selectStep<const Value>(
  timeSec: number,
  steps: readonly (readonly [timeSec: number, value: Value])[],
): Value {
  return (steps.findLast(([startSec]) => startSec <= timeSec) ?? steps[0]!)[1];
}

/** Returns a parabola from 0 up to 1 and back during the interval, and 0 outside it. */
export function getPulse(timeSec: number, startSec: number, durationSec: number): number {
  const progress = getProgress(timeSec, startSec, durationSec, 'linear');
  return 4 * progress * (1 - progress);
}

/** Returns a point of the parabola that passes `height` above the midpoint of `from` and `to`. */
export function getArcPoint(from: Point, to: Point, progress: number, height: number): Point {
  const { x, y } = mixPoints(from, to, progress);
  return { x, y: y - height * getPulse(progress, 0, 1) };
}

/** Returns the point at `offset` from `origin` on a body turned clockwise by `rotation` radians. */
export function offsetPoint(origin: Point, offset: Point, rotation = 0): Point {
  return {
    x: origin.x + offset.x * Math.cos(rotation) - offset.y * Math.sin(rotation),
    y: origin.y + offset.x * Math.sin(rotation) + offset.y * Math.cos(rotation),
  };
}

/** Returns a fixed pseudo-random number from 0 to 1 for `seed`, for scattering particles. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1 + 311.7) * 43758.5453) % 1;
}
