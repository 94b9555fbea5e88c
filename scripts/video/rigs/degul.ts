import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawArtPart } from '../sprites';
import { drawGoggles, drawSweat } from './accessories';
import { resolveAction } from './action';
import { drawArmsBehind, drawHandsInFront, drawSleevesInFront, solveArm, type Arm } from './arms';
import { createAnchors, createRootTransform, drawCharacter, getTrailingScale } from './character';
import {
  DEGUL_ARM,
  DEGUL_ARM_STYLE,
  DEGUL_FACE,
  DEGUL_LANDMARKS,
  DEGUL_LEG,
  DEGUL_LEG_STYLE,
  DEGUL_SHOE,
} from './degulStyle';
import { drawFace, resolveFace } from './face';
import { solveGait, type Gait } from './gait';
import {
  clampValue,
  convertToParent,
  createTransform,
  drawTransformed,
  getOscillation,
  getSide,
  mixValues,
  ORIGIN,
  SIDES,
  type Point,
  type Side,
} from './geometry';
import { blendHandGoals, type Skeleton } from './handGoals';
import { drawLeg, mixFeet, solveLegs } from './legs';
import type { CharacterAnchors, WalkerPose } from './pose';

const ART = 'video/rigs/degul';
const RIG_HEIGHT = 391;
const BALL_RADIUS = 150;
const DEFAULT_SIZE_PX = 280;
const STEP_LENGTH = 112;
const CROUCH_DEPTH = 52;
const SHOULDER_RADIUS = 128;
const RETRACTED_SCALE = 0.45;

export interface DegulPose extends WalkerPose {
  /** 0 to 1: the limbs retract and the ball drops to the ground. */
  curl?: number;
  /** Stage pixels rolled while curled. Negative rolls to the left. */
  rollDistance?: number;
  /** 0 to 1. */
  sweat?: number;
}

export function getDegulRadius(size = DEFAULT_SIZE_PX): number {
  return (size * BALL_RADIUS) / RIG_HEIGHT;
}

/** The shoulder slides round the ball towards the hand, passing below the face. */
function getShoulder(hand: Point, side: Side): Point {
  const handAngle = Math.atan2(hand.x * side, hand.y);
  const angle = clampValue(Math.min(0.72 + 0.46 * handAngle, 0.56 + handAngle), -0.9, 1.95);
  return { x: side * SHOULDER_RADIUS * Math.sin(angle), y: SHOULDER_RADIUS * Math.cos(angle) };
}

function solveArms(skeleton: Skeleton, gait: Gait, sit: number): Arm[] {
  const { facing, breath, airborne } = skeleton.action;
  return SIDES.map(side => {
    const { rest } = DEGUL_LANDMARKS;
    const swing = -side * gait.swing * gait.motion * (gait.isRunning ? 48 : 34);
    const restPoint = {
      x: side * (rest.x - 8 * Math.abs(facing) + 40 * airborne + 30 * sit) + swing,
      y: rest.y - swing * side * 0.6 - 2 * breath - 80 * airborne - 46 * sit,
    };
    const input = { landmarks: DEGUL_LANDMARKS, side, restPoint, pivot: ORIGIN };
    const goal = blendHandGoals(skeleton, input);
    const shoulder = getShoulder(goal.point, side);
    return solveArm(DEGUL_ARM, { goal, side, facing, shoulder, pole: { x: side, y: 0.4 } });
  });
}

export function solveDegul(pose: DegulPose) {
  const { size = DEFAULT_SIZE_PX, crouch = 0, sit = 0, curl = 0, rollDistance = 0 } = pose;
  const scale = size / RIG_HEIGHT;
  const action = resolveAction(pose);
  const gait = solveGait(pose, scale, STEP_LENGTH);
  const root = createRootTransform(pose, scale);
  const lean = action.lean + gait.motion * (gait.isRunning ? 0.16 : 0.05) + gait.swing * 0.03;
  const drop = CROUCH_DEPTH * crouch + 14 * action.brace + 11 * gait.spread + 2 * action.breath;
  const height = mixValues(RIG_HEIGHT - BALL_RADIUS - drop, BALL_RADIUS, Math.max(sit, curl));
  const center = { x: 110 * Math.sin(lean) * (1 - Math.max(sit, curl)), y: -height };
  const roll = rollDistance / scale / BALL_RADIUS;
  const body = createTransform(center, lean + curl * Math.atan2(Math.sin(roll), Math.cos(roll)));
  const legs = solveLegs(DEGUL_LEG, {
    action,
    gait,
    getHip: side => {
      const standingX = center.x * 0.6 + side * mixValues(48, 34, Math.abs(action.facing));
      return { x: mixValues(standingX, side * 62 + action.facing * 70, sit), y: center.y + 116 };
    },
    adjustFoot: (foot, side, toeSide) => {
      const x = toeSide * (side === toeSide ? 150 : 92);
      return mixFeet(foot, { ankle: { x, y: -42 }, pitch: -1.15 }, sit);
    },
  });
  const arms = solveArms({ pose, action, root, body }, gait, sit);
  const anchors = createAnchors(
    [root, body],
    arms.map(arm => arm.contact),
    { headTop: ORIGIN, face: { x: action.facing * 26, y: 24 }, center: ORIGIN },
  );
  anchors.headTop = convertToParent([root], { x: center.x, y: center.y - BALL_RADIUS });
  return { action, gait, root, body, legs, arms, anchors, scale };
}

