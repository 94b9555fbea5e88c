import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { drawArtPart } from '../sprites';
import type { MouthShape } from './expressions';
import { createTransform, drawTransformed, FULL_TURN, getOscillation, mixValues } from './geometry';
import { drawTube } from './tube';

const SMILE_OUTLINE = new Path2D(
  'M-34 -4Q0 8 34 -4Q40 -4 38 4Q28 42 0 42Q-28 42 -38 4Q-40 -4 -34 -4Z',
);
const OPEN_OUTLINES = {
  smile: SMILE_OUTLINE,
  laugh: SMILE_OUTLINE,
  round: new Path2D('M-19 22a19 22 0 1 0 38 0a19 22 0 1 0 -38 0Z'),
  frown: new Path2D('M-26 34Q-24 4 0 4Q24 4 26 34Q26 44 16 41Q0 36 -16 41Q-26 44 -26 34Z'),
};
/** Quadratic curves: start, control and end point. */
const CLOSED_CURVES = {
  grin: [-32, 8, 0, 36, 32, 8],
  tongue: [-32, 8, 0, 32, 36, 6],
  smirk: [-16, 22, 4, 26, 22, 12],
  sad: [-20, 24, 0, 12, 20, 24],
} as const;

function isClosed(shape: MouthShape): shape is keyof typeof CLOSED_CURVES {
  return shape in CLOSED_CURVES;
}

/** Returns 0 to 1 at about the rate of spoken syllables, irregularly. */
export function getSpeechOpenness(time: number): number {
  return 0.5 + 0.5 * Math.sin(FULL_TURN * 4.2 * time + 1.6 * getOscillation(time, 1.1));
}

function drawOpenMouth(context: SKRSContext2D, outline: Path2D): void {
  context.lineJoin = 'round';
  drawTransformed(context, [createTransform({ x: 0, y: 3 })], () => {
    context.strokeStyle = 'rgba(255,226,168,0.55)';
    context.lineWidth = 5;
    context.stroke(outline);
  });
  const cavity = context.createLinearGradient(0, -4, 0, 42);
  cavity.addColorStop(0, '#42101A');
  cavity.addColorStop(1, '#8E2430');
  context.fillStyle = cavity;
  context.fill(outline);
  context.save();
  context.clip(outline);
  const tongue = context.createRadialGradient(0, 28, 0, 0, 28, 30);
  tongue.addColorStop(0, '#FF9FA6');
  tongue.addColorStop(1, '#F0566C');
  context.fillStyle = tongue;
  context.beginPath();
  context.ellipse(3, 41, 26, 18, 0, 0, FULL_TURN);
  context.fill();
  context.restore();
  context.strokeStyle = '#6E2418';
  context.lineWidth = 3;
  context.stroke(outline);
}

/** Draws a mouth 76 units wide below the origin. `speechOpenness` is absent in silence. */
export function drawMouth(context: SKRSContext2D, shape: MouthShape, speechOpenness?: number) {
  if (isClosed(shape) && speechOpenness === undefined) {
    const [startX, startY, controlX, controlY, endX, endY] = CLOSED_CURVES[shape];
    if (shape === 'tongue') {
      drawArtPart(context, 'video/rigs/accessories', 'tongue');
    }
    drawTube(context, { color: '#55261E', width: 10 }, () => {
      context.moveTo(startX, startY);
      context.quadraticCurveTo(controlX, controlY, endX, endY);
    });
    return;
  }
  const openness = speechOpenness ?? 1;
  const size = shape === 'laugh' ? 1.28 : 1;
  const transform = createTransform(
    { x: 0, y: 8 * (1 - openness) },
    0,
    size * mixValues(0.8, 1, openness),
    size * mixValues(0.25, 1, openness),
  );
  const outline = isClosed(shape)
    ? OPEN_OUTLINES[shape === 'sad' ? 'frown' : 'smile']
    : OPEN_OUTLINES[shape];
  drawTransformed(context, [transform], () => drawOpenMouth(context, outline));
}
