import fc from 'fast-check';
import range from 'lodash-es/range';
import { BALLOON_LEVELS, getBalloonLevel } from '../../../src/content/gameLevels/balloonLevels';
import { LEVEL_GAMES } from '../../../src/content/games';
import {
  advanceFlight,
  INITIAL_FLIGHT,
  MAX_ALTITUDE,
  MAX_VERTICAL_SPEED,
  replayFlight,
} from '../../../src/domain/balloon/flight';
import { isTouching } from '../../../src/domain/balloon/hitAreas';
import type { BalloonConfig, FlightState } from '../../../src/domain/balloon/types';
import { getWind } from '../../../src/domain/balloon/wind';
import { scheduleSteps } from '../../../src/domain/timeStep';

const STEPS_PER_SEC = 60;
const MIN_INPUT_SEC = 0.25;
const AIRBORNE: FlightState = { ...INITIAL_FLIGHT, phase: 'flying', y: 4 };

function createConfig(overrides: Partial<BalloonConfig> = {}): BalloonConfig {
  return {
    ...getBalloonLevel(1).config,
    acceleration: 3,
    windLayers: [{ bottom: 0, wind: 2 }],
    goal: { x: 100, y: 4 },
    checkpointX: 92,
    ...overrides,
  };
}

function createStormConfig(positionsX: number[]): BalloonConfig {
  return createConfig({ obstacles: positionsX.map(x => ({ kind: 'storm', x, y: 11 })) });
}

/** Holds the heat through frames of the given durations. */
function runFrames(config: BalloonConfig, start: FlightState, deltasMs: (number | null)[]) {
  let remainderSec = 0;
  return deltasMs.reduce((state, deltaMs) => {
    const schedule = scheduleSteps(remainderSec, deltaMs);
    remainderSec = schedule.remainderSec;
    return advanceFlight(config, state, true, schedule.stepCount);
  }, start);
}

describe('motion', () => {
  test.each([
    [true, 1.5],
    [false, -1.5],
  ])('with heating %s, half a second changes the velocity by %d m/s', (isHeating, expected) => {
    expect(advanceFlight(createConfig(), AIRBORNE, isHeating, 30).velocityY).toBeCloseTo(expected);
  });

  test('the balloon waits on the ground until the first heating', () => {
    expect(advanceFlight(createConfig(), INITIAL_FLIGHT, false, 600)).toEqual(INITIAL_FLIGHT);
  });

  test('the balloon drifts with the wind of its layer', () => {
    const windLayers = [
      { bottom: 0, wind: 2 },
      { bottom: 8, wind: -1 },
    ];

    const state = advanceFlight(createConfig({ windLayers }), { ...AIRBORNE, x: 20 }, true, 300);

    expect(state.velocityX).toBeCloseTo(-1);
  });

  test('the top and the ground cost no life', () => {
    expect(replayFlight(createConfig(), [8, 8]).at(-1)).toMatchObject({ y: 0, lifeCount: 3 });
  });

  test('any input keeps the state finite, inside the sky and under the speed cap', () => {
    const inputArbitrary = fc.array(fc.double({ min: 0.02, max: 5, noNaN: true }), {
      maxLength: 12,
    });
    fc.assert(
      fc.property(fc.constantFrom(...BALLOON_LEVELS), inputArbitrary, (level, durationsSec) => {
        const invalidState = replayFlight(level.config, durationsSec).find(
          ({ x, y, velocityY }) =>
            !(isFinite(x) && y >= 0 && y <= MAX_ALTITUDE) ||
            !(Math.abs(velocityY) <= MAX_VERTICAL_SPEED),
        );

        expect(invalidState).toBeUndefined();
      }),
      { seed: 5, numRuns: 40 },
    );
  });

  test('without heating the balloon never gains vertical energy', () => {
    const config = createConfig();
    const getEnergy = ({ y, velocityY }: FlightState) =>
      velocityY ** 2 / 2 + config.acceleration * y;
    const startArbitrary = fc.record({
      y: fc.double({ min: 0, max: MAX_ALTITUDE, noNaN: true }),
      velocityY: fc.double({ min: -MAX_VERTICAL_SPEED, max: MAX_VERTICAL_SPEED, noNaN: true }),
    });
    fc.assert(
      fc.property(startArbitrary, fc.integer({ min: 1, max: 200 }), (start, stepCount) => {
        const state = { ...AIRBORNE, ...start };

        const energy = getEnergy(advanceFlight(config, state, false, stepCount));

        expect(energy).toBeLessThanOrEqual(getEnergy(state) + 1e-9);
      }),
      { seed: 5 },
    );
  });
});

