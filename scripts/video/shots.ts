import { getProgress } from './animation';
import { drawGroup } from './camera';
import type { Frame } from './scene';

export const CROSSFADE_SEC = 0.35;

export type Shot = readonly [startSec: number, draw: (frame: Frame) => void];

/** Crossfades between shots of one chapter. Each draws its own background, in chapter time. */
export function drawShots(frame: Frame, shots: readonly Shot[]): void {
  const index = Math.max(
    0,
    shots.findLastIndex(([startSec]) => startSec <= frame.timeSec),
  );
  const [startSec, drawCurrent] = shots[index]!;
  const drawPrevious = shots[index - 1]?.[1];
  const opacity = drawPrevious ? getProgress(frame.timeSec, startSec, CROSSFADE_SEC) : 1;
  if (drawPrevious && opacity < 1) {
    drawGroup(frame, {}, () => drawPrevious({ ...frame, addOverlay: () => {} }));
  }
  drawGroup(frame, { opacity }, () => drawCurrent(frame));
}
