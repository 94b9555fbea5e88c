import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawArtPart } from '../sprites';
import { drawGoggles } from './accessories';
import { resolveAction } from './action';
import {
  ADULT_ARM,
  ADULT_LANDMARKS,
  ADULT_LEG,
  ADULT_LOOKS,
  ADULT_SHOULDER,
  getAdultArmStyle,
  type AdultVariant,
} from './adultStyle';
import { drawArmsBehind, drawHandsInFront, drawSleevesInFront, solveArm, type Arm } from './arms';
import { createAnchors, createRootTransform, drawCharacter, getTrailingScale } from './character';
import { drawFace, resolveFace } from './face';
import { solveGait, type Gait } from './gait';
import {
  clampValue,
  convertToParent,
  createTransform,
  drawTransformed,
  getOscillation,
  getSide,
  mixPoints,
  mixValues,
  ORIGIN,
  SIDES,
} from './geometry';
import { blendHandGoals, type Skeleton } from './handGoals';
import { drawLeg, mixFeet, solveLegs } from './legs';
import type { CharacterAnchors, WalkerPose } from './pose';

const RIG_HEIGHT = 470;
const DEFAULT_SIZE_PX = 470;
const STEP_LENGTH = 118;
const HIP_HEIGHTS = { standing: 183, crouching: 104, kneeling: 94, sitting: 24 };
const NECK = { x: 0, y: -128 };
const HEAD_SCALE = 0.7;
const HEAD_CENTER = createTransform({ x: 0, y: -94 });

export interface AdultPose extends WalkerPose {
  variant?: AdultVariant;
  /** 0 to 1: down on the rear knee. */
  kneel?: number;
  hasGloves?: boolean;
}

/** `lowering`, from 0 to 1, raises resting hands onto the knees. */
function solveArms(skeleton: Skeleton, gait: Gait, lowering: number): Arm[] {
  const { facing, breath, airborne } = skeleton.action;
  const profile = Math.abs(facing);
  const running = gait.isRunning ? Math.abs(gait.motion) : 0;
  return SIDES.map(side => {
    const { rest } = ADULT_LANDMARKS;
    const shoulder = { x: side * (ADULT_SHOULDER.x - 7 * profile), y: ADULT_SHOULDER.y };
    const swing = -side * getSide(facing) * gait.swing * gait.motion;
    const hangingPoint = {
      x: side * (rest.x - 20 * profile + 30 * airborne + 12 * lowering) + 38 * swing,
      y: rest.y - breath - 30 * airborne - 44 * lowering - 8 * swing ** 2,
    };
    const runningPoint = {
      x: shoulder.x + 44 * gait.motion + 46 * swing,
      y: -44 - 30 * swing * gait.motion,
    };
    const restPoint = mixPoints(hangingPoint, runningPoint, running);
    const input = { landmarks: ADULT_LANDMARKS, side, restPoint, pivot: shoulder };
    const goal = blendHandGoals(skeleton, input);
    // In profile a lowered arm bends its elbow backwards, and a raised one outwards.
    const backward = profile * clampValue((goal.point.y - shoulder.y) / 50);
    const pole = { x: 0.7 * mixValues(side, -getSide(facing), backward), y: 1 };
    return solveArm(ADULT_ARM, { goal, side, facing, shoulder, pole });
  });
}

