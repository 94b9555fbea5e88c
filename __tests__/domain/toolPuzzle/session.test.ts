import { getToolPuzzleLevel } from '../../../src/content/gameLevels/toolPuzzleLevels';
import { getHint } from '../../../src/domain/toolPuzzle/hints';
import {
  createSession,
  getPuzzleScore,
  reduceSession,
  type PuzzleAction,
} from '../../../src/domain/toolPuzzle/session';
import type { PuzzleConfig, ToolKind } from '../../../src/domain/toolPuzzle/types';

const CONFIG: PuzzleConfig = {
  ...getToolPuzzleLevel(24).config,
  cards: ['ramp', 'lever', 'spring', 'fan'],
  solution: [
    { slotIndex: 2, tool: 'ramp', direction: 1 },
    { slotIndex: 0, tool: 'lever', direction: -1 },
  ],
};
const FAILED_RUN: PuzzleAction[] = [
  { type: 'start' },
  { type: 'finish', run: { frames: [], outcome: 'leftBoard' } },
  { type: 'retry' },
];
const THREE_FAILED_RUNS = [...FAILED_RUN, ...FAILED_RUN, ...FAILED_RUN];
const REQUEST_HINT: PuzzleAction = { type: 'requestHint' };

function applyActions(...actions: PuzzleAction[]) {
  return actions.reduce(reduceSession, createSession(CONFIG));
}

function dropCard(
  tool: ToolKind,
  toSlotIndex: number | null,
  fromSlotIndex: number | null = null,
): PuzzleAction {
  return { type: 'dropCard', tool, fromSlotIndex, toSlotIndex };
}

describe('cards', () => {
  test('a tap on a card and then on a slot places it', () => {
    const { placements } = applyActions(
      { type: 'tapCard', tool: 'fan' },
      { type: 'tapSlot', slotIndex: 1 },
    );

    expect(placements).toEqual([{ slotIndex: 1, tool: 'fan', direction: 1 }]);
  });

  test('a tap on a placed card flips it', () => {
    const { placements } = applyActions(dropCard('fan', 1), { type: 'tapSlot', slotIndex: 1 });

    expect(placements).toMatchObject([{ direction: -1 }]);
  });

  test('a tap on the gap in the tray takes the card back', () => {
    expect(applyActions(dropCard('fan', 1), { type: 'tapCard', tool: 'fan' }).placements).toEqual(
      [],
    );
  });

  test('a slot takes one card', () => {
    expect(applyActions(dropCard('fan', 1), dropCard('ramp', 1)).placements).toMatchObject([
      { tool: 'ramp' },
    ]);
  });

  test('a card cannot be placed more often than it is dealt', () => {
    expect(applyActions(dropCard('fan', 1), dropCard('fan', 2)).placements).toHaveLength(1);
  });

  test('a card dragged onto another swaps with it', () => {
    const { placements } = applyActions(
      dropCard('fan', 1),
      dropCard('ramp', 2),
      dropCard('fan', 2, 1),
    );

    expect(placements).toMatchObject([
      { tool: 'fan', slotIndex: 2 },
      { tool: 'ramp', slotIndex: 1 },
    ]);
  });

  test('a card dragged off its slot returns to the tray', () => {
    expect(applyActions(dropCard('fan', 1), dropCard('fan', null, 1)).placements).toEqual([]);
  });

  test('a card dropped during a run is ignored', () => {
    expect(applyActions({ type: 'start' }, dropCard('fan', 1)).placements).toEqual([]);
  });

  test('a retry keeps the cards', () => {
    expect(applyActions(dropCard('fan', 1), ...FAILED_RUN).placements).toHaveLength(1);
  });

  test('a reset clears the cards', () => {
    expect(applyActions(dropCard('fan', 1), { type: 'reset' }).placements).toEqual([]);
  });
});

describe('hints', () => {
  test('are refused before the third failure', () => {
    expect(applyActions(...FAILED_RUN, ...FAILED_RUN, REQUEST_HINT).hintCount).toBe(0);
  });

  test('first mark the slots and show no tool', () => {
    expect(getHint(CONFIG, [], 1)).toMatchObject({ slotIndices: [2, 0], missingPlacements: [] });
  });

  test('then show the first tool', () => {
    expect(getHint(CONFIG, [], 2)?.missingPlacements).toEqual([CONFIG.solution[0]]);
  });

  test('finally show the whole solution', () => {
    expect(getHint(CONFIG, [], 3)?.missingPlacements).toEqual(CONFIG.solution);
  });

  test('keep showing only the tools that are not yet placed correctly', () => {
    const { placements } = applyActions(dropCard('ramp', 2), dropCard('lever', 0));

    expect(getHint(CONFIG, placements, 3)?.missingPlacements).toEqual([CONFIG.solution[1]]);
  });
});

describe('the score', () => {
  test.each([
    [1, 100],
    [2, 100],
    [3, 80],
    [4, 60],
  ])('for %i cards against a target of 2 is %i', (cardCount, expectedScore) => {
    const drops = CONFIG.cards.slice(0, cardCount).map((tool, index) => dropCard(tool, index));

    expect(getPuzzleScore(applyActions(...drops))).toBe(expectedScore);
  });

  test('is 60 after a hint, also after a reset', () => {
    expect(
      getPuzzleScore(applyActions(...THREE_FAILED_RUNS, REQUEST_HINT, { type: 'reset' })),
    ).toBe(60);
  });
});
