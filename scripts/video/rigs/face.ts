import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Action } from './action';
import { drawSoftEllipse } from './character';
import type { Expression } from './expressions';
import { drawEye, type EyeStyle } from './eyes';
import {
  convertToLocal,
  createTransform,
  drawTransformed,
  getDistance,
  mirrorPoint,
  ORIGIN,
  SIDES,
  translatePoint,
  type Point,
  type Transform,
} from './geometry';
import { drawMouth, getSpeechOpenness } from './mouth';
import type { CharacterPose } from './pose';
import { drawTube } from './tube';

const BLINK_OPENNESS_BY_FRAME = [0.55, 0, 0, 0.6];
const FRAMES_PER_SECOND = 30;
const FULL_GAZE_DISTANCE = 120;

/** Positions are those of the right side, from the point between the eyes. */
export interface FaceStyle extends EyeStyle {
  eyeX: number;
  eyeScale: number;
  brow: Point & { color: string; width: number; halfLength: number };
  cheek?: Point & { rgb: string; opacity: number; radius: number };
  mouth?: { y: number; scale: number };
  /** Differs between characters, so that they do not blink together. */
  blinkIntervalSeconds: number;
}

export interface FaceState {
  expression: Expression;
  gaze: Point;
  time: number;
  speechOpenness?: number;
}

/** `transforms` lead from the stage to the head, whose origin is near the eyes. */
export function resolveFace(
  pose: CharacterPose,
  action: Action,
  transforms: Transform[],
): FaceState {
  const { expression, facing } = action;
  const speechOpenness = pose.isTalking ? getSpeechOpenness(pose.time) : undefined;
  const state = { expression, time: pose.time, speechOpenness };
  if (!pose.lookAt) {
    const gazeX = expression.gaze.x === 0 ? facing * 0.6 : expression.gaze.x;
    return { ...state, gaze: { x: gazeX, y: expression.gaze.y } };
  }
  const offset = convertToLocal(transforms, pose.lookAt);
  const distance = Math.max(FULL_GAZE_DISTANCE, getDistance(ORIGIN, offset));
  return { ...state, gaze: { x: offset.x / distance, y: offset.y / distance } };
}

function getEyeOpenness(time: number, intervalSeconds: number): number {
  const secondsSinceBlink = (time + intervalSeconds / 2) % intervalSeconds;
  return BLINK_OPENNESS_BY_FRAME[Math.floor(secondsSinceBlink * FRAMES_PER_SECOND)] ?? 1;
}

export function drawEyebrows(context: SKRSContext2D, { brow }: FaceStyle, state: FaceState): void {
  const { browTilt, browSkew, browLift } = state.expression;
  const emphasis = state.speechOpenness === undefined ? 0 : 1.5 + 1.5 * Math.sin(state.time * 5);
  for (const side of SIDES) {
    const center = translatePoint(mirrorPoint(brow, side), 0, -browLift - emphasis);
    drawTransformed(context, [createTransform(center, browSkew - side * browTilt)], () =>
      drawTube(context, brow, () => {
        context.moveTo(-brow.halfLength, 2);
        context.quadraticCurveTo(0, -brow.halfLength / 3, brow.halfLength, 2);
      }),
    );
  }
}

export function drawEyes(context: SKRSContext2D, style: FaceStyle, state: FaceState): void {
  const { leftEye, rightEye, irisScale } = state.expression;
  const openness = getEyeOpenness(state.time, style.blinkIntervalSeconds);
  for (const side of SIDES) {
    const shape = side < 0 ? leftEye : rightEye;
    drawTransformed(
      context,
      [createTransform({ x: side * style.eyeX, y: 0 }, 0, style.eyeScale)],
      () => drawEye(context, style, { shape, side, openness, irisScale, gaze: state.gaze }),
    );
  }
}

/** `turn`, from -1 to 1, pulls the far cheek in so that it stays on the head. */
export function drawFace(context: SKRSContext2D, style: FaceStyle, state: FaceState, turn = 0) {
  const { cheek, mouth } = style;
  if (cheek) {
    for (const side of SIDES) {
      const center = { x: cheek.x * side * (1 - 0.2 * Math.max(0, turn * side)), y: cheek.y };
      const { radius, rgb, opacity } = cheek;
      drawSoftEllipse(context, createTransform(center, 0, radius, radius * 0.73), rgb, opacity);
      const shine = createTransform(
        translatePoint(center, -6, -8),
        -0.35,
        radius * 0.32,
        radius * 0.18,
      );
      drawSoftEllipse(context, shine, '255,255,255', style.isHuman ? 0 : 0.6);
    }
  }
  drawEyes(context, style, state);
  drawEyebrows(context, style, state);
  if (mouth) {
    drawTransformed(context, [createTransform({ x: 0, y: mouth.y }, 0, mouth.scale)], () =>
      drawMouth(context, state.expression.mouth, state.speechOpenness),
    );
  }
}