type DegulRig = ReturnType<typeof solveDegul>;

function drawHead(context: SKRSContext2D, pose: DegulPose, rig: DegulRig): void {
  const { action, gait, root, body } = rig;
  const { curl = 0, sweat = 0, time } = pose;
  const face = resolveFace(pose, action, [root, body]);
  const turn = clampValue(action.facing * 0.85 + face.gaze.x * 0.25, -1, 1);
  const faceCenter = { x: 26 * turn, y: 12 + 4 * face.gaze.y };
  const trailingScale = getTrailingScale(action.facing);
  const flutter = 0.05 * getOscillation(time, 0.7) - 0.2 * gait.spread + 0.3 * action.airborne;
  const knot = {
    x: -134 * getSide(trailingScale),
    y: -88,
    scale: Math.abs(trailingScale) * (1 - 0.6 * curl),
  };
  const tailsId = trailingScale < 0 ? 'tails-right' : 'tails-left';
  drawArtPart(context, ART, tailsId, { ...knot, rotation: flutter * trailingScale });
  // The ball does not turn with the face, so its light stays at the upper left.
  drawArtPart(context, ART, 'ball', { rotation: -body.rotation - root.rotation });
  drawTransformed(context, [createTransform(faceCenter)], () =>
    drawFace(context, DEGUL_FACE, face, turn),
  );
  drawArtPart(context, ART, 'headband');
  drawArtPart(context, ART, 'knot', knot);
  drawArtPart(context, ART, 'badge', { x: faceCenter.x, y: -99 + Math.abs(turn) });
  if (pose.hasGoggles) {
    const placement = { x: faceCenter.x * 0.9, y: faceCenter.y - 2, scale: 1.28, headRadius: 142 };
    drawGoggles(context, { ...placement, color: 'mint' });
  }
  drawSweat(context, {
    time,
    amount: sweat,
    side: getSide(-action.direction),
    radius: BALL_RADIUS,
  });
}

export function getDegulAnchors(pose: DegulPose): CharacterAnchors {
  return solveDegul(pose).anchors;
}

export function drawDegul(context: SKRSContext2D, pose: DegulPose): void {
  const { sit = 0, curl = 0 } = pose;
  const rig = solveDegul(pose);
  const { root, body, legs, anchors } = rig;
  // While curling, the limbs shrink towards the centre, behind the ball.
  const retraction = mixValues(1, RETRACTED_SCALE, curl ** 3);
  const legTransform = createTransform(
    { x: body.x * (1 - retraction), y: body.y * (1 - retraction) },
    0,
    retraction,
  );
  const armTransforms = [root, body, createTransform(ORIGIN, 0, retraction)];
  const arms =
    curl > 0
      ? rig.arms.map(arm => ({ ...arm, isLimbInFront: false, isHandInFront: false }))
      : rig.arms;
  const areLegsInFront = sit > 0.5 && curl === 0;

  function drawLegs(target: SKRSContext2D): void {
    const style = { ...DEGUL_LEG_STYLE, hasShadow: areLegsInFront };
    drawTransformed(target, [root, legTransform], () =>
      legs.forEach(leg => drawLeg(target, leg, style, DEGUL_SHOE)),
    );
  }

  drawCharacter(context, pose, {
    anchors,
    shadowRadius: 170 * rig.scale,
    drawBody: target => {
      if (curl < 1) {
        drawTransformed(target, armTransforms, () => drawArmsBehind(target, arms, DEGUL_ARM_STYLE));
      }
      if (curl < 1 && !areLegsInFront) {
        drawLegs(target);
      }
      drawTransformed(target, [root, body], () => drawHead(target, pose, rig));
      if (areLegsInFront) {
        drawLegs(target);
      }
      drawTransformed(target, armTransforms, () =>
        drawSleevesInFront(target, arms, DEGUL_ARM_STYLE),
      );
    },
    drawHands: target =>
      drawTransformed(target, armTransforms, () => drawHandsInFront(target, arms, DEGUL_ARM_STYLE)),
  });
}
