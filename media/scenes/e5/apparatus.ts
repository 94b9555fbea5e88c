import {
  type ClayPlacement,
  drawArt,
  drawArtPart,
  drawClay,
  drawDisc,
  drawDistanceLine,
  drawGroundShadow,
  drawGroup,
  drawHand,
  type Frame,
  getProgress,
  mixValues,
  offsetPoint,
  type Point,
} from '../../../scripts/video';

export const CENTIMETRE = 13;
export const FLOOR_Y = 612;
export const BOOK = { count: 5, width: 260, thickness: 3 * CENTIMETRE };
export const STACK_HEIGHT = BOOK.count * BOOK.thickness;
/** The top left corner of the books, on which a ramp rests. */
export const STACK_TOP = { x: 880, y: FLOOR_Y - STACK_HEIGHT };
export const TRUCK = { halfLength: 85, hitchHeight: 40, wheelOffset: 48, wheelRadius: 22 };
export const RELAXED_BAND_LENGTH = 88;
const BAND_COLOR = '#E8467C';
const BOARD_THICKNESS = 15;
/** The visible depth of a board's top face, along whose near edge the truck rolls. */
const BOARD_DEPTH = 20;

export interface Route {
  name: string;
  lengthCm: number;
  /** The stretched length. It only ranks the forces, because a band is not a linear spring. */
  bandLength: number;
}

export const STRAIGHT: Route = { name: '곧장 위로', lengthCm: 15, bandLength: 214 };
export const STEEP: Route = { name: '짧고 가파른 길', lengthCm: 30, bandLength: 160 };
export const GENTLE: Route = { name: '길고 완만한 길', lengthCm: 60, bandLength: 116 };
export const ROUTES = [STRAIGHT, STEEP, GENTLE];

/** Returns the foot of a route, its length and its clockwise rotation. */
export function getSlope({ lengthCm }: Route) {
  const length = lengthCm * CENTIMETRE;
  const rotation = -Math.asin(STACK_HEIGHT / length);
  return { x: STACK_TOP.x - length * Math.cos(rotation), y: FLOOR_Y, length, rotation };
}

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement = {}): void {
  drawArtPart(frame.context, 'video/e5/parts', groupId, placement);
}

export function getBookPosition(index: number): Point {
  return { x: STACK_TOP.x, y: FLOOR_Y - index * BOOK.thickness };
}

export function drawBooks(frame: Frame, count = BOOK.count): void {
  drawGroundShadow(frame, { x: STACK_TOP.x + BOOK.width / 2, y: FLOOR_Y, width: BOOK.width + 30 });
  for (let index = 0; index < count; index++) {
    drawPart(frame, `book-${index + 1}`, getBookPosition(index));
  }
}

/** Draws corrugated cardboard from the side, with the start of its top face at (`x`, `y`). */
export function drawBoard(
  frame: Frame,
  length: number,
  placement: ClayPlacement,
  depth = BOARD_DEPTH,
): void {
  const flutes = 'l7 7l7 -7'.repeat(Math.floor(length / 14));
  const markup = `<g data-clay="matte 4"><rect y="${-depth}" width="${length}" height="${depth + 4}" rx="4" fill="#F2CB92"/></g>
    <g data-clay="matte 4"><rect width="${length}" height="${BOARD_THICKNESS}" rx="3" fill="#96592A"/></g>
    <path d="M2 4${flutes}" fill="none" stroke="#F4D3A0" stroke-width="2.5" stroke-linejoin="round"/>`;
  drawClay(frame.context, markup, placement);
}

export function drawRamp(frame: Frame, route: Route, isTaped = true): void {
  const slope = getSlope(route);
  const run = STACK_TOP.x - slope.x;
  drawGroundShadow(frame, { x: slope.x + run * 0.55, y: FLOOR_Y + 6, width: run, elevation: 110 });
  drawBoard(frame, slope.length, slope);
  if (isTaped) {
    drawPart(frame, 'tape', { x: STACK_TOP.x, y: STACK_TOP.y + 8, rotation: slope.rotation / 2 });
  }
}

/** Draws the truck on the x axis, with its centre at `x`. */
export function drawTruck(frame: Frame, x: number, rolledDistance = x): void {
  drawPart(frame, 'truck', { x });
  for (const side of [-1, 1]) {
    drawArt(frame.context, 'video/props/wheel', {
      x: x + side * TRUCK.wheelOffset,
      y: -TRUCK.wheelRadius,
      width: 2 * TRUCK.wheelRadius + 4,
      rotation: rolledDistance / TRUCK.wheelRadius,
    });
  }
}

