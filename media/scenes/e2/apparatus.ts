import {
  clampValue,
  type ClayPlacement,
  drawArtPart,
  drawBackground,
  drawBlock,
  drawGroundShadow,
  drawGroup,
  type Frame,
  type Point,
  type Transform,
} from '../../../scripts/video';

export const FLOOR_Y = 610;
export const HALF_METRE = 125;
export const HANDLE_HEIGHT = 188;
export const LEVEL_NAMES = ['50 cm', '1 m'];
export const BLOCK_SIZE = 118;
export const BLOCK_PITCH = 122;
const BOTTLE_PITCH = 58;
const BAG_WIDTH = 164;

/** One block of work is one bottle raised by one level of 50 cm. */
export interface Lift {
  bottleCount: number;
  levelCount: number;
}

export const UNIT: Lift = { bottleCount: 1, levelCount: 1 };
export const HEAVY: Lift = { bottleCount: 2, levelCount: 1 };
export const HIGH: Lift = { bottleCount: 1, levelCount: 2 };

export function drawPart(frame: Frame, groupId: string, placement: ClayPlacement = {}): void {
  drawArtPart(frame.context, 'video/e2/parts', groupId, placement);
}

export function drawStudy(frame: Frame): void {
  drawBackground(frame, 'video/e2/study');
}

export function getLevelY(level: number): number {
  return FLOOR_Y - level * HALF_METRE;
}

export function getHandle(x: number, level: number): Point {
  return { x, y: getLevelY(level) - HANDLE_HEIGHT };
}

/** (`x`, `y`) is the centre of the base. */
export function drawBag(frame: Frame, bottleCount: number, placement: Transform): void {
  drawGroup(frame, placement, () => {
    drawPart(frame, 'bag-back');
    for (let index = 0; index < bottleCount; index++) {
      drawPart(frame, 'bottle', {
        x: (index - (bottleCount - 1) / 2) * BOTTLE_PITCH,
        y: -4,
        scale: 0.92,
      });
    }
    drawPart(frame, 'bag-front');
  });
}

export function drawRaisedBag(frame: Frame, bottleCount: number, x: number, level: number): void {
  drawGroundShadow(frame, { x, y: FLOOR_Y, width: BAG_WIDTH, elevation: level * HALF_METRE });
  drawBag(frame, bottleCount, { x, y: getLevelY(level) });
}

/** Draws a column of blocks per bottle, starting at `x`. A row grows as the bag rises through it. */
export function drawWorkBlocks(frame: Frame, bottleCount: number, x: number, level: number): void {
  for (let row = 0; row < level; row++) {
    const size = BLOCK_SIZE * clampValue(level - row);
    const y = getLevelY(row) - (HALF_METRE * clampValue(level - row)) / 2;
    for (let column = 0; column < bottleCount; column++) {
      drawBlock(frame, { kind: 'work', x: x + column * BLOCK_PITCH, y, size });
    }
  }
}
