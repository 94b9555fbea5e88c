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
/** In landscape the speech and the controls form a column beside the board. */
const SIDE_COLUMN = { width: 400, gap: 28, minStageWidth: 800 };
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

type Metrics = typeof REGULAR_METRICS;

/** The free area for the board, and the column whose top and bottom hold the speech and the controls. */
interface StageAreas {
  boardArea: Rectangle;
  column: Rectangle;
}

function getStackedAreas(
  stage: Size,
  { gap, speech }: Metrics,
  controlsHeight: number,
): StageAreas {
  const width = Math.min(stage.width, SIZES.contentMaxWidth);
  const column = { left: (stage.width - width) / 2, top: 0, width, height: stage.height };
  const height = stage.height - speech - controlsHeight - 2 * gap;
  return { boardArea: { ...column, top: speech + gap, height }, column };
}

function getSideBySideAreas(
  stage: Size,
  { gap, speech }: Metrics,
  controlsHeight: number,
): StageAreas {
  const boardWidth = Math.min(
    (stage.height * BOARD.width) / BOARD.height,
    stage.width - SIDE_COLUMN.width - SIDE_COLUMN.gap,
  );
  const left = (stage.width - boardWidth - SIDE_COLUMN.gap - SIDE_COLUMN.width) / 2;
  const columnHeight = speech + gap + controlsHeight;
  return {
    boardArea: { left, top: gap, width: boardWidth, height: stage.height - gap },
    column: {
      left: left + boardWidth + SIDE_COLUMN.gap,
      top: (stage.height - columnHeight) / 2,
      width: SIDE_COLUMN.width,
      height: columnHeight,
    },
  };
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
  const getAreas =
    stage.width >= SIDE_COLUMN.minStageWidth && stage.width > stage.height
      ? getSideBySideAreas
      : getStackedAreas;
  const { boardArea, column } = getAreas(stage, metrics, controlsHeight);

  const pointsPerMetre = Math.min(
    (boardArea.width - 2 * frame) / BOARD.width,
    (boardArea.height - 2 * frame) / BOARD.height,
  );
  const width = BOARD.width * pointsPerMetre + 2 * frame;
  const height = BOARD.height * pointsPerMetre + 2 * frame;
  const left = boardArea.left + (boardArea.width - width) / 2;
  const top = boardArea.top + (boardArea.height - height) / 2;

  const columnBottom = column.top + column.height;
  const tray = { ...column, top: columnBottom - controlsHeight, height: metrics.tray };
  const slotSize = Math.max(SIZES.touchTarget, SLOT_SIZE_M * pointsPerMetre);

  return {
    pointsPerMetre,
    frameThickness: frame,
    speech: { ...column, height: metrics.speech },
    board: { left, top, width, height },
    tray,
    buttons: { ...column, top: columnBottom - metrics.buttons, height: metrics.buttons },
    replay: { ...column, top: columnBottom - metrics.replay, height: metrics.replay },
    slots: config.slots.map(({ x, y }) => ({
      left: left + frame + x * pointsPerMetre - slotSize / 2,
      top: top + frame + (BOARD.height - y) * pointsPerMetre - slotSize / 2,
      width: slotSize,
      height: slotSize,
    })),
    cards: getCardLayouts(config, tray),
  };
}
