import {
  type AdultPose,
  animateValue,
  animateWalk,
  type DegulPose,
  drawAdult,
  drawDegul,
  drawDistanceLine,
  drawGroundShadow,
  drawLabel,
  drawRope,
  drawSetting,
  type Frame,
  getPulse,
  type HandTarget,
  type Keyframe,
  mixPoints,
  mixValues,
  offsetPoint,
  type ScenePose,
  type Visibility,
} from '../../../scripts/video';
import {
  drawHandles,
  drawTackle,
  getHandlePoint,
  getPulledLength,
  HANDLE_SIDES,
  type HandleSide,
  listRopePoints,
  START_GAP_METERS,
  type Tackle,
  type View,
} from './tackle';

export const SIDE_VIEW: View = {
  x: 790,
  y: 408,
  pixelsPerMeter: 400,
  pixelsPerDepth: 34,
  shearPerDepth: -46,
  handleDepths: [-1.7, 1.75],
  ropeDepths: [-0.7, 0.7],
  handleWidth: 20,
  ropeWidth: 8,
};
export const ADULT_GROUND_Y = 578;
const ADULT_SIZE = 416;
/** From the centre of a handle to its holder. The oblique view puts the right one's tip nearer. */
const ARM_OFFSETS = { [-1]: 98, [1]: 134 };
const DEGUL = { x: 240, y: 590, size: 230, facing: 1 };
const HAND = { x: 352, y: 488 };
/** The length of rope that one hand draws in before the other takes over. */
const STROKE_LENGTH = 84;
const COIL = { x: 420, y: 630, radiusX: 62, radiusY: 17, risePerTurn: 7, startLength: 500 };

export interface TugOptions {
  /** 0 draws the handles without the rope. */
  turnCount: number;
  /** Keyframes of the gap between the handles, in metres. */
  gapKeyframes: readonly Keyframe<number>[];
  /** 0 to 1: how far everybody leans into the pull. */
  effort: number;
  degulExpression?: DegulPose['expression'];
  adultExpression?: AdultPose['expression'];
}

export const RESTING_TUG: TugOptions = {
  turnCount: 3,
  gapKeyframes: [[0, START_GAP_METERS]],
  effort: 0,
};

function getAdultX(gapMeters: number, side: HandleSide): number {
  return getHandlePoint({ view: SIDE_VIEW, gapMeters }, side, 0).x + side * ARM_OFFSETS[side];
}

function createAdultPose(
  frame: Frame,
  tackle: Tackle,
  side: HandleSide,
  options: TugOptions,
): ScenePose<AdultPose> {
  const { gapKeyframes, effort, adultExpression } = options;
  const far = getHandlePoint(tackle, side, -1);
  const near = getHandlePoint(tackle, side, 1.05);
  return {
    ...animateWalk(
      frame.timeSec,
      gapKeyframes.map(([atSec, gap, easing]) => [atSec, getAdultX(gap, side), easing]),
    ),
    y: ADULT_GROUND_Y,
    size: ADULT_SIZE,
    variant: side < 0 ? 'scientist' : 'helper',
    isTalking: side < 0 && frame.speaker === 'adult',
    facing: -side,
    lean: side * 0.06 * effort,
    hasGloves: true,
    expression: adultExpression,
    leftHand: side < 0 ? near : far,
    rightHand: side < 0 ? far : near,
  };
}

/** Draws the slack rope, which falls from the hand on to a coil that grows by `pulledLength`. */
function drawSlack(frame: Frame, pulledLength: number): void {
  const circumference = 4 * Math.hypot(COIL.radiusX, COIL.radiusY);
  const turnCount = (COIL.startLength + pulledLength) / circumference;
  const pointCount = Math.ceil(turnCount * 24);
  const coil = Array.from({ length: pointCount + 1 }, (_, index) => {
    const turn = Math.min(turnCount, index / 24);
    const angle = 2 * Math.PI * turn;
    return {
      x: COIL.x + COIL.radiusX * Math.cos(angle),
      y: COIL.y + COIL.radiusY * Math.sin(angle) - COIL.risePerTurn * turn,
    };
  });
  const landing = coil.at(-1)!;
  const hanging = [0.8, 0.6, 0.4, 0.2, 0].map(drop => ({
    x: mixValues(HAND.x, landing.x, drop ** 2),
    y: mixValues(HAND.y, landing.y, drop),
  }));
  const points = [...coil, ...hanging];
  drawGroundShadow(frame, { ...COIL, width: 150 });
  // Separate half turns, so that each overlaps the one below it.
  for (let index = 0; index < points.length - 1; index += 12) {
    drawRope(frame, { points: points.slice(index, index + 13), width: SIDE_VIEW.ropeWidth });
  }
}

/** Hand over hand: a hand moves with the rope for one stroke and reaches forward during the next. */
function getPullingHand(tackle: Tackle, pulledLength: number, phaseOffset: number): HandTarget {
  const lastTurn = listRopePoints(tackle).at(-2)!;
  const angle = Math.atan2(lastTurn.y - HAND.y, lastTurn.x - HAND.x);
  const phase = (pulledLength / STROKE_LENGTH + phaseOffset) % 2;
  const lift = 16 * getPulse(phase, 1, 1);
  return offsetPoint(HAND, { x: STROKE_LENGTH * Math.abs(1 - phase), y: -lift }, angle);
}

function drawPuller(frame: Frame, tackle: Tackle, { effort, degulExpression }: TugOptions): void {
  const pulledLength = getPulledLength(tackle);
  drawDegul(frame, {
    ...DEGUL,
    lean: -0.1 * effort,
    expression: degulExpression,
    sweat: degulExpression === 'strain' ? 1 : 0,
    leftHand: getPullingHand(tackle, pulledLength, 1),
    rightHand: getPullingHand(tackle, pulledLength, 0),
    drawHeld: () => {
      drawSlack(frame, pulledLength);
      drawRope(frame, {
        points: [HAND, mixPoints(HAND, listRopePoints(tackle).at(-2)!, 0.2)],
        width: SIDE_VIEW.ropeWidth,
        travel: -pulledLength,
      });
    },
  });
}

/** Draws the two adults, the handles and 데굴이 on the rope, and returns the handles' state. */
export function drawTug(frame: Frame, options: TugOptions): Tackle {
  const { turnCount, gapKeyframes } = options;
  const tackle = {
    view: SIDE_VIEW,
    turnCount,
    gapMeters: animateValue(frame.timeSec, gapKeyframes),
    hand: HAND,
  };
  const hasRope = turnCount > 0;
  const drawApparatus = hasRope ? drawTackle : drawHandles;
  const [left, right] = HANDLE_SIDES.map(side => createAdultPose(frame, tackle, side, options));
  drawSetting(frame, 'stage');
  // Nesting puts the handles in front of both bodies and behind all four hands.
  drawAdult(frame, {
    ...left!,
    drawHeld: () => drawAdult(frame, { ...right!, drawHeld: () => drawApparatus(frame, tackle) }),
  });
  if (hasRope) {
    drawPuller(frame, tackle, options);
  } else {
    drawDegul(frame, { ...DEGUL, facing: 0.5 });
  }
  return tackle;
}

/** Labels the gap between the handles. */
export function drawGap(frame: Frame, tackle: Tackle, text: string, visibility: Visibility): void {
  const [from, to] = HANDLE_SIDES.map(side => ({ x: getHandlePoint(tackle, side, 0).x, y: 548 }));
  drawDistanceLine(frame, { from: from!, to: to!, ...visibility });
  drawLabel(frame, { text, tone: 'distance', x: SIDE_VIEW.x, y: 612, ...visibility });
}
