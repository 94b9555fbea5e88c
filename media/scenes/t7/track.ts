import minBy from 'lodash-es/minBy';
import range from 'lodash-es/range';
import {
  type BlockRowOptions,
  clampValue,
  CLAY_COLORS,
  drawClay,
  drawGroundShadow,
  type Frame,
  getDegulRadius,
  getProgress,
  offsetPoint,
  type Point,
} from '../../../scripts/video';
import { GROUND_Y } from './valley';

export const DEGUL_SIZE = 180;
export const BLOCK_COUNT = 10;
const BALL_RADIUS = getDegulRadius(DEGUL_SIZE);
const RAIL_WIDTH = 26;
/** The path of the ball's centre is half a cosine wave on each side of `BOTTOM`. */
export const BOTTOM = { x: 590, y: 520 };
export const START_HILL = { x: 190, height: 250 };
export const HIGH_HILL = { x: 1090, height: 345 };
export const RELEASE_X = 222;
/** The height of the first climb as a fraction of the start; it determines the friction. */
const CLIMB_FRACTION = 0.9;
/** Gravity in px/s², times the 5/7 of a rolling solid ball. */
const ROLLING_GRAVITY = 1100;
const STEP_SEC = 0.001;
const SIMULATED_SEC = 12;

function getHeight(x: number): number {
  const hill = x < BOTTOM.x ? START_HILL : HIGH_HILL;
  return (
    (hill.height * (1 - Math.cos(Math.PI * clampValue((x - BOTTOM.x) / (hill.x - BOTTOM.x))))) / 2
  );
}

export function getBallCenter(x: number): Point {
  return { x, y: BOTTOM.y - getHeight(x) };
}

export function getSlope(x: number): number {
  return Math.atan(getHeight(x - 0.5) - getHeight(x + 0.5));
}

/** Returns the point `depth` below the running surface, where the ball at `x` touches it. */
export function getSurfacePoint(x: number, depth = 0): Point {
  return offsetPoint(getBallCenter(x), { x: 0, y: BALL_RADIUS + depth }, getSlope(x));
}

/** Returns the rolling resistance, as a fraction of weight, that ends the climb at `CLIMB_FRACTION`. */
function solveFriction(): number {
  const startHeight = getHeight(RELEASE_X);
  let pathLength = 0;
  for (let x = RELEASE_X; x < BOTTOM.x || getHeight(x) < CLIMB_FRACTION * startHeight; x++) {
    pathLength += 1 / Math.cos(getSlope(x));
  }
  return ((1 - CLIMB_FRACTION) * startHeight) / pathLength;
}

export interface RollState {
  x: number;
  speed: number;
  rollDistance: number;
}

function simulateRoll(): RollState[] {
  const friction = solveFriction();
  let state = { x: RELEASE_X, speed: 0, rollDistance: 0 };
  return Array.from({ length: SIMULATED_SEC / STEP_SEC }, () => {
    const slope = getSlope(state.x);
    const acceleration = ROLLING_GRAVITY * (Math.sin(slope) - friction * Math.sign(state.speed));
    const speed = state.speed + acceleration * STEP_SEC;
    const distance = speed * STEP_SEC;
    state = {
      x: state.x + distance * Math.cos(slope),
      speed,
      rollDistance: state.rollDistance + distance,
    };
    return state;
  });
}

const ROLL = simulateRoll();
export const BOTTOM_ROLL_SEC = ROLL.findIndex(({ x }) => x >= BOTTOM.x) * STEP_SEC;
export const TURN_ROLL_SEC = ROLL.findIndex(({ speed }) => speed < 0) * STEP_SEC;

export function getRollState(rollSec: number): RollState {
  return ROLL[clampValue(Math.round(rollSec / STEP_SEC), 0, ROLL.length - 1)]!;
}

/** Converts energy, as a height, to blocks. A block flips quickly, so held frames show it whole. */
function countBlocks(height: number): number {
  const count = Math.min(BLOCK_COUNT, (BLOCK_COUNT * height) / getHeight(RELEASE_X));
  return Math.floor(count) + getProgress(count % 1, 0.08, 0.3, 'linear');
}

export function getEnergyAmounts({ x, speed }: RollState): BlockRowOptions['amounts'] {
  const potential = countBlocks(getHeight(x));
  const mechanical = countBlocks(getHeight(x) + speed ** 2 / (2 * ROLLING_GRAVITY));
  return [
    ['potential', potential],
    ['kinetic', mechanical - potential],
    ['thermal', BLOCK_COUNT - mechanical],
  ];
}

function createTrackMarkup(): string {
  const rail = range(0, 1281, 5).map(x => getSurfacePoint(x, RAIL_WIDTH / 2));
  const tops = range(30, 1280, 102).map(x => minBy(rail, point => Math.abs(point.x - x))!);
  const formatPoint = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const posts = tops.map(top => `M${formatPoint(top)}V${GROUND_Y}`);
  const braces = tops.slice(1).flatMap((right, index) => {
    const left = tops[index]!;
    const levels = range(GROUND_Y - 20, Math.max(left.y, right.y) + 80, -90);
    return levels.map(
      y => `M${left.x} ${y}L${right.x} ${y - 80}M${left.x} ${y - 80}L${right.x} ${y}`,
    );
  });
  const createLump = (finish: string, path: string, color: string, width: number) =>
    `<g data-clay="${finish}"><path d="${path}" fill="none" stroke="${color}"
      stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/></g>`;
  return [
    createLump('matte 5', braces.join(''), CLAY_COLORS.cream, 9),
    createLump('matte 9', posts.join(''), CLAY_COLORS.wood, 20),
    createLump('gloss 13', `M${rail.map(formatPoint).join('L')}`, CLAY_COLORS.coral, RAIL_WIDTH),
  ].join('');
}

const TRACK_MARKUP = createTrackMarkup();

export function drawTrack(frame: Frame): void {
  drawGroundShadow(frame, { x: 640, y: GROUND_Y + 8, width: 1500 });
  drawClay(frame.context, TRACK_MARKUP);
}
