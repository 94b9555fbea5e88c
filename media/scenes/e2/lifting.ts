import {
  animateValue,
  DIRECTIONS,
  drawArrow,
  drawDegul,
  drawDistanceLine,
  drawGuideLine,
  type Frame,
  getProgress,
} from '../../../scripts/video';
import {
  drawPart,
  drawRaisedBag,
  FLOOR_Y,
  getHandle,
  getLevelY,
  LEVEL_NAMES,
  type Lift,
} from './apparatus';

export const DEGUL = { x: 290, y: FLOOR_Y + 8, size: 430, facing: 0.5 };
export const BLOCK_X = 876;
export const LIFT_SEC = 1.2;
export const LEVEL_END_X = 1170;
const BAG_X = 596;
const STICKER_X = 712;
const ARROW_X = 782;
const SECONDS_PER_LEVEL = 1.4;
const ARROW_LENGTH_PER_BOTTLE = 80;

export function getArrivalSec({ levelCount }: Lift): number {
  return LIFT_SEC + levelCount * SECONDS_PER_LEVEL;
}

export function getLevel(timeSec: number, lift: Lift): number {
  return animateValue(timeSec, [
    [LIFT_SEC, 0],
    [getArrivalSec(lift), lift.levelCount],
  ]);
}

export function drawLiftDistance(frame: Frame, x: number, level: number): void {
  drawDistanceLine(frame, {
    from: { x, y: FLOOR_Y },
    to: { x, y: Math.min(FLOOR_Y, getLevelY(level) + 12) },
  });
}

export function drawLiftForce(frame: Frame, bottleCount: number, x: number, level: number): void {
  drawArrow(frame, {
    x,
    y: getLevelY(level) - 24,
    angle: DIRECTIONS.up,
    length: bottleCount * ARROW_LENGTH_PER_BOTTLE,
    fromSec: LIFT_SEC - 0.2,
  });
}

/** Draws 데굴이 raising the bag until its base is level with a sticker. */
export function drawLift(frame: Frame, lift: Lift): void {
  const { timeSec } = frame;
  const { bottleCount } = lift;
  const level = getLevel(timeSec, lift);
  const handle = getHandle(BAG_X, level);
  const isStraining = bottleCount > 1 && level > 0 && level < lift.levelCount;
  LEVEL_NAMES.forEach((_, index) => {
    const y = getLevelY(index + 1);
    drawGuideLine(frame, { from: { x: BAG_X - 90, y }, to: { x: LEVEL_END_X, y } });
    drawPart(frame, 'sticker', { x: STICKER_X, y });
  });
  drawLiftDistance(frame, BAG_X, level);
  drawDegul(frame, {
    ...DEGUL,
    expression: isStraining ? 'strain' : 'happy',
    lookAt: handle,
    crouch: 0.3 * (1 - level / 2),
    rightHand: { ...handle, y: handle.y - 8, weight: getProgress(timeSec, 0.3, 0.6) },
    drawHeld: () => drawRaisedBag(frame, bottleCount, BAG_X, level),
  });
  drawLiftForce(frame, bottleCount, ARROW_X, level);
}
