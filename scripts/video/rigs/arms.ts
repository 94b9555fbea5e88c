import type { SKRSContext2D } from '@napi-rs/canvas';
import {
  getAngle,
  getDistance,
  movePoint,
  ORIGIN,
  translatePoint,
  type Point,
  type Side,
} from './geometry';
import type { BlendedGoal } from './handGoals';
import { drawHandShape, getContactOffset, getContactPoint } from './hands';
import type { Hand, HandStyle } from './hands';
import { drawLimb, solveLimb, type Limb, type LimbSpec, type LimbStyle } from './limb';

/** Beyond this `facing`, the near arm is in front of the body. */
const NEAR_ARM_FACING = 0.5;
/** An arm whose hand is this far above its shoulder passes behind the head. */
const OVERHEAD_HEIGHT = 105;

export interface ArmSpec extends LimbSpec {
  handScale: number;
}

export interface Arm {
  limb: Limb;
  hand: Hand;
  contact: Point;
  isLimbInFront: boolean;
  isHandInFront: boolean;
}

export interface ArmStyle {
  limb: LimbStyle;
  hand: HandStyle;
}

export interface ArmInput {
  goal: BlendedGoal;
  side: Side;
  facing: number;
  shoulder: Point;
  pole: Point;
}

/** Puts the hand's contact point on the goal, or as near as `spec.maxReach` allows. */
export function solveArm(spec: ArmSpec, { goal, side, facing, shoulder, pole }: ArmInput): Arm {
  const grasp = { shape: goal.shape, mirror: goal.mirror, scale: spec.handScale };
  // The hand follows the forearm, so a first pass treats it as part of the limb.
  const handLength = getDistance(ORIGIN, getContactOffset({ ...grasp, rotation: 0 }));
  const wholeArm = { ...spec, length: spec.length + handLength, maxReach: Infinity };
  const { joint, end } = solveLimb(wholeArm, shoulder, goal.point, pole);
  const fingers = movePoint(goal.fingerDirection, getAngle(joint, end), 1 - goal.fingerWeight);
  const rotation = getAngle(ORIGIN, fingers);

  const offset = getContactOffset({ ...grasp, rotation });
  const limb = solveLimb(spec, shoulder, translatePoint(goal.point, -offset.x, -offset.y), pole);
  const hand = { ...grasp, rotation, wrist: limb.end };
  const isOverhead = goal.point.y < shoulder.y - OVERHEAD_HEIGHT;
  const isInward = goal.isHolding && !isOverhead && (goal.point.x - shoulder.x) * side < 0;
  const isLimbInFront = (facing * side < -NEAR_ARM_FACING && !isOverhead) || isInward;
  const isHandInFront = isLimbInFront || goal.isHolding || facing * side < NEAR_ARM_FACING;
  return { limb, hand, contact: getContactPoint(hand), isLimbInFront, isHandInFront };
}

/** Ends the limb under the cuff, so that its round end does not show beside the hand. */
function drawSleeve(context: SKRSContext2D, { limb, hand }: Arm, style: LimbStyle): void {
  const end = movePoint(limb.end, hand.rotation, -style.width * 0.22);
  drawLimb(context, { ...limb, end }, style);
}

export function drawArmsBehind(context: SKRSContext2D, arms: Arm[], style: ArmStyle): void {
  for (const arm of arms.filter(({ isLimbInFront }) => !isLimbInFront)) {
    drawSleeve(context, arm, style.limb);
    if (!arm.isHandInFront) {
      drawHandShape(context, arm.hand, style.hand);
    }
  }
}

export function drawSleevesInFront(context: SKRSContext2D, arms: Arm[], style: ArmStyle): void {
  for (const arm of arms.filter(({ isLimbInFront }) => isLimbInFront)) {
    drawSleeve(context, arm, { ...style.limb, hasShadow: true });
  }
}

export function drawHandsInFront(context: SKRSContext2D, arms: Arm[], style: ArmStyle): void {
  const farToNear = [...arms].sort((a, b) => Number(a.isLimbInFront) - Number(b.isLimbInFront));
  for (const arm of farToNear.filter(({ isHandInFront }) => isHandInFront)) {
    drawHandShape(context, arm.hand, style.hand);
  }
}
