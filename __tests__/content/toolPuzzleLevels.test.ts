import { TOOL_PUZZLE_LEVELS } from '../../src/content/gameLevels/toolPuzzleLevels';
import { LEVEL_GAMES } from '../../src/content/games';
import { BOARD, SLOT_SIZE_M } from '../../src/domain/toolPuzzle/dimensions';
import { countRemainingCards } from '../../src/domain/toolPuzzle/placements';
import {
  BOARD_THEMES,
  OBSTACLE_KINDS,
  TOOL_KINDS,
  type Direction,
  type Placement,
  type PuzzleConfig,
  type ToolKind,
} from '../../src/domain/toolPuzzle/types';
import { getFinalFrame, simulateRun } from '../../test/toolPuzzleRuns';

/** V8 and Hermes diverge by up to 5 cm in 900 steps; these start that far apart. */
const PERTURBATIONS = [
  { x: -0.03, y: 0, speedRatio: 0.93 },
  { x: -0.03, y: 0.03, speedRatio: 1.07 },
  { x: 0.03, y: 0.03, speedRatio: 0.93 },
  { x: 0.03, y: 0, speedRatio: 1.07 },
];
const CONFIGS = TOOL_PUZZLE_LEVELS.map(level => level.config);

function ringsBell(config: PuzzleConfig, placements: readonly Placement[]): boolean {
  return getFinalFrame(simulateRun(config, placements)).outcome === 'bell';
}

test('numbers as many levels as the hub states', () => {
  const expectedIndices = Array.from(
    { length: LEVEL_GAMES.tools.levelCount },
    (_, index) => index + 1,
  );

  expect(TOOL_PUZZLE_LEVELS.map(level => level.index)).toEqual(expectedIndices);
});

test('uses every theme and no unknown one', () => {
  expect(new Set(CONFIGS.map(config => config.theme))).toEqual(new Set(BOARD_THEMES));
});

test('uses every kind of obstacle and no unknown one', () => {
  const kinds = CONFIGS.flatMap(config => config.obstacles.map(obstacle => obstacle.kind));

  expect(new Set(kinds)).toEqual(new Set(OBSTACLE_KINDS));
});

test('introduces each tool in a level with that card alone', () => {
  const singleCards = CONFIGS.flatMap(({ cards }) => (cards.length === 1 ? cards : []));

  expect(new Set(singleCards)).toEqual(new Set(TOOL_KINDS));
});

test('ends with a chain of four and a decoy card', () => {
  const { solution, cards } = CONFIGS[CONFIGS.length - 1]!;

  expect([solution.length, cards.length]).toEqual([4, 5]);
});

// prettier-ignore
test.each<[number, [ToolKind, number, Direction][]]>([
  [19, [['ramp', 1, 1], ['lever', 3, -1]]],
  [20, [['spring', 4, -1], ['lever', 2, 1], ['spring', 1, -1]]],
  [23, [['lever', 4, 1], ['spring', 3, -1], ['fan', 2, -1]]],
  [24, [['lever', 4, 1], ['pulley', 3, -1], ['spring', 2, 1]]],
])('level %i blocks a chain that is shorter than its target', (levelIndex, chain) => {
  const placements = chain.map(([tool, slotIndex, direction]) => ({ tool, slotIndex, direction }));

  expect(ringsBell(CONFIGS[levelIndex - 1]!, placements)).toBe(false);
});

describe.each(TOOL_PUZZLE_LEVELS)('level $index', ({ config }) => {
  test('is not cleared by doing nothing', () => {
    expect(ringsBell(config, [])).toBe(false);
  });

  test('is cleared by its solution', () => {
    expect(ringsBell(config, config.solution)).toBe(true);
  });

  test('is cleared by its solution from perturbed starts', () => {
    const { ball } = config;
    const failedPerturbations = PERTURBATIONS.filter(({ x, y, speedRatio }) => {
      const perturbedBall = {
        x: ball.x + x,
        y: ball.y + y,
        velocityX: ball.velocityX * speedRatio,
      };
      return !ringsBell({ ...config, ball: perturbedBall }, config.solution);
    });

    expect(failedPerturbations).toEqual([]);
  });

  test('needs every card of its solution', () => {
    const needlessPlacements = config.solution.filter(omitted =>
      ringsBell(
        config,
        config.solution.filter(placement => placement !== omitted),
      ),
    );

    expect(needlessPlacements).toEqual([]);
  });

  test('deals the cards of its solution', () => {
    const counts = TOOL_KINDS.map(tool => countRemainingCards(config, config.solution, tool));

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(0);
  });

  test('keeps its slots on the board', () => {
    const margins = config.slots.flatMap(({ x, y }) => [x, y, BOARD.width - x, BOARD.height - y]);

    expect(Math.min(...margins)).toBeGreaterThanOrEqual(SLOT_SIZE_M / 2);
  });

  test('has no overlapping slots', () => {
    const overlappingSlots = config.slots.filter(slot =>
      config.slots.some(
        other =>
          other !== slot &&
          Math.max(Math.abs(slot.x - other.x), Math.abs(slot.y - other.y)) < SLOT_SIZE_M - 1e-9,
      ),
    );

    expect(overlappingSlots).toEqual([]);
  });
});