describe('frame rate', () => {
  test.each([30, 60, 120])('two seconds of heat at %d Hz equal 120 steps', frameRateHz => {
    const deltasMs = range(2 * frameRateHz).map(() => 1000 / frameRateHz);

    expect(runFrames(createConfig(), INITIAL_FLIGHT, deltasMs)).toEqual(
      advanceFlight(createConfig(), INITIAL_FLIGHT, true, 120),
    );
  });

  test('null, zero, negative and huge frame deltas advance at most 50 ms', () => {
    expect(runFrames(createConfig(), AIRBORNE, [null, 0, -4, 60_000])).toEqual(
      advanceFlight(createConfig(), AIRBORNE, true, 3),
    );
  });
});

describe('contacts', () => {
  test('one long contact costs one life', () => {
    expect(replayFlight(createStormConfig([12]), [10]).at(-1)?.lifeCount).toBe(2);
  });

  test('a second obstacle costs a life only after 1.5 s of invulnerability', () => {
    const states = replayFlight(createStormConfig([12, 13]), [10]);

    const getLossStep = (lifeCount: number) => states.findIndex(s => s.lifeCount === lifeCount);

    expect((getLossStep(1) - getLossStep(2)) / STEPS_PER_SEC).toBeCloseTo(1.5, 1);
  });

  test('the third contact ends the attempt', () => {
    expect(replayFlight(createStormConfig([12, 18, 24]), [20]).at(-1)).toMatchObject({
      phase: 'failed',
      lifeCount: 0,
    });
  });

  test("a windmill's sails hit only where they have turned to", () => {
    const sails = { kind: 'sails', x: 2.4, y: 2.32 } as const;
    const balloon = { x: 0, y: 0 };

    expect([0, 1].map(timeSec => isTouching(balloon, sails, timeSec))).toEqual([true, false]);
  });
});

describe('goal', () => {
  test('a basket above the pad is set down on its centre', () => {
    const state = advanceFlight(createConfig(), { ...AIRBORNE, x: 99, y: 5 }, true, 200);

    expect(state).toMatchObject({ phase: 'cleared', x: 100, y: 4 });
  });

  test('missing the goal returns the balloon to the checkpoint at no cost', () => {
    const state = advanceFlight(createConfig(), { ...AIRBORNE, x: 103, y: 8 }, false, 300);

    expect(state).toMatchObject({ phase: 'flying', x: 92, y: 0, lifeCount: 3 });
  });
});

describe('levels', () => {
  test('are numbered up to the count that the hub shows', () => {
    expect(BALLOON_LEVELS.map(level => level.index)).toEqual(
      range(1, LEVEL_GAMES.balloon.levelCount + 1),
    );
  });

  describe.each(BALLOON_LEVELS)('$id', ({ config }) => {
    test('is cleared by its solution with every life', () => {
      expect(replayFlight(config, config.solutionSec).at(-1)).toMatchObject({
        phase: 'cleared',
        lifeCount: 3,
      });
    });

    test('needs no input faster than 250 ms', () => {
      expect(Math.min(...config.solutionSec)).toBeGreaterThanOrEqual(MIN_INPUT_SEC);
    });

    test.each([
      ['one tap', [MIN_INPUT_SEC, 40]],
      ['never letting go', [60]],
    ])('is not cleared by %s', (_name, durationsSec) => {
      expect(replayFlight(config, durationsSec).at(-1)?.phase).not.toMatch(/landing|cleared/);
    });

    test('has wind at every height and time', () => {
      const speeds = config.windLayers.flatMap((_layer, layerIndex) =>
        range(0, 5, 0.25).map(timeSec => Math.abs(getWind(config, layerIndex, timeSec))),
      );

      expect(Math.min(...speeds)).toBeGreaterThan(0.5);
    });

    test('has a checkpoint that no obstacle reaches', () => {
      const checkpoint = { x: config.checkpointX, y: 0 };

      const reachingObstacles = config.obstacles.filter(obstacle =>
        range(0, 8, 0.25).some(timeSec => isTouching(checkpoint, obstacle, timeSec)),
      );

      expect(reachingObstacles).toEqual([]);
    });

    test('can be cleared from the checkpoint with one press', () => {
      const start = { ...AIRBORNE, x: config.checkpointX, y: 0 };

      const endStates = range(15, 360, 15).map(stepCount =>
        advanceFlight(config, advanceFlight(config, start, true, stepCount), false, 400),
      );

      expect(endStates).toContainEqual(expect.objectContaining({ phase: 'cleared', lifeCount: 3 }));
    });
  });
});
