import {
  type DegulPose,
  DIRECTIONS,
  drawDegul,
  drawDistanceLine,
  drawRope,
  type Frame,
  getProgress,
  getPulse,
  type HandTarget,
  listArcPoints,
  type Point,
} from '../../../scripts/video';
import { drawUnitArrow, FORCE_UNIT_LENGTH } from '../shared/unitArrow';
import { drawJar, drawPart, GROUND_Y, JAR, METRE } from './treeHouse';

export const PULLEY_RADIUS = 50;
/** From a wheel's axle to the far end of its bracket. */
const BRACKET_LENGTH = 66;
const BRANCH_Y = 128;
export const FIXED_Y = BRANCH_Y + BRACKET_LENGTH;
const PULLER = { offset: 128, size: 220 };
/** Each hand grips the rope at `top` and follows it down for `length`. */
const STROKE = { top: 446, length: 80 };
const COIL = { radiusX: 34, radiusY: 8, pitch: 9, startLength: 220 };

/** Draws a wheel turned by `travel` of rope. A fixed one hangs from its bracket. */
export function drawPulley(
  frame: Frame,
  kind: 'fixed' | 'movable',
  { x, y, travel, radius = PULLEY_RADIUS }: Point & { travel: number; radius?: number },
): void {
  const placement = { x, y, scale: radius / PULLEY_RADIUS };
  drawPart(frame, `${kind}-wheel`, { ...placement, rotation: travel / radius });
  drawPart(frame, 'bracket', { ...placement, rotation: kind === 'fixed' ? Math.PI : 0 });
}

/** Lists the free end from where it reaches the ground, coiled, with `length` of rope in it. */
function listCoilPoints(x: number, length: number): Point[] {
  const turnCount = length / (4.3 * COIL.radiusX);
  return Array.from({ length: 81 }, (_, index) => {
    const turns = (turnCount * index) / 80;
    return {
      x: x + COIL.radiusX * Math.sin(2 * Math.PI * turns),
      y: GROUND_Y + COIL.radiusY * Math.cos(2 * Math.PI * turns) - COIL.pitch * turns,
    };
  });
}

/** Hand over hand: one hand moves with the rope while the other reaches back up. */
function getHaulingHand(ropeX: number, pulled: number, strokeOffset: number): HandTarget {
  const phase = (pulled / STROKE.length + strokeOffset) % 2;
  const release = getPulse(phase, 1, 1);
  return { x: ropeX - 22 * release, y: STROKE.top + STROKE.length * (1 - Math.abs(phase - 1)) };
}

export interface Haul {
  /** The strands that support the jar: 1 for a fixed pulley alone, 2 with a movable one. */
  strandCount: 1 | 2;
  startSec: number;
  durationSec: number;
}

/** Draws Degul hoisting the jar to the deck. Returns both wheels and the rope's ribbon. */
export function drawHaul(frame: Frame, haul: Haul, pose: Partial<DegulPose>) {
  const { strandCount, startSec, durationSec } = haul;
  const rise = METRE * getProgress(frame.timeSec, startSec, durationSec);
  const pulled = strandCount * rise;
  const lid = { x: JAR.x, y: GROUND_Y - rise - JAR.height };
  const movable = { x: JAR.x, y: lid.y - BRACKET_LENGTH + 4 };
  const fixed = { x: JAR.x - strandCount * PULLEY_RADIUS, y: FIXED_Y };
  const ropeX = fixed.x - PULLEY_RADIUS;
  const anchor = { x: JAR.x + PULLEY_RADIUS, y: BRANCH_Y - 22 };
  const loadEnd =
    strandCount === 1 ? [lid] : [anchor, ...listArcPoints(movable, PULLEY_RADIUS, 0, Math.PI)];
  const coil = listCoilPoints(ropeX, COIL.startLength + pulled);
  const overFixed = listArcPoints(fixed, PULLEY_RADIUS, 0, -Math.PI);
  const ribbon = { x: ropeX, y: FIXED_Y + pulled };

  drawDistanceLine(frame, { from: { x: 1000, y: GROUND_Y }, to: { x: 1000, y: GROUND_Y - rise } });
  drawPulley(frame, 'fixed', { ...fixed, travel: -pulled });
  if (strandCount === 2) {
    drawPulley(frame, 'movable', { ...movable, travel: rise });
  }
  drawDegul(frame, {
    x: ropeX - PULLER.offset,
    y: GROUND_Y,
    size: PULLER.size,
    facing: 0.7,
    lookAt: lid,
    crouch: 0.25 * Math.sin((Math.PI * pulled) / STROKE.length) ** 2,
    leftHand: getHaulingHand(ropeX, pulled, 1),
    rightHand: getHaulingHand(ropeX, pulled, 0),
    drawHeld: () => {
      drawRope(frame, { points: coil });
      // The twist is measured from the load end, so it moves with the rope by itself.
      drawRope(frame, { points: [...loadEnd, ...overFixed, { x: ropeX, y: coil.at(-1)!.y }] });
      if (strandCount === 2) {
        drawPart(frame, 'ribbon', ribbon);
      }
    },
    ...pose,
  });
  drawJar(frame, JAR.x, rise);
  const unitCount = JAR.weightUnits / strandCount;
  drawUnitArrow(frame, {
    x: ropeX,
    y: STROKE.top - 20 - unitCount * FORCE_UNIT_LENGTH,
    angle: DIRECTIONS.down,
    unitCount,
    fromSec: startSec,
  });
  return { fixed, movable, ribbon };
}
