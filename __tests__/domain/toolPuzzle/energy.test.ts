import fc from 'fast-check';
import { TOOL_PUZZLE_LEVELS } from '../../../src/content/gameLevels/toolPuzzleLevels';
import { getTotalEnergy } from '../../../src/domain/toolPuzzle/energyAccount';
import {
  getBlockCounts,
  getReplayKinds,
  getReplayMoment,
  REPLAY_BLOCK_COUNT,
} from '../../../src/domain/toolPuzzle/replay';
import {
  PUZZLE_ENERGY_KINDS,
  TOOL_KINDS,
  type Direction,
  type Placement,
  type PuzzleFrame,
  type ToolKind,
} from '../../../src/domain/toolPuzzle/types';
import { simulateRun } from '../../../test/toolPuzzleRuns';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 60 };
const MAX_SLOT_COUNT = 5;
/** The solver lifts a ball out of a surface by a few millimetres, without taking energy for it. */
const SOLVER_TOLERANCE_J = 0.5;

/** Any level with any of `tools` in any of its slots, whether or not the level deals them. */
function getRunArbitrary(tools: readonly ToolKind[]) {
  const card = fc.record({
    tool: fc.constantFrom(...tools),
    direction: fc.constantFrom<Direction>(1, -1),
  });
  const cards = fc.array(fc.option(card), { minLength: MAX_SLOT_COUNT, maxLength: MAX_SLOT_COUNT });
  return fc.tuple(fc.constantFrom(...TOOL_PUZZLE_LEVELS), cards).map(([{ config }, slotCards]) => ({
    config,
    placements: config.slots.flatMap((_, slotIndex): Placement[] => {
      const slotCard = slotCards[slotIndex];
      return slotCard ? [{ slotIndex, ...slotCard }] : [];
    }),
  }));
}

function checkRandomRuns(
  tools: readonly ToolKind[],
  check: (frames: readonly PuzzleFrame[]) => void,
) {
  fc.assert(
    fc.property(getRunArbitrary(tools), ({ config, placements }) =>
      check(simulateRun(config, placements)),
    ),
    PROPERTY_OPTIONS,
  );
}

function simulateSolution(levelIndex: number) {
  const { config } = TOOL_PUZZLE_LEVELS[levelIndex - 1]!;
  return simulateRun(config, config.solution);
}

function getLargestIncrease(values: readonly number[]): number {
  return Math.max(...values.slice(1).map((value, index) => value - values[index]!));
}

describe('for seeded random arrangements', () => {
  test('the state stays finite', () => {
    checkRandomRuns(TOOL_KINDS, frames => {
      const values = frames.flatMap(({ ball, energy }) => [
        ...Object.values(ball),
        ...Object.values(energy),
      ]);
      expect(values.every(Number.isFinite)).toBe(true);
    });
  });

  test('the ball gains no energy without a spring, a fan or a counterweight', () => {
    checkRandomRuns(['ramp'], frames => {
      const mechanicalEnergies = frames.map(({ energy }) => energy.potential + energy.kinetic);
      expect(getLargestIncrease(mechanicalEnergies)).toBeLessThan(SOLVER_TOLERANCE_J);
    });
  });

  test('no tool gives more energy than it loses', () => {
    checkRandomRuns(TOOL_KINDS, frames => {
      const usableEnergies = frames.map(({ energy }) => getTotalEnergy(energy) - energy.thermal);
      expect(getLargestIncrease(usableEnergies)).toBeLessThan(SOLVER_TOLERANCE_J);
    });
  });

  test('the total energy stays constant', () => {
    checkRandomRuns(TOOL_KINDS, frames => {
      const totals = frames.map(({ energy }) => getTotalEnergy(energy));
      expect(Math.max(...totals) / Math.min(...totals)).toBeLessThan(1.001);
    });
  });

  test('the replay always shows the same number of blocks', () => {
    checkRandomRuns(TOOL_KINDS, frames => {
      const kinds = getReplayKinds(frames);
      const totals = frames.map(frame =>
        getBlockCounts(frame, kinds).reduce((sum, count) => sum + count),
      );
      expect(new Set(totals)).toEqual(new Set([REPLAY_BLOCK_COUNT]));
    });
  });
});

describe('the replay', () => {
  test('leaves out the kinds of energy that a run lacks', () => {
    expect(getReplayKinds(simulateSolution(1))).toEqual(['potential', 'kinetic', 'thermal']);
  });

  test('has every kind for a run with a spring and a fan', () => {
    expect(getReplayKinds(simulateSolution(24))).toEqual(PUZZLE_ENERGY_KINDS);
  });

  test('never adds a block to a battery', () => {
    const counts = simulateSolution(24).flatMap(frame => getBlockCounts(frame, ['chemical']));

    expect(getLargestIncrease(counts)).toBe(0);
  });

  test('keeps a kinetic block for a ball that clearly moves', () => {
    const movingFrames = simulateSolution(24).filter(({ energy }) => energy.kinetic >= 1);

    const counts = movingFrames.flatMap(frame => getBlockCounts(frame, ['kinetic']));

    expect(Math.min(...counts)).toBe(1);
  });

  test('names the transfers of a spring shot in order', () => {
    const frames = simulateSolution(4);

    const moments = frames.map((_, frameIndex) => getReplayMoment(frames, frameIndex));

    expect(moments.filter((moment, index) => moment !== moments[index - 1])).toEqual([
      'start',
      'falling',
      'slowing',
      'spring',
      'rising',
      'falling',
      'end',
    ]);
  });
});
