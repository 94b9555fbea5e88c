import { CLAY_COLORS, type Frame } from '../../../scripts/video';
import { drawInset, drawInsetBackdrop } from '../shared/inset';
import { drawStudy, drawWorkBlocks, HEAVY, HIGH } from './apparatus';
import { BLOCK_X, drawLift, getLevel } from './lifting';

export const LANES = [
  { lift: HEAVY, name: '두 병을 50 cm', x: 326 },
  { lift: HIGH, name: '한 병을 1 m', x: 954 },
];
export const INSET = { y: 372, width: 592, height: 420 };
const LIFT_CAMERA = { x: 470, y: 410, zoom: 0.76 };
const BLOCKS_CAMERA = { x: 596, y: 372, zoom: 0.62 };

/** Plays both lifts side by side, with their blocks of work if `hasBlocks` is set. */
export function drawComparison(frame: Frame, hasBlocks: boolean): void {
  drawStudy(frame);
  drawInsetBackdrop(frame, CLAY_COLORS.blue);
  for (const { lift, x } of LANES) {
    drawInset(frame, { ...INSET, x, camera: hasBlocks ? BLOCKS_CAMERA : LIFT_CAMERA }, () => {
      drawStudy(frame);
      drawLift(frame, lift);
      drawWorkBlocks(
        frame,
        lift.bottleCount,
        BLOCK_X,
        hasBlocks ? getLevel(frame.timeSec, lift) : 0,
      );
    });
  }
}
