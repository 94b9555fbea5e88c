import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawArtPart } from '../sprites';
import { mirrorAngle, movePoint, ORIGIN, SIDES, type Point, type Side } from './geometry';
import { drawTube } from './tube';

const ACCESSORIES = 'video/rigs/accessories';
const GOGGLES_HALF_WIDTH = 88;
const STRAP_COLOR = '#39428F';
const SWEAT_ANGLES = [-0.2, 0.35, 0.08];
const SWEAT_FREQUENCY_HZ = 1.3;

export interface GogglesPlacement extends Point {
  color: 'yellow' | 'mint';
  scale: number;
  /** The strap ends this far from x = 0 on both sides. */
  headRadius: number;
}

export function drawGoggles(context: SKRSContext2D, placement: GogglesPlacement): void {
  const { x, y, scale, headRadius, color } = placement;
  for (const side of SIDES) {
    drawTube(context, { color: STRAP_COLOR, width: 18 * scale }, () => {
      context.moveTo(x + side * (GOGGLES_HALF_WIDTH + 5) * scale, y);
      context.lineTo(side * headRadius, y - 2);
    });
  }
  drawArtPart(context, ACCESSORIES, 'lens', { x, y, scale });
  drawArtPart(context, ACCESSORIES, `goggles-${color}`, { x, y, scale });
}

/** Drops fly off `side` of a head of `radius` at the origin. `amount` runs from 0 to 1. */
export function drawSweat(
  context: SKRSContext2D,
  { time, amount, side, radius }: { time: number; amount: number; side: Side; radius: number },
): void {
  SWEAT_ANGLES.forEach((rightAngle, index) => {
    const progress = (time * SWEAT_FREQUENCY_HZ + index / SWEAT_ANGLES.length) % 1;
    const angle = mirrorAngle(rightAngle + 0.25 * progress ** 2, side);
    drawArtPart(context, ACCESSORIES, 'sweat', {
      ...movePoint(ORIGIN, angle, radius * (1.08 + 0.45 * progress)),
      rotation: angle - Math.PI / 2,
      scale: amount * 0.9 * Math.sqrt(Math.sin(Math.PI * Math.abs(progress))),
    });
  });
}
