import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { drawSoftEllipse } from './character';
import type { EyeShape } from './expressions';
import {
  createTransform,
  drawTransformed,
  FULL_TURN,
  ORIGIN,
  type Point,
  type Side,
} from './geometry';
import { drawTube } from './tube';

const LID_COLOR = '#55261E';
const PUPIL_COLOR = '#190B12';
const GAZE_RANGE = 10;
const CONVERGENCE = 5;
const ROUND_OUTLINE = new Path2D('M-36 0a36 41 0 1 0 72 0a36 41 0 1 0 -72 0Z');
const HUMAN_OUTLINE = new Path2D(
  'M-35 5C-37 -48 37 -48 35 5Q33 23 25 30Q0 25 -25 30Q-33 23 -35 5Z',
);
const HUMAN_LID = new Path2D('M-37.5 8C-43 -60 43 -60 37.5 8Z');
const LASHES = new Path2D('M27 -25q13 0 20 -12M32 -13q12 2 18 -5');

export interface EyeStyle {
  /** From the top of the iris to its bottom. */
  irisColors: readonly [string, string, string];
  isHuman?: boolean;
  hasLashes?: boolean;
}

export interface EyeState {
  shape: EyeShape;
  side: Side;
  /** The height of an open eye during a blink, from 0 to 1. */
  openness: number;
  gaze: Point;
  irisScale: number;
}

function fillEllipse(context: SKRSContext2D, center: Point, radiusX: number, radiusY: number) {
  context.beginPath();
  context.ellipse(center.x, center.y, radiusX, radiusY, 0, 0, FULL_TURN);
  context.fill();
}

function drawIris(context: SKRSContext2D, { irisColors }: EyeStyle): void {
  context.fillStyle = irisColors[0];
  fillEllipse(context, ORIGIN, 30.2, 33.7);
  const gradient = context.createLinearGradient(0, -32, 0, 32);
  irisColors.forEach((color, index) => gradient.addColorStop(index / 2, color));
  context.fillStyle = gradient;
  fillEllipse(context, ORIGIN, 27.8, 31.2);
  context.fillStyle = PUPIL_COLOR;
  fillEllipse(context, { x: 0, y: -2 }, 18.6, 20.9);
  context.fillStyle = '#FFFFFF';
  fillEllipse(context, { x: -10.4, y: -13.9 }, 9.9, 10.7);
  fillEllipse(context, { x: 12.2, y: 10.4 }, 4.3, 4.3);
}

function drawLid(context: SKRSContext2D, style: EyeStyle, side: Side): void {
  if (!style.isHuman) {
    drawSoftEllipse(context, createTransform({ x: 0, y: -2 }, 0, 52, 57), '138,42,0', 1);
    context.fillStyle = LID_COLOR;
    fillEllipse(context, { x: 0, y: -3 }, 36, 41);
    return;
  }
  context.fillStyle = LID_COLOR;
  context.fill(HUMAN_LID);
  if (style.hasLashes) {
    drawTransformed(context, [createTransform(ORIGIN, 0, side, 1)], () => {
      context.strokeStyle = LID_COLOR;
      context.lineWidth = 6.5;
      context.lineCap = 'round';
      context.stroke(LASHES);
    });
  }
}

function drawOpenEye(context: SKRSContext2D, style: EyeStyle, state: EyeState): void {
  const { side, gaze, irisScale, openness } = state;
  const outline = style.isHuman ? HUMAN_OUTLINE : ROUND_OUTLINE;
  const irisCenter = {
    x: gaze.x * GAZE_RANGE - side * CONVERGENCE * (1 - Math.abs(gaze.x) / 2),
    y: gaze.y * GAZE_RANGE + (style.isHuman ? -2 : 2),
  };
  drawTransformed(
    context,
    [createTransform({ x: 0, y: 14 * (1 - openness) }, 0, 1, openness)],
    () => {
      drawLid(context, style, side);
      const sclera = context.createRadialGradient(0, 8, 28, 0, 8, 48);
      sclera.addColorStop(0, '#FFFFFF');
      sclera.addColorStop(1, '#E3D6E2');
      context.fillStyle = sclera;
      context.fill(outline);
      context.clip(outline);
      drawTransformed(context, [createTransform(irisCenter, 0, irisScale)], () =>
        drawIris(context, style),
      );
    },
  );
}

/** Draws an eye 72 units wide at the origin. */
export function drawEye(context: SKRSContext2D, style: EyeStyle, state: EyeState): void {
  const { side, openness } = state;
  if (state.shape === 'open' && openness > 0) {
    drawOpenEye(context, style, state);
    return;
  }
  drawTube(context, { color: LID_COLOR, width: 12 }, () => {
    if (state.shape === 'squeezed') {
      context.moveTo(22 * side, -18);
      context.lineTo(-20 * side, 3);
      context.lineTo(24 * side, 18);
    } else {
      context.moveTo(-27, 10);
      context.quadraticCurveTo(0, state.shape === 'smiling' ? -30 : 32, 27, 10);
    }
  });
}
