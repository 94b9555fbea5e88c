import { COLORS, type EnergyKind } from '../../../src/config/theme';
import { getArcPoint, getProgress, getPulse } from '../animation';
import { drawGroup } from '../camera';
import type { Frame, Point } from '../scene';
import { drawArt, drawClay } from '../sprites';
import { drawPanel, drawText, TONE_COLORS } from './surfaces';
import { getPopScale, type Visibility } from './visibility';

const BLOCK_SIZE = 72;
const BLOCK_PITCH = 1.1;
const TRAY_PADDING = 14;
const FLIGHT_ARC_HEIGHT = 90;

export type BlockKind = EnergyKind | 'work';

export const ENERGY_NAMES: Record<EnergyKind, string> = {
  kinetic: '운동 에너지',
  potential: '위치 에너지',
  elastic: '탄성 에너지',
  thermal: '열에너지',
  light: '빛에너지',
  sound: '소리 에너지',
  electrical: '전기 에너지',
  chemical: '화학 에너지',
};

export interface BlockOptions extends Point, Visibility {
  kind: BlockKind;
  size?: number;
  /** The block flips over into `nextKind` as `changeProgress` runs from 0 to 1. */
  nextKind?: BlockKind;
  changeProgress?: number;
}

export function drawBlock(frame: Frame, options: BlockOptions): void {
  const { x, y, size = BLOCK_SIZE, nextKind = options.kind, changeProgress = 0 } = options;
  const kind = changeProgress < 0.5 ? options.kind : nextKind;
  const flip = nextKind === options.kind ? 1 : Math.abs(Math.cos(Math.PI * changeProgress));
  drawGroup(frame, { x, y, scale: (getPopScale(frame, options) * size) / BLOCK_SIZE }, () => {
    frame.context.scale(Math.max(0.08, flip), 1);
    const body = `<rect x="-36" y="-36" width="72" height="72" rx="17" fill="${TONE_COLORS[kind]}"/>`;
    drawClay(frame.context, `<g data-clay="gloss 9">${body}</g>`);
    if (kind === 'work') {
      drawText(frame, { text: '일', color: COLORS.textInverse });
    } else {
      drawArt(frame.context, `icons/energy-${kind}`, { x: 0, y: 0, width: 52 });
    }
  });
}

/** (`x`, `y`) is the centre of the grid. */
export interface BlockGrid extends Point {
  slotCount: number;
  /** The default is one row. */
  columnCount?: number;
  size?: number;
}

/** Returns the centre of a slot. Slots fill left to right, from the bottom row upwards. */
export function getSlotPosition(grid: BlockGrid, index: number): Point {
  const { x, y, slotCount, columnCount = slotCount, size = BLOCK_SIZE } = grid;
  const rowCount = Math.ceil(slotCount / columnCount);
  return {
    x: x + ((index % columnCount) - (columnCount - 1) / 2) * size * BLOCK_PITCH,
    y: y - (Math.floor(index / columnCount) - (rowCount - 1) / 2) * size * BLOCK_PITCH,
  };
}

/** Draws a white tray with an empty socket for each slot. */
export function drawBlockTray(frame: Frame, grid: BlockGrid & Visibility): void {
  const { x, y, slotCount, columnCount = slotCount, size = BLOCK_SIZE } = grid;
  const { context } = frame;
  drawGroup(frame, { x, y, scale: getPopScale(frame, grid) }, () => {
    const width = columnCount * size * BLOCK_PITCH + 2 * TRAY_PADDING;
    const height = Math.ceil(slotCount / columnCount) * size * BLOCK_PITCH + 2 * TRAY_PADDING;
    drawPanel(frame, { width, height, radius: 28 });
    context.fillStyle = COLORS.track;
    context.beginPath();
    for (let index = 0; index < slotCount; index++) {
      const slot = getSlotPosition({ ...grid, x: 0, y: 0 }, index);
      context.roundRect(slot.x - size / 2, slot.y - size / 2, size, size, size / 4);
    }
    context.fill();
  });
}

export interface BlockRowOptions extends BlockGrid, Visibility {
  /** Amounts in slot order. A fractional boundary shows a block flipping between two kinds. */
  amounts: readonly (readonly [kind: BlockKind, amount: number])[];
}

/** Draws a tray filled with blocks. Keep the sum of `amounts` constant to show conservation. */
export function drawBlocks(frame: Frame, options: BlockRowOptions): void {
  const { x, y, size = BLOCK_SIZE, slotCount, amounts } = options;
  let total = 0;
  const segments = amounts.map(([kind, amount]) => ({ kind, end: (total += amount) }));
  const tolerance = 1e-6;
  drawBlockTray(frame, options);
  drawGroup(frame, { x, y, scale: getPopScale(frame, options) }, () => {
    for (let index = 0; index < slotCount; index++) {
      const first = segments.find(({ end }) => end > index + tolerance);
      if (!first) {
        return;
      }
      const last = segments.find(({ end }) => end >= index + 1 - tolerance) ?? first;
      drawBlock(frame, {
        ...getSlotPosition({ ...options, x: 0, y: 0 }, index),
        size: size * Math.min(1, total - index),
        kind: first.kind,
        nextKind: last.kind,
        changeProgress: Math.max(0, index + 1 - first.end),
      });
    }
  });
}

export interface FlyingBlockOptions extends Visibility {
  kind: BlockKind;
  /** The kind on arrival. */
  nextKind?: BlockKind;
  from: Point;
  to: Point;
  departSec: number;
  flightSec?: number;
  size?: number;
}

/** Draws a block that waits at `from`, flies along an arc and stays at `to`. */
export function drawFlyingBlock(frame: Frame, options: FlyingBlockOptions): void {
  const { from, to, departSec, flightSec = 0.7, size = BLOCK_SIZE } = options;
  const progress = getProgress(frame.timeSec, departSec, flightSec);
  drawBlock(frame, {
    ...options,
    ...getArcPoint(from, to, progress, FLIGHT_ARC_HEIGHT),
    size: size * (1 + 0.14 * getPulse(frame.timeSec, departSec + flightSec, 0.2)),
    changeProgress: progress,
  });
}
