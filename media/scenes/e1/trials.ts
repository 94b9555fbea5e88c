import { CLAY_COLORS, drawLabel, type Frame } from '../../../scripts/video';
import { drawInset, drawInsetBackdrop } from '../shared/inset';
import { drawBoxHold, drawBoxPush, drawHallway, drawWallPush } from './apparatus';

export const INSET = { y: 400, height: 330 };
export const TRIALS = [
  {
    name: '벽을 밀 때',
    x: 192,
    width: 310,
    camera: { x: 890, y: 400, zoom: 0.54 },
    draw: drawWallPush,
  },
  {
    name: '상자를 밀 때',
    x: 640,
    width: 516,
    camera: { x: 482, y: 400, zoom: 0.54 },
    draw: drawBoxPush,
  },
  {
    name: '들고 있을 때',
    x: 1088,
    width: 310,
    camera: { x: 590, y: 400, zoom: 0.52 },
    draw: drawBoxHold,
  },
];

/** Plays the three trials side by side. `startSec` is when the forces begin. */
export function drawTrials(frame: Frame, startSec: number, staggerSec = 0): void {
  drawHallway(frame);
  drawInsetBackdrop(frame, CLAY_COLORS.violet);
  TRIALS.forEach(({ name, x, width, camera, draw }, index) => {
    const fromSec = index * staggerSec;
    drawInset(frame, { ...INSET, x, width, camera, fromSec }, () => {
      drawHallway(frame);
      draw(frame, startSec);
    });
    drawLabel(frame, {
      text: name,
      x,
      y: INSET.y - INSET.height / 2 - 10,
      tone: 'highlight',
      fromSec,
    });
  });
}
