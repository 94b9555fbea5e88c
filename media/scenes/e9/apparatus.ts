import {
  drawArtPart,
  drawBackground,
  drawDistanceLine,
  drawGroundShadow,
  drawGuideLine,
  drawHand,
  drawRuler,
  type Frame,
  getProgress,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import {
  BOOKS,
  CUP,
  FLOOR_Y,
  FOOT,
  getMarbleState,
  getReleaseDistance,
  getTrackPoint,
  MARBLE_RADIUS,
  type MarbleRun,
  PIXELS_PER_CM,
  SLOPE_ANGLE,
} from './marbleRun';

export const PROPS_ART = 'video/e9/props';
export const BOOK_COUNT = 4;
export const HAND_SIZE = 110;
/** A nearly vertical forearm leaves the frame by the shortest path. */
const PINCH_ARM_ANGLE = -1.25;
const WITHDRAWAL_DISTANCE = 640;
export const HEIGHT_RULER_X = 126;

const HIDDEN_MARBLE_OPACITY = 0.6;

export function drawRoom(frame: Frame): void {
  drawBackground(frame, 'video/e9/room');
}

export function drawBooks(frame: Frame): void {
  drawGroundShadow(frame, { x: BOOKS.rightX - 70, y: FLOOR_Y, width: 190 });
  for (let index = 0; index < BOOK_COUNT; index++) {
    drawArtPart(frame.context, PROPS_ART, `book-${index}`, { x: BOOKS.rightX, y: FLOOR_Y });
  }
}

/** Draws the folded cardboard with its lower end at `foot`. `drawInside` goes between its walls. */
export function drawGutter(
  { context }: Frame,
  foot: Point,
  rotation: number,
  drawInside?: () => void,
): void {
  drawArtPart(context, PROPS_ART, 'gutter-back', { ...foot, rotation });
  drawInside?.();
  drawArtPart(context, PROPS_ART, 'gutter-front', { ...foot, rotation });
}

export function drawMarble({ context }: Frame, distance: number, opacity = 1): void {
  drawArtPart(context, PROPS_ART, 'marble', {
    ...getTrackPoint(distance),
    rotation: distance / MARBLE_RADIUS,
    opacity,
  });
}

/** Draws the upturned cup with the centre of its rim at (`x`, `y`). */
export function drawCup(
  frame: Frame,
  placement: Point & { scale?: number },
  hasDoorway = true,
): void {
  drawArtPart(frame.context, PROPS_ART, 'cup', placement);
  if (hasDoorway) {
    drawArtPart(frame.context, PROPS_ART, 'doorway', placement);
  }
}

export function drawSlide(frame: Frame, drawInside?: () => void): void {
  drawGroundShadow(frame, {
    x: (BOOKS.rightX + FOOT.x) / 2,
    y: FLOOR_Y,
    width: 460,
    elevation: 120,
  });
  drawBooks(frame);
  drawGutter(frame, FOOT, SLOPE_ANGLE, drawInside);
}

export function drawStandingCup(frame: Frame, slide: number): void {
  drawGroundShadow(frame, { x: CUP.startX + slide, y: FLOOR_Y, width: 170 });
  drawCup(frame, { x: CUP.startX + slide, y: FLOOR_Y });
}

/** Draws the slide, the marble and the cup. The marble shows faintly through the cup. */
export function drawMarbleRun(frame: Frame, run: MarbleRun): void {
  const { distance, slide } = getMarbleState(frame.timeSec, run);
  const cupLeftX = CUP.startX - CUP.halfWidth;
  drawSlide(frame, () => drawMarble(frame, distance));
  drawStandingCup(frame, slide);
  if (distance > -MARBLE_RADIUS) {
    drawMarble(frame, distance, HIDDEN_MARBLE_OPACITY);
  }
  drawDistanceLine(frame, {
    from: { x: cupLeftX, y: FLOOR_Y - 30 },
    to: { x: cupLeftX + slide, y: FLOOR_Y - 30 },
  });
}

export function drawHeightRuler(frame: Frame): void {
  drawRuler(frame, {
    x: HEIGHT_RULER_X,
    y: FLOOR_Y,
    length: 9 * PIXELS_PER_CM,
    marks: ['0', '3', '6', '9'],
    isVertical: true,
    subdivisionCount: 3,
  });
}

/** Draws the level of `heightCm` from the ruler to the slope. */
export function drawHeightGuide(frame: Frame, heightCm: number): void {
  const y = FLOOR_Y - heightCm * PIXELS_PER_CM;
  const slopeX = FOOT.x - (FLOOR_Y - y) / Math.tan(SLOPE_ANGLE);
  drawGuideLine(frame, { from: { x: HEIGHT_RULER_X, y }, to: { x: slopeX, y } });
}

/** Draws a hand that pinches `contact`. At a `withdrawal` of 1 it has left the frame. */
export function drawPinchingHand({ context }: Frame, contact: Point, withdrawal = 0): void {
  drawHand(context, {
    ...offsetPoint(contact, { x: WITHDRAWAL_DISTANCE * withdrawal, y: 0 }, PINCH_ARM_ANGLE),
    shape: 'pinch',
    size: HAND_SIZE,
    armAngle: PINCH_ARM_ANGLE,
  });
}

/** Returns the point at which a hand holds the marble at `heightCm`. */
export function getMarbleGrip(heightCm: number): Point {
  return offsetPoint(getTrackPoint(getReleaseDistance(heightCm)), { x: 16, y: -22 }, 0);
}

/** Draws the hand that holds the marble at its release point, and lets go without a push. */
export function drawReleasingHand(frame: Frame, run: MarbleRun): void {
  const withdrawal = getProgress(frame.timeSec, run.releaseSec - 0.15, 0.9);
  drawPinchingHand(frame, getMarbleGrip(run.heightCm), withdrawal);
}
