import {
  findDropSlotIndex,
  getRectangleCentre,
  getStageLayout,
} from '../../../src/components/games/toolPuzzle/stageLayout';
import { SIZES } from '../../../src/config/theme';
import { getToolPuzzleLevel } from '../../../src/content/gameLevels/toolPuzzleLevels';
import { SLOT_SIZE_M } from '../../../src/domain/toolPuzzle/dimensions';

/** What a 320 × 568 phone leaves under the status bar and the top bar. */
const SMALL_STAGE = { width: 288, height: 468 };
const LAYOUT = getStageLayout(getToolPuzzleLevel(24).config, SMALL_STAGE, {
  isCompact: true,
  isReplaying: false,
});

test('draws a slot at touch target size on the smallest phone', () => {
  expect(SLOT_SIZE_M * LAYOUT.pointsPerMetre).toBeGreaterThanOrEqual(SIZES.touchTarget);
});

test('fits five cards at touch target size on the smallest phone', () => {
  const lengths = LAYOUT.cards.flatMap(({ rectangle }) => [rectangle.width, rectangle.height]);

  expect(Math.min(...lengths)).toBeGreaterThanOrEqual(SIZES.touchTarget);
});

test('stacks the rows inside the stage without overlap', () => {
  const rows = [LAYOUT.speech, LAYOUT.board, LAYOUT.tray, LAYOUT.buttons];
  const edges = [0, ...rows.flatMap(({ top, height }) => [top, top + height]), SMALL_STAGE.height];

  expect(edges).toEqual([...edges].sort((a, b) => a - b));
});

test('puts the controls beside the board in landscape', () => {
  const { board, tray } = getStageLayout(
    getToolPuzzleLevel(24).config,
    { width: 1148, height: 700 },
    { isCompact: false, isReplaying: false },
  );

  expect(tray.left).toBeGreaterThan(board.left + board.width);
});

test('accepts a drop just outside a slot', () => {
  const slot = LAYOUT.slots[0]!;

  expect(findDropSlotIndex(LAYOUT.slots, { ...getRectangleCentre(slot), x: slot.left - 8 })).toBe(
    0,
  );
});

test('rejects a drop far from every slot', () => {
  expect(findDropSlotIndex(LAYOUT.slots, getRectangleCentre(LAYOUT.buttons))).toBeNull();
});

test.each([findDropSlotIndex, getRectangleCentre])(
  'compiles %p, which the UI thread calls, to a worklet',
  worklet => {
    expect(worklet).toHaveProperty('__workletHash');
  },
);
