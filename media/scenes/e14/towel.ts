import {
  animateFields,
  drawGroup,
  drawHand,
  type Frame,
  getProgress,
  type Keyframe,
  mixValues,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { drawBaggedIce, drawIce, drawPart } from './apparatus';

const FOLD_SEC = 0.55;
const FOLD_INTERVAL_SEC = 0.9;
const HAND_ENTRY_SEC = 0.5;
const HAND_AWAY = { x: 760, y: 200 };

const SIDE_FLAP = { centerX: 88, widthScale: 0.6 };

/** `tip` is the free edge of the closed flap, relative to its hinge. */
const END_FLAPS = [
  { hinge: { x: 0, y: 158 }, tip: { x: 0, y: -100 }, rotation: Math.PI },
  { hinge: { x: 0, y: -158 }, tip: { x: 0, y: 100 }, rotation: 0 },
];
const SIDE_FLAPS = [
  { hinge: { x: -148, y: 0 }, tip: { x: 170, y: 0 }, rotation: 0 },
  { hinge: { x: 148, y: 0 }, tip: { x: -170, y: 0 }, rotation: Math.PI },
];

const FLAPS = [...END_FLAPS, ...SIDE_FLAPS];

function getFoldStart(index: number): number {
  return HAND_ENTRY_SEC + index * FOLD_INTERVAL_SEC;
}

export const FOLD_START_SECS = FLAPS.map((_, index) => getFoldStart(index));
export const WRAP_DURATION_SEC = getFoldStart(FLAPS.length - 1) + FOLD_SEC + HAND_ENTRY_SEC;

const HAND_PATH: Keyframe<Point>[] = [
  [0, HAND_AWAY],
  ...FLAPS.flatMap(({ hinge, tip }, index): Keyframe<Point>[] => [
    [getFoldStart(index), offsetPoint(hinge, tip, Math.PI)],
    [getFoldStart(index) + FOLD_SEC, offsetPoint(hinge, tip)],
  ]),
  [WRAP_DURATION_SEC, HAND_AWAY],
];

/** Returns -1 for an open flap, 1 for a closed one, and never a degenerate scale of 0. */
function getFold(wrapSec: number, index: number): number {
  return mixValues(-1, 1, getProgress(wrapSec, getFoldStart(index), FOLD_SEC)) || 0.01;
}

/** Draws the top and bottom flaps across one column of the towel. */
function drawEndFlaps(frame: Frame, wrapSec: number, x: number, widthScale: number): void {
  END_FLAPS.forEach(({ hinge, rotation }, index) =>
    drawGroup(frame, { x, y: hinge.y, rotation }, () => {
      frame.context.scale(widthScale, getFold(wrapSec, index));
      drawPart(frame, 'end-flap');
    }),
  );
}

/** Draws the towel and the folding hand `wrapSec` into the wrapping. Run it backwards to unwrap. */
export function drawTowel(frame: Frame, position: Point, wrapSec: number, melted = 0): void {
  drawPart(frame, 'towel', position);
  drawBaggedIce(frame, position, melted);
  drawGroup(frame, position, () => {
    drawEndFlaps(frame, wrapSec, 0, 1);
    SIDE_FLAPS.forEach(({ hinge, rotation }, index) => {
      const fold = getFold(wrapSec, END_FLAPS.length + index);
      drawGroup(frame, hinge, () => {
        frame.context.scale(fold, 1);
        drawPart(frame, 'side-flap', { rotation });
        if (fold < 0) {
          drawEndFlaps(
            frame,
            wrapSec,
            SIDE_FLAP.centerX * Math.cos(rotation),
            SIDE_FLAP.widthScale,
          );
        }
      });
    });
    if (wrapSec > 0 && wrapSec < WRAP_DURATION_SEC) {
      drawHand(frame.context, {
        ...animateFields(wrapSec, HAND_PATH),
        shape: 'pinch',
        size: 130,
        armAngle: 0.45,
      });
    }
  });
}

/** Draws the closed towel. `cutaway` is the opacity of the view of the ice inside it. */
export function drawBundle(frame: Frame, position: Point, cutaway = 0, melted = 0): void {
  drawTowel(frame, position, WRAP_DURATION_SEC);
  drawGroup(frame, { opacity: cutaway }, () => {
    drawPart(frame, 'cutaway', position);
    drawIce(frame, position, melted);
    drawPart(frame, 'cutaway-cloth', position);
  });
}