export function solveAdult(pose: AdultPose) {
  const { size = DEFAULT_SIZE_PX, crouch = 0, kneel = 0, sit = 0 } = pose;
  const scale = size / RIG_HEIGHT;
  const action = resolveAction(pose);
  const { facing, direction } = action;
  const gait = solveGait(pose, scale, STEP_LENGTH);
  const root = createRootTransform(pose, scale);
  const standingHeight =
    HIP_HEIGHTS.standing - 2 * Math.abs(gait.motion) - 10 * gait.spread - 14 * action.brace;
  const crouchingHeight = mixValues(standingHeight, HIP_HEIGHTS.crouching, crouch);
  const hipHeight = mixValues(
    mixValues(crouchingHeight, HIP_HEIGHTS.kneeling, kneel),
    HIP_HEIGHTS.sitting,
    sit,
  );
  const pelvis = { x: -26 * crouch * facing, y: -hipHeight };
  const lean =
    action.lean * mixValues(0.5, 1, Math.abs(facing)) +
    facing * (0.26 * crouch + 0.08 * kneel) +
    gait.motion * (gait.isRunning ? 0.16 : 0.03);
  const body = createTransform(pelvis, lean, 1, 1 + 0.006 * action.breath);
  const nod = pose.isTalking ? 0.02 * getOscillation(pose.time, 1.3) : 0;
  const headTilt = -0.45 * lean + 0.015 * getOscillation(pose.time, 0.23) + nod;
  const headTransforms = [createTransform(NECK, headTilt, HEAD_SCALE), HEAD_CENTER];
  const legs = solveLegs(ADULT_LEG, {
    action,
    gait,
    getHip: side => ({ x: pelvis.x + side * mixValues(23, 15, Math.abs(facing)), y: pelvis.y }),
    adjustFoot: (foot, side, toeSide) => {
      const kneelingFoot =
        side === direction
          ? { ankle: { x: 84 * side, y: -ADULT_LEG.ankleHeight }, pitch: 0 }
          : { ankle: { x: 84 * side, y: -48 }, pitch: toeSide === direction ? 1.25 : 0.5 };
      const sittingFoot = { ankle: { x: toeSide * 88 + side * 20, y: 44 }, pitch: 0 };
      return mixFeet(mixFeet(foot, kneelingFoot, kneel), sittingFoot, sit);
    },
  });
  const arms = solveArms({ pose, action, root, body }, gait, Math.max(crouch, kneel, sit));
  const anchors = createAnchors(
    [root, body],
    arms.map(arm => arm.contact),
    {
      headTop: convertToParent(headTransforms, { x: 0, y: -132 }),
      face: convertToParent(headTransforms, ORIGIN),
      center: { x: 0, y: -60 },
    },
  );
  return { action, gait, root, body, headTransforms, legs, arms, anchors, scale };
}

function drawHead(context: SKRSContext2D, pose: AdultPose, rig: ReturnType<typeof solveAdult>) {
  const { action, gait, root, body, headTransforms } = rig;
  const { artName, hasHairTail, face: faceStyle } = ADULT_LOOKS[pose.variant ?? 'scientist'];
  const face = resolveFace(pose, action, [root, body, ...headTransforms]);
  const turn = clampValue(action.facing * 0.8 + face.gaze.x * 0.3, -1, 1);
  const faceCenter = { x: 15 * turn, y: 4 + 4 * face.gaze.y };
  if (hasHairTail) {
    const trailingScale = getTrailingScale(action.facing);
    const lag = 0.22 * gait.spread + (gait.isRunning ? 0.3 * Math.abs(gait.motion) : 0);
    drawArtPart(context, artName, 'hair-tail', {
      x: -84 * trailingScale,
      y: -84,
      flipX: trailingScale < 0,
      rotation: (lag + 0.03 * action.breath + 0.3 * action.airborne) * trailingScale,
    });
  }
  drawArtPart(context, artName, 'head');
  drawTransformed(context, [createTransform(faceCenter)], () =>
    drawFace(context, faceStyle, face, turn),
  );
  drawArtPart(context, artName, 'nose', { x: faceCenter.x * 1.3, y: faceCenter.y - 4 });
  if (pose.hasGoggles) {
    const placement = { x: faceCenter.x * 0.8, y: faceCenter.y - 3, scale: 0.98, headRadius: 100 };
    drawGoggles(context, { ...placement, color: 'yellow' });
  }
}

export function getAdultAnchors(pose: AdultPose): CharacterAnchors {
  return solveAdult(pose).anchors;
}

export function drawAdult(context: SKRSContext2D, pose: AdultPose): void {
  const { variant = 'scientist', hasGloves = false } = pose;
  const rig = solveAdult(pose);
  const { action, root, body, headTransforms, legs, arms, anchors } = rig;
  const { artName, trousers, shoe } = ADULT_LOOKS[variant];
  const armStyle = getAdultArmStyle(variant, hasGloves);
  const torsoTransform = createTransform(ORIGIN, 0, 1 - 0.12 * Math.abs(action.facing), 1);

  drawCharacter(context, pose, {
    anchors,
    shadowRadius: 112 * rig.scale,
    drawBody: target => {
      drawTransformed(target, [root, body], () => drawArmsBehind(target, arms, armStyle));
      drawTransformed(target, [root], () =>
        legs.forEach(leg => drawLeg(target, leg, trousers, shoe)),
      );
      drawTransformed(target, [root, body], () => {
        drawTransformed(target, [torsoTransform], () => drawArtPart(target, artName, 'torso'));
        drawTransformed(target, headTransforms, () => drawHead(target, pose, rig));
        drawSleevesInFront(target, arms, armStyle);
      });
    },
    drawHands: target =>
      drawTransformed(target, [root, body], () => drawHandsInFront(target, arms, armStyle)),
  });
}