/** Draws one band as a loop along the x axis. It narrows and thins as it stretches. */
export function drawLoop({ context }: Frame, center: Point, length: number): void {
  const slackness = Math.min(1, RELAXED_BAND_LENGTH / 2 / length);
  context.strokeStyle = BAND_COLOR;
  context.lineWidth = 3.5 + 2.5 * slackness;
  context.beginPath();
  context.ellipse(center.x, center.y, length / 2, 3 + 11 * slackness ** 2, 0, 0, 2 * Math.PI);
  context.stroke();
}

/** Draws two linked bands that run `length` to the right of `start`. */
export function drawBands(frame: Frame, start: Point, length: number): void {
  for (const fraction of [0.25, 0.75]) {
    drawLoop(frame, { x: start.x + length * fraction, y: start.y }, length / 2);
  }
  drawDisc(frame, { x: start.x + length / 2, y: start.y, radius: 6.5, color: BAND_COLOR });
}

/** Draws the truck with its bands taped on. Returns the hitch, in the same coordinates. */
export function drawHitchedTruck(frame: Frame, x: number, bandLength: number, rolledDistance = x) {
  const hitch = { x: x + TRUCK.halfLength, y: -TRUCK.hitchHeight };
  drawTruck(frame, x, rolledDistance);
  drawBands(frame, hitch, bandLength);
  drawPart(frame, 'tape', { x: hitch.x - 6, y: hitch.y, scale: 0.6 });
  return hitch;
}

export interface Pull {
  route: Route;
  startSec: number;
  durationSec: number;
  hasRuler?: boolean;
}

/** Draws a slow pull with the bands parallel to the route. Returns the truck's stage position. */
export function drawPull(frame: Frame, { route, startSec, durationSec, hasRuler = true }: Pull) {
  const { context, timeSec } = frame;
  const slope = getSlope(route);
  const isVertical = route === STRAIGHT;
  const origin = { x: slope.x - (isVertical ? 50 : 0), y: slope.y };
  const toStage = (point: Point) => offsetPoint(origin, point, slope.rotation);
  const travel = isVertical ? slope.length : slope.length - 2 * TRUCK.halfLength;
  const progress = getProgress(timeSec, startSec, durationSec);
  const x = TRUCK.halfLength + travel * progress;
  // Hanging from the bands, the truck leaves the floor only when they carry its whole weight.
  const tension = isVertical ? getProgress(timeSec, startSec - 1, 1) : 1;
  const bandLength = mixValues(RELAXED_BAND_LENGTH + 20, route.bandLength, tension);
  const hitch = { x: x + TRUCK.halfLength, y: -TRUCK.hitchHeight };
  const rulerStart = { x: hitch.x, y: hitch.y - 22 };
  if (isVertical) {
    drawGroundShadow(frame, {
      x: origin.x - 46,
      y: FLOOR_Y,
      width: 110,
      elevation: travel * progress,
    });
  }
  drawGroup(frame, { ...origin, rotation: slope.rotation }, () => {
    drawHitchedTruck(frame, x, bandLength, isVertical ? 0 : x);
    if (hasRuler) {
      drawPart(frame, 'ruler', rulerStart);
    }
  });
  const fingers = toStage({ x: hitch.x + bandLength, y: hitch.y });
  drawHand(context, { ...fingers, shape: 'pinch', size: 92, armAngle: isVertical ? -0.3 : -1.05 });
  if (hasRuler) {
    const grip = toStage({ x: rulerStart.x + 26, y: rulerStart.y - 24 });
    drawHand(context, {
      ...grip,
      shape: 'pinch',
      size: 92,
      armAngle: Math.PI + (isVertical ? 0.7 : 1),
    });
  }
  return {
    truck: toStage({ x, y: -50 }),
    band: toStage({ x: hitch.x + bandLength * 0.6, y: hitch.y }),
    progress,
  };
}

/** Draws the length of a route, or the first `fraction` of it, beside the route. */
export function drawRouteLine(frame: Frame, route: Route, fraction: number, gap: number): void {
  const { length, rotation, ...foot } = getSlope(route);
  const from = offsetPoint(foot, { x: 0, y: gap }, rotation);
  drawDistanceLine(frame, {
    from,
    to: offsetPoint(from, { x: length * fraction, y: 0 }, rotation),
  });
}
