import type { SKRSContext2D } from '@napi-rs/canvas';
import { getAdultArmStyle, type AdultVariant } from './adultStyle';
import { drawAsOneLayer } from './character';
import { DEGUL_ARM_STYLE } from './degulStyle';
import {
  clampValue,
  createTransform,
  drawTransformed,
  getSide,
  mirrorAngle,
  movePoint,
  type Point,
  type Side,
} from './geometry';
import { drawHandShape, getContactOffset } from './hands';
import { HAND_SHAPES, type HandShapeName } from './handShapes';
import { drawTube } from './tube';

const HAND_LENGTH = 80;
const DEFAULT_SIZE_PX = 150;
const DEFAULT_ARM_ANGLE = -0.55;
const FOREARM_LENGTH_PX = 1600;
const FOREARM_WIDTHS = { degul: 38, adult: 56 };
const WRIST_BEND_LENGTH = 40;

/** (`x`, `y`) is the point of contact: the fingertips of `pinch`, the middle of `grip`. */
export interface CloseUpHandPose extends Point {
  owner?: 'degul' | AdultVariant;
  hasGloves?: boolean;
  shape?: HandShapeName;
  /** From the wrist to the fingertips, in stage pixels. */
  size?: number;
  /** The direction from the hand to the elbow: 0 is right and -π/2 is up. */
  armAngle?: number;
  /** The direction of the fingers. The default suits the shape. */
  rotation?: number;
  /** Fixes the thumb's side for an arm that passes the vertical. 1 is an arm from the left. */
  mirror?: Side;
  opacity?: number;
}

/** Draws a hand whose forearm leaves the stage, for tabletop shots. */
export function drawHand(context: SKRSContext2D, pose: CloseUpHandPose): void {
  const { owner = 'degul', hasGloves = false, shape = 'open', size = DEFAULT_SIZE_PX } = pose;
  const { armAngle = DEFAULT_ARM_ANGLE, mirror = getSide(-Math.cos(armAngle)) } = pose;
  const style = owner === 'degul' ? DEGUL_ARM_STYLE : getAdultArmStyle(owner, hasGloves);
  const width = FOREARM_WIDTHS[owner === 'degul' ? 'degul' : 'adult'];
  const shapeRotation = HAND_SHAPES[shape].rotation;
  const rotation =
    pose.rotation ??
    (shapeRotation === undefined ? armAngle + Math.PI : mirrorAngle(shapeRotation, mirror));
  const scale = size / HAND_LENGTH;
  const grasp = { shape, rotation, mirror, scale: 1 };
  const offset = getContactOffset(grasp);
  const wrist = { x: -offset.x, y: -offset.y };
  const sleeveEnd = movePoint(wrist, rotation, -width * 0.36);
  const bend = movePoint(sleeveEnd, rotation, -WRIST_BEND_LENGTH / 2);
  const bendEnd = movePoint(bend, armAngle, WRIST_BEND_LENGTH);
  const elbow = movePoint(bend, armAngle, FOREARM_LENGTH_PX / scale);

  context.save();
  context.globalAlpha *= clampValue(pose.opacity ?? 1);
  drawAsOneLayer(context, target =>
    drawTransformed(target, [createTransform(pose, 0, scale)], () => {
      drawTube(target, { ...style.limb, width }, () => {
        target.moveTo(sleeveEnd.x, sleeveEnd.y);
        target.quadraticCurveTo(bend.x, bend.y, bendEnd.x, bendEnd.y);
        target.lineTo(elbow.x, elbow.y);
      });
      drawHandShape(target, { ...grasp, wrist }, style.hand);
    }),
  );
  context.restore();
}
