import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawClay } from '../sprites';
import { FULL_TURN, type Point, type Side } from './geometry';

const LIGHTING_STEP_COUNT = 6;
const MIN_VISIBLE_FRACTION = 0.03;

/** One clay group: its `data-clay` value and its flat shapes. */
export interface Lump {
  clay: string;
  shapes: string;
}

export interface LumpPlacement extends Point {
  rotation: number;
  scale?: number;
  /** -1 mirrors the shapes about their own x axis before `rotation`. */
  mirror?: Side;
}

export function createStroke(path: string, color: string, width: number): string {
  const joins = 'stroke-linecap="round" stroke-linejoin="round"';
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" ${joins}/>`;
}

export function createFill(path: string, color: string, rounding = 0): string {
  const stroke = `stroke="${color}" stroke-width="${rounding}" stroke-linejoin="round"`;
  return `<path d="${path}" fill="${color}" ${stroke}/>`;
}

/**
 * Draws a part that turns freely while its light stays at the upper left, by cross-fading the two
 * nearest of `LIGHTING_STEP_COUNT` pre-lit orientations.
 */
export function drawLumps(
  context: SKRSContext2D,
  lumps: readonly Lump[],
  { x, y, rotation, scale = 1, mirror = 1 }: LumpPlacement,
): void {
  const stepAngle = FULL_TURN / LIGHTING_STEP_COUNT;
  const firstStep = Math.floor(rotation / stepAngle + MIN_VISIBLE_FRACTION);

  function drawStep(step: number, opacity: number): void {
    const degrees = ((((step * 360) / LIGHTING_STEP_COUNT) % 360) + 360) % 360;
    const transform = `rotate(${degrees}) scale(1 ${mirror})`;
    const groups = lumps.map(
      ({ clay, shapes }) => `<g data-clay="${clay}"><g transform="${transform}">${shapes}</g></g>`,
    );
    const markup = `<g filter="url(#trim-shadow)">${groups.join('')}</g>`;
    drawClay(context, markup, { x, y, scale, opacity, rotation: rotation - step * stepAngle });
  }

  drawStep(firstStep, 1);
  const fraction = rotation / stepAngle - firstStep;
  if (fraction > MIN_VISIBLE_FRACTION) {
    drawStep(firstStep + 1, fraction);
  }
}
