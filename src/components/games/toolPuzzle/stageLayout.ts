import { SIZES } from '../../../config/theme';
import { BOARD, SLOT_SIZE_M } from '../../../domain/toolPuzzle/dimensions';
import {
  TOOL_KINDS,
  type Point,
  type PuzzleConfig,
  type ToolKind,
} from '../../../domain/toolPuzzle/types';
import type { Size } from '../../../hooks/useMeasuredSize';

const COMPACT_METRICS = { gap: 5, frame: 5, speech: 44, tray: 62, buttons: 52, replay: 198 };
const REGULAR_METRICS = { gap: 10, frame: 9, speech: 72, tray: 104, buttons: 64, replay: 204 };
const MAX_CARD_WIDTH = 84;
const CARD_GAP = 5;
/** A card dropped this far from a slot's centre, in slot sizes, still lands in it. */
const DROP_RADIUS = 0.9;

/** In points, from the stage's upper left corner. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface StageLayout {
  pointsPerMetre: number;
  frameThickness: number;
  speech: Rectangle;
  /** Includes the frame. */
  board: Rectangle;
  tray: Rectangle;
  buttons: Rectangle;
  replay: Rectangle;
  slots: Rectangle[];
  cards: { tool: ToolKind; rectangle: Rectangle }[];
}

export function getRectangleCentre({ left, top, width, height }: Rectangle): Point {
  'worklet';
  return { x: left + width / 2, y: top + height / 2 };
}

/** Returns the index of the nearest slot that accepts a card dropped at `point`, or null. */
export function findDropSlotIndex(slots: readonly Rectangle[], point: Point): number | null {
  'worklet';
  const distances = slots.map(slot => {
    const centre = getRectangleCentre(slot);
    return Math.hypot(centre.x - point.x, centre.y - point.y) / slot.width;
  });
  const shortestDistance = Math.min(...distances);
  return shortestDistance <= DROP_RADIUS ? distances.indexOf(shortestDistance) : null;
}

function getCardLayouts({ cards }: PuzzleConfig, tray: Rectangle): StageLayout['cards'] {
  const tools = TOOL_KINDS.filter(tool => cards.includes(tool));
  const pitch = Math.min(MAX_CARD_WIDTH, Math.floor((tray.width - CARD_GAP) / tools.length));
  const firstLeft = tray.left + (tray.width - pitch * tools.length + CARD_GAP) / 2;
  const inset = Math.round(tray.height * 0.07);
  const size = { width: pitch - CARD_GAP, height: tray.height - 2 * inset - 2 };
  return tools.map((tool, index) => ({
    tool,
    rectangle: { left: firstLeft + index * pitch, top: tray.top + inset, ...size },
  }));
}

/**
 * Computes every position from the stage's size. Drops are hit-tested against these numbers, so no
 * measured drop target can go stale.
 */
export function getStageLayout(
  config: PuzzleConfig,
  stage: Size,
  { isCompact, isReplaying }: { isCompact: boolean; isReplaying: boolean },
): StageLayout {
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const { gap, frame } = metrics;
  const controlsHeight = isReplaying ? metrics.replay : metrics.tray + gap + metrics.buttons;
  const boardAreaHeight = stage.height - metrics.speech - controlsHeight - 2 * gap;
  const pointsPerMetre = Math.min(
    (stage.width - 2 * frame) / BOARD.width,
    (boardAreaHeight - 2 * frame) / BOARD.height,
  );
  const width = BOARD.width * pointsPerMetre + 2 * frame;
  const height = BOARD.height * pointsPerMetre + 2 * frame;
  const top = metrics.speech + gap + (boardAreaHeight - height) / 2;
  const board = { left: (stage.width - width) / 2, top, width, height };

  const createRow = (rowTop: number, rowHeight: number) => ({
    left: 0,
    top: rowTop,
    width: stage.width,
    height: rowHeight,
  });
  const tray = createRow(stage.height - controlsHeight, metrics.tray);
  const slotSize = Math.max(SIZES.touchTarget, SLOT_SIZE_M * pointsPerMetre);

  return {
    pointsPerMetre,
    frameThickness: frame,
    speech: createRow(0, metrics.speech),
    board,
    tray,
    buttons: createRow(stage.height - metrics.buttons, metrics.buttons),
    replay: createRow(stage.height - metrics.replay, metrics.replay),
    slots: config.slots.map(({ x, y }) => ({
      left: board.left + frame + x * pointsPerMetre - slotSize / 2,
      top: top + frame + (BOARD.height - y) * pointsPerMetre - slotSize / 2,
      width: slotSize,
      height: slotSize,
    })),
    cards: getCardLayouts(config, tray),
  };
}
