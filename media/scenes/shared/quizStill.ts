import { type Frame } from '../../../scripts/video';

/** Calls `draw` except in a lesson's still, where its content would reveal a quiz answer. */
export function drawUnlessStill(frame: Frame, draw: () => void): void {
  if (!frame.isStill) {
    draw();
  }
}
