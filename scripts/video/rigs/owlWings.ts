import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawArtPart } from '../sprites';
import {
  clampValue,
  convertToLocal,
  createTransform,
  drawTransformed,
  getAngle,
  getDistance,
  getOscillation,
  getSide,
  mirrorAngle,
  mirrorPoint,
  mixPoints,
  movePoint,
  ORIGIN,
  translatePoint,
  type Point,
  type Side,
} from './geometry';
import type { Landmarks } from './gestures';
import { blendHandGoals, type Skeleton } from './handGoals';
import { createFill, createStroke, drawLumps, type Lump } from './lumps';
import { drawTube } from './tube';

export const OWL_ART = 'video/rigs/owl';
export const FLAP_FREQUENCY_HZ = 3;

const WING_LENGTH = 112;
const MIN_WING_LENGTH = 84;
const MAX_WING_LENGTH = 190;
const SHOULDER = { x: 138, y: 20 };
const WAND_LENGTH = 170;
const WAND_REST_POINT = { x: 220, y: -36 };
const WAND_REST_ANGLE = -1.32;

const WING: Lump[] = [
  {
    clay: 'matte 36',
    shapes:
      createFill(
        'M-14 -22Q40 -46 128 -26Q152 -16 134 0Q148 20 120 24Q122 46 94 42Q30 52 -14 22Q-28 0 -14 -22Z',
        '#8465E8',
        2,
      ) + createStroke('M130 0H100M116 24L90 20', '#7152D6', 3),
  },
];

const LANDMARKS: Landmarks = {
  rest: { x: 166, y: 112 },
  wave: { x: 212, y: -76 },
  cheer: { x: 214, y: -92 },
  chin: { x: 52, y: 26 },
  hip: { x: 96, y: 98 },
  shrug: { x: 244, y: -12 },
  overhead: { x: 168, y: -170 },
  ahead: { x: 250, y: 40 },
  belly: { x: 66, y: 84 },
  pointOrigin: SHOULDER,
  pointReach: 116,
  handGap: 36,
};

export interface Wing {
  side: Side;
  shoulder: Point;
  /** Where the wing holds things. */
  grip: Point;
}

export interface Wand {
  grip: Point;
  tip: Point;
}

export function solveWing(skeleton: Skeleton, side: Side, fly: number, holdsWand: boolean): Wing {
  const { pose, action } = skeleton;
  const flapAngle = -0.25 + 0.75 * getOscillation(pose.time, FLAP_FREQUENCY_HZ);
  const restPoint = mixPoints(
    translatePoint(
      holdsWand ? WAND_REST_POINT : LANDMARKS.rest,
      2 * action.breath,
      -3 * action.breath,
    ),
    movePoint(SHOULDER, flapAngle, WING_LENGTH * 1.3),
    fly,
  );
  const { point } = blendHandGoals(skeleton, {
    landmarks: LANDMARKS,
    side,
    restPoint: mirrorPoint(restPoint, side),
    pivot: ORIGIN,
  });
  // A wing that reaches inwards starts lower, so that it stays clear of the face.
  const inward = clampValue((100 - point.x * side) / 60);
  const crossing = clampValue((-point.x * side) / 200);
  const shoulder = mirrorPoint(translatePoint(SHOULDER, -190 * crossing, 52 * inward), side);
  const length = clampValue(getDistance(shoulder, point), MIN_WING_LENGTH, MAX_WING_LENGTH);
  return { side, shoulder, grip: movePoint(shoulder, getAngle(shoulder, point), length) };
}

/** The wand stands upright, and aims at the pose's target during `point`. */
export function solveWand({ pose, action, root, body }: Skeleton, wing: Wing): Wand {
  const { grip, shoulder, side } = wing;
  const aim = pose.target
    ? getAngle(grip, convertToLocal([root, body], pose.target))
    : getAngle(shoulder, grip);
  const direction = mixPoints(
    movePoint(ORIGIN, mirrorAngle(WAND_REST_ANGLE, side) + 0.04 * action.breath, 1),
    movePoint(ORIGIN, aim, 1),
    action.weights.point ?? 0,
  );
  return { grip, tip: movePoint(grip, getAngle(ORIGIN, direction), WAND_LENGTH) };
}

export function drawWand(context: SKRSContext2D, { grip, tip }: Wand): void {
  drawTube(context, { color: '#BD7A45', width: 13, isGlossy: true }, () => {
    context.moveTo(grip.x, grip.y);
    context.lineTo(tip.x, tip.y);
  });
  drawArtPart(context, OWL_ART, 'wand-tip', tip);
}

export function drawWing(context: SKRSContext2D, { side, shoulder, grip }: Wing): void {
  const rotation = getAngle(shoulder, grip);
  const stretch = createTransform(shoulder, rotation, getDistance(shoulder, grip) / WING_LENGTH, 1);
  const mirror = getSide(grip.x) === side ? side : getSide(-side);
  drawTransformed(context, [stretch, createTransform(ORIGIN, -rotation)], () =>
    drawLumps(context, WING, { ...ORIGIN, rotation, mirror }),
  );
}
