import {
  blendGestures,
  drawArt,
  drawBlock,
  drawBlockTray,
  drawJjirit,
  drawLabel,
  drawOverlay,
  drawOwl,
  drawSparkles,
  ENERGY_NAMES,
  type EnergyKind,
  type Frame,
  getSlotPosition,
  type Point,
  type Visibility,
} from '../../../scripts/video';
import { drawUnlessStill } from '../shared/quizStill';

export const GROUND_Y = 596;
export const GAMES_ART = 'video/t5/games';
export const EXHIBITS_ART = 'video/t5/exhibits';
/** The kinds in the order in which the hunt finds them. */
export const HUNT_ORDER: readonly EnergyKind[] = [
  'kinetic',
  'sound',
  'light',
  'electrical',
  'thermal',
  'potential',
  'elastic',
  'chemical',
];

/** The backdrop is wider and taller than the frame. */
const BACKDROP = { top: -120, width: 1920 };
const BACKDROP_OFFSETS = { entrance: 0, middle: 330, exit: 640 };
const HUNT_CARD = { x: 990, y: 66, slotCount: HUNT_ORDER.length, size: 56 };
const FIND_BLOCK_SIZE = 84;
const FIND_LABEL_OFFSET = 92;

export function drawFair({ context }: Frame, area: keyof typeof BACKDROP_OFFSETS): void {
  const placement = { x: -BACKDROP_OFFSETS[area], y: BACKDROP.top, width: BACKDROP.width };
  drawArt(context, 'video/t5/fair', { ...placement, anchor: 'topLeft' });
}

/** Draws the card of kinds found. `findTimes` continue after the first `foundCount` kinds. */
export function drawHuntCard(
  frame: Frame,
  foundCount: number,
  findTimes: readonly number[],
  visibility: Visibility = {},
): void {
  const grid = { ...HUNT_CARD, x: 0, y: 0 };
  drawOverlay(frame, { ...HUNT_CARD, ...visibility }, () => {
    drawBlockTray(frame, grid);
    HUNT_ORDER.slice(0, foundCount + findTimes.length).forEach((kind, index) => {
      const fromSec = findTimes[index - foundCount];
      drawBlock(frame, { ...getSlotPosition(grid, index), kind, size: grid.size, fromSec });
    });
  });
}

export interface FindOptions extends Point {
  kind: EnergyKind;
  fromSec: number;
}

/** Draws a block at (`x`, `y`) with the name of its kind above it. */
export function drawFind(frame: Frame, options: FindOptions): void {
  const { kind, x, y, fromSec } = options;
  drawSparkles(frame, { x, y, atSec: fromSec });
  drawUnlessStill(frame, () => drawBlock(frame, { ...options, size: FIND_BLOCK_SIZE }));
  drawLabel(frame, { text: ENERGY_NAMES[kind], tone: kind, x, y: y - FIND_LABEL_OFFSET, fromSec });
}

/** Draws Jjirit pointing at `target` from `findSec`. */
export function drawPointingJjirit(frame: Frame, x: number, target: Point, findSec: number): void {
  drawJjirit(frame, {
    x,
    y: GROUND_Y,
    size: 210,
    facing: 0.5 * Math.sign(target.x - x),
    target,
    lookAt: target,
    gesture: blendGestures(frame.timeSec, [[findSec - 0.3, 'point']]),
  });
}

/** Draws the owl above the exhibits, which leave no room on the ground. */
export function drawHoveringOwl(frame: Frame): void {
  drawOwl(frame, {
    x: 1160,
    y: 300,
    size: 160,
    facing: -0.4,
    fly: 1,
    hasWand: false,
    hasShadow: false,
  });
}
