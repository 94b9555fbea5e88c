import {
  type DegulPose,
  drawArt,
  drawDegul,
  drawDistanceLine,
  drawGroundShadow,
  type Frame,
  mixValues,
} from '../../../scripts/video';
import {
  drawLever,
  FULCRUM_HEIGHT,
  getPlankPoint,
  getPressingHands,
  GROUND_Y,
  type Lever,
  PLANK_THICKNESS,
} from './lever';

const PLANK_LENGTH = 810;
const PLANK_END_X = 1076;
/** Distances along the plank from its right end. */
export const FROM_END = { boulder: 100, nearFulcrum: 270, middleFulcrum: 440, hands: 780 };
const BOULDER_WIDTH = 210;
export const BOULDER_WEIGHT_UNITS = 3;
const PRESSED_ANGLE = -0.05;
const DEGUL = { x: 156, y: GROUND_Y, size: 260, facing: 0.8 };
export const OWL = { x: 1192, y: GROUND_Y + 24, size: 190, facing: -0.5, hasWand: false };

/** At `press` 0 the boulder's end is on the ground; at 1 the hands are at their lowest. */
export function getBoulderLever(press: number, rightLength = FROM_END.nearFulcrum) {
  const restAngle = Math.asin(FULCRUM_HEIGHT / rightLength);
  const lever: Lever = {
    pivot: { x: PLANK_END_X - rightLength * Math.cos(restAngle), y: GROUND_Y - FULCRUM_HEIGHT },
    leftLength: PLANK_LENGTH - rightLength,
    rightLength,
    angle: mixValues(restAngle, PRESSED_ANGLE, press),
  };
  const effortArm = FROM_END.hands - rightLength;
  const loadArm = rightLength - FROM_END.boulder;
  return {
    ...lever,
    press,
    effortArm,
    effortUnits: (BOULDER_WEIGHT_UNITS * loadArm) / effortArm,
    effort: getPlankPoint(lever, -effortArm),
    load: getPlankPoint(lever, loadArm),
  };
}

export type BoulderLever = ReturnType<typeof getBoulderLever>;

export const AT_REST = getBoulderLever(0);
export const PRESSED = getBoulderLever(1);

export function drawBoulderLever(
  frame: Frame,
  lever: BoulderLever,
  pose: Partial<DegulPose>,
  grip = 1,
) {
  drawGroundShadow(frame, {
    x: lever.load.x,
    y: GROUND_Y,
    width: 240,
    elevation: 90 * lever.press,
  });
  drawArt(frame.context, 'video/props/boulder', {
    ...lever.load,
    width: BOULDER_WIDTH,
    anchor: { x: 0.5, y: 0.96 },
  });
  drawDegul(frame, {
    ...DEGUL,
    ...getPressingHands(lever, -lever.effortArm, grip),
    crouch: 0.6 * lever.press,
    lookAt: lever.load,
    drawHeld: () => drawLever(frame, lever),
    ...pose,
  });
}

/** Draws how far the hands and the boulder have moved, beside each of them. */
export function drawTravel(frame: Frame, { effort, load }: BoulderLever): void {
  const lines = [
    { x: AT_REST.effort.x + 84, fromY: AT_REST.effort.y, toY: effort.y },
    { x: AT_REST.load.x, fromY: AT_REST.load.y + PLANK_THICKNESS, toY: load.y + PLANK_THICKNESS },
  ];
  for (const { x, fromY, toY } of lines) {
    drawDistanceLine(frame, { from: { x, y: fromY }, to: { x, y: toY } });
  }
}
