import { CLAY_COLORS, type Frame } from '../../../scripts/video';
import { drawInset, drawInsetBackdrop, type InsetOptions } from '../shared/inset';
import { drawStudy, HEAVY, HIGH, type Lift } from './apparatus';
import { drawLift } from './lifting';

export const LANES = [
  { lift: HEAVY, name: '두 병을 50 cm', x: 326 },
  { lift: HIGH, name: '한 병을 1 m', x: 954 },
];
export const RESULT_INSET = {
  y: 372,
  width: 592,
  height: 420,
  camera: { x: 596, y: 372, zoom: 0.62 },
};
/** Leaves room above for a question of two lines. */
export const PREDICTION_INSET = {
  y: 404,
  width: 592,
  height: 340,
  camera: { x: 490, y: 390, zoom: 0.64 },
};

/** Plays both lifts side by side. `drawExtras` adds to each lane in scene coordinates. */
export function drawComparison(
  frame: Frame,
  inset: Omit<InsetOptions, 'x'>,
  drawExtras?: (lift: Lift) => void,
): void {
  drawStudy(frame);
  drawInsetBackdrop(frame, CLAY_COLORS.blue);
  for (const { lift, x } of LANES) {
    drawInset(frame, { ...inset, x }, () => {
      drawStudy(frame);
      drawLift(frame, lift);
      drawExtras?.(lift);
    });
  }
}
