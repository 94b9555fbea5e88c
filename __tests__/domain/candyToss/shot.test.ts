import fc from 'fast-check';
import range from 'lodash-es/range';
import {
  CANDY_TOSS_LEVELS,
  getCandyTossLevel,
} from '../../../src/content/gameLevels/candyTossLevels';
import { LEVEL_GAMES } from '../../../src/content/games';
import { FULCRUM_LIMITS } from '../../../src/domain/candyToss/ballistics';
import {
  getCandyPose,
  getJumperPose,
  getShotPhase,
} from '../../../src/domain/candyToss/choreography';
import { getTossHint } from '../../../src/domain/candyToss/hints';
import { simulateShot } from '../../../src/domain/candyToss/shot';
import type { Aim, TossConfig } from '../../../src/domain/candyToss/types';
import { roundToStep } from '../../../src/domain/numbers';
import { scheduleSteps, TIME_STEP_SEC } from '../../../src/domain/timeStep';

const LAUNCH_TIMES_SEC = range(0, 12, 0.25);
/** With k = 7 this aim has a range of exactly 5 m. */
const FIVE_METRE_AIM: Aim = { fulcrumRatio: 0.5, angleDeg: 45 };

function createConfig(overrides: Partial<TossConfig>): TossConfig {
  return { ...getCandyTossLevel(1).config, speedFactor: 7, ...overrides };
}

describe('simulateShot', () => {
  test.each([
    [5.49, 'hit'],
    [4.51, 'hit'],
    [5.51, 'short'],
    [4.49, 'long'],
  ])('a 5 m shot at a 1 m wide pouch at %d m is %s', (x, expectedResult) => {
    const config = createConfig({ pouch: { x, width: 1 } });

    expect(simulateShot(config, FIVE_METRE_AIM, 0).result).toBe(expectedResult);
  });

  test('the fastest candy does not pass through a tower', () => {
    const config = createConfig({
      speedFactor: 13,
      obstacles: [{ kind: 'tower', x: 4.7, y: 1, width: 0.7, height: 4 }],
    });

    expect(simulateShot(config, { fulcrumRatio: 0.8, angleDeg: 15 }, 0).result).toBe('tower');
  });

  test('a moving pouch is judged where it is when the candy lands', () => {
    const motion = { amplitudeX: 2, amplitudeY: 0, periodSec: 4 };
    const config = createConfig({ pouch: { x: 3, width: 1, motion } });

    expect(simulateShot(config, FIVE_METRE_AIM, 0).result).toBe('hit');
  });
});

describe('choreography', () => {
  const shotArbitrary = fc.record({
    level: fc.constantFrom(...CANDY_TOSS_LEVELS),
    fulcrumRatio: fc.double({ min: 0.2, max: 0.8, noNaN: true }),
    angleDeg: fc.integer({ min: 15, max: 75 }),
    shotSec: fc.double({ min: -1, max: 20, noNaN: true }),
  });

  test('every pose of every shot is finite', () => {
    fc.assert(
      fc.property(shotArbitrary, ({ level: { config }, shotSec, ...aim }) => {
        const candy = getCandyPose(config, simulateShot(config, aim, 0), shotSec);
        const jumper = getJumperPose(aim.fulcrumRatio, shotSec);

        expect([...Object.values(candy), ...Object.values(jumper)].every(isFinite)).toBe(true);
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test('the candy leaves the lever at the launch point', () => {
    const config = createConfig({});
    const shot = simulateShot(config, { fulcrumRatio: 0.7, angleDeg: 45 }, 0);

    const { x, y } = getCandyPose(config, shot, -1e-6);

    expect(Math.hypot(x, y)).toBeCloseTo(0);
  });

  test.each([30, 60, 120])('half a second at %d Hz puts the candy at the same point', rateHz => {
    const config = createConfig({});
    let remainderSec = 0;
    let clockSec = 0;
    for (let frameIndex = 0; frameIndex < rateHz / 2; frameIndex++) {
      const schedule = scheduleSteps(remainderSec, 1000 / rateHz);
      remainderSec = schedule.remainderSec;
      clockSec += schedule.stepCount * TIME_STEP_SEC;
    }

    const pose = getCandyPose(config, simulateShot(config, FIVE_METRE_AIM, 0), clockSec);

    expect(pose).toMatchObject({ x: expect.closeTo(2.475), y: expect.closeTo(1.25) });
  });

  test('the longest shot finishes within five seconds', () => {
    const config = createConfig({ speedFactor: 13 });
    const shot = simulateShot(config, { fulcrumRatio: 0.8, angleDeg: 75 }, 0);

    expect(getShotPhase(shot, 5)).toBe('finished');
  });
});

describe('getTossHint', () => {
  function getHint(levelIndex: number, aim: Partial<Aim>, missCount: number) {
    const { config } = getCandyTossLevel(levelIndex);
    const shot = simulateShot(config, { ...config.initialAim, ...aim }, 0);
    return getTossHint(config, shot, missCount);
  }

  test('names the direction after the first miss', () => {
    expect(getHint(1, { fulcrumRatio: 0.7 }, 1)).toBe('long');
  });

  test('quotes the solution after the second miss', () => {
    expect(getHint(1, { fulcrumRatio: 0.7 }, 2)).toBe('solution');
  });

  test('suggests the angle when the fulcrum is locked', () => {
    expect(getHint(3, { angleDeg: 45 }, 1)).toBe('awayFrom45');
  });

  test('suggests the angle when the fulcrum is at its limit', () => {
    expect(getHint(9, { fulcrumRatio: 0.525, angleDeg: 70 }, 1)).toBe('towards45');
  });

  test('suggests the timing when the aim was the solution', () => {
    expect(getHint(13, getCandyTossLevel(13).config.solution, 2)).toBe('timing');
  });
});

describe('levels', () => {
  test('are numbered up to the count that the hub shows', () => {
    expect(CANDY_TOSS_LEVELS.map(level => level.index)).toEqual(
      range(1, LEVEL_GAMES.toss.levelCount + 1),
    );
  });

  test('preview the whole arc on levels 1 to 3 only', () => {
    const previewedLevels = CANDY_TOSS_LEVELS.filter(level => level.config.hasFullPreview);

    expect(previewedLevels.map(level => level.index)).toEqual([1, 2, 3]);
  });

  describe.each(CANDY_TOSS_LEVELS)('$id', ({ config }) => {
    const { solution, initialAim, lockedControl } = config;

    test('is hit by the solution and by one slider step to either side', () => {
      const aims = [-1, 0, 1].map(stepCount => ({
        ...solution,
        fulcrumRatio: solution.fulcrumRatio + stepCount * FULCRUM_LIMITS.step,
      }));

      const hasWindow = LAUNCH_TIMES_SEC.some(timeSec =>
        aims.every(aim => simulateShot(config, aim, timeSec).result === 'hit'),
      );

      expect(hasWindow).toBe(true);
    });

    test('has a solution that the controls can reach', () => {
      const maxRatio = config.maxFulcrumRatio ?? FULCRUM_LIMITS.max;

      expect(solution).toEqual({
        fulcrumRatio: Math.min(maxRatio, roundToStep(solution.fulcrumRatio, FULCRUM_LIMITS.step)),
        angleDeg: Math.round(solution.angleDeg),
        ...(lockedControl && { [lockedControl]: initialAim[lockedControl] }),
      });
    });

    test('is not cleared with the initial aim', () => {
      const results = LAUNCH_TIMES_SEC.map(time => simulateShot(config, initialAim, time).result);

      expect(results).not.toContain('hit');
    });
  });
});
