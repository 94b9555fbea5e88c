import fc from 'fast-check';
import countBy from 'lodash-es/countBy';
import range from 'lodash-es/range';
import { CHAIN_MODEL, getBlockFate } from '../../../src/domain/labs/chainModel';
import { getChainAccount, getLossBlockCounts } from '../../../src/domain/labs/chainParts';
import type { MotionEnergies } from '../../../src/domain/labs/labModel';
import { getSlideEnergiesJ, SLIDE_MODEL } from '../../../src/domain/labs/slideModel';
import { SORTING_MODEL } from '../../../src/domain/labs/sortingModel';
import { sampleTrack } from '../../../src/domain/labs/trackCurve';
import {
  getTrackEnergiesJ,
  TRACK_FRICTION_N,
  TRACK_MODEL,
  type TrackState,
} from '../../../src/domain/labs/trackModel';
import { TIME_STEP_SEC } from '../../../src/domain/timeStep';
import { playActions, simulateStates } from '../../../test/labSolutions';

const RUN_PARAMETERS = { seed: 6, numRuns: 25 };

/** Returns the largest relative difference between a sample's total and `expectedJ`. */
function getLargestDrift(samples: readonly MotionEnergies[], expectedJ: number): number {
  const totalsJ = samples.map(({ potential, kinetic, thermal }) => potential + kinetic + thermal);
  return Math.max(...totalsJ.map(totalJ => Math.abs(totalJ / expectedJ - 1)));
}

describe('sorting', () => {
  test('an item without the kind of a bin leaves it empty', () => {
    const state = playActions(SORTING_MODEL, [
      { type: 'select', item: 'rock' },
      { type: 'drop', binIndex: 0 },
    ]);

    expect([state.outcome, state.bins[0]]).toEqual(['mismatch', { kind: 'kinetic', item: null }]);
  });

  test('the sun also counts as thermal energy', () => {
    const state = playActions(
      SORTING_MODEL,
      [
        { type: 'select', item: 'sun' },
        { type: 'drop', binIndex: 0 },
      ],
      'sort-household',
    );

    expect(state.bins[0]).toEqual({ kind: 'thermal', item: 'sun' });
  });

  test('a drop outside every bin is not a mistake', () => {
    const state = playActions(SORTING_MODEL, [
      { type: 'select', item: 'sun' },
      { type: 'drop', binIndex: -1 },
    ]);

    expect(state.mismatchCount).toBe(0);
  });
});

describe('slide', () => {
  function simulateSlide(massKg: number, level: number) {
    const ready = playActions(SLIDE_MODEL, [
      { type: 'setMass', massKg },
      { type: 'setLevel', level },
    ]);
    return simulateStates(SLIDE_MODEL, SLIDE_MODEL.applyAction(ready, { type: 'release' }), 60);
  }

  test.each([1, 2])('%i kg reaches 6.26 m/s from 2 m', massKg => {
    const speeds = simulateSlide(massKg, 1).map(state => state.speedMPerSec);

    expect(Math.max(...speeds)).toBeCloseTo(6.26, 1);
  });

  test.each([
    [1, 1, 0.8],
    [1, 2, 1.6],
    [2, 1, 1.6],
    [2, 3, 4.8],
  ])(
    '%i kg from level %i pushes the box by m g h / F = %d m',
    (massKg, level, expectedDistanceM) => {
      expect(simulateSlide(massKg, level).at(-1)!.positionM).toBeCloseTo(expectedDistanceM, 2);
    },
  );

  test('energy is conserved within 1% over 60 s', () => {
    const masses = fc.double({ min: 1, max: 2, noNaN: true });

    fc.assert(
      fc.property(masses, fc.integer({ min: 1, max: 3 }), (massKg, level) => {
        const samples = simulateSlide(massKg, level).map(getSlideEnergiesJ);
        expect(getLargestDrift(samples, massKg * 9.8 * 2 * level)).toBeLessThan(0.01);
      }),
      RUN_PARAMETERS,
    );
  });
});

describe('track', () => {
  const randomHeightsM = fc
    .tuple(fc.integer({ min: 1, max: 10 }), fc.nat(9), fc.nat(10), fc.nat(10), fc.nat(10))
    .filter(([startM, secondM]) => secondM < startM);

  function simulateTrack(heightsM: number[], hasFriction: boolean, durationSec = 60): TrackState[] {
    const ready = { ...TRACK_MODEL.createState(null), heightsM, hasFriction };
    return simulateStates(
      TRACK_MODEL,
      TRACK_MODEL.applyAction(ready, { type: 'release' }),
      durationSec,
    );
  }

  test('a drop of 10 m gives 14 m/s', () => {
    const speeds = simulateTrack([10, 5, 0, 5, 10], false).map(state => state.velocityMPerSec);

    expect(Math.max(...speeds)).toBeCloseTo(14, 1);
  });

  test('a straight slope gives s = g sin θ t² / 2', () => {
    const { travelM } = simulateTrack([8, 6, 4, 2, 0], false, 2).at(-1)!;

    expect(travelM).toBeCloseTo((9.8 * Math.sin(Math.atan(0.5)) * 2 ** 2) / 2, 2);
  });

  test.each([6, 7])('a rider from 6 m never passes a hill of %i m', hillHeightM => {
    const states = simulateTrack([6, 1, hillHeightM, 2, 4], false);

    expect(states.at(-1)!.bellCount).toBe(0);
  });

  test('the curve never goes below the ground', () => {
    fc.assert(
      fc.property(randomHeightsM, heightsM => {
        const samplesM = range(0, 16, 0.1).map(xM => sampleTrack(heightsM, xM).heightM);
        expect(Math.min(...samplesM)).toBeGreaterThan(-1e-9);
      }),
      RUN_PARAMETERS,
    );
  });

  test('energy is conserved within 1% over 60 s', () => {
    fc.assert(
      fc.property(randomHeightsM, fc.boolean(), (heightsM, hasFriction) => {
        const samples = simulateTrack(heightsM, hasFriction).map(getTrackEnergiesJ);
        expect(getLargestDrift(samples, 9.8 * heightsM[0])).toBeLessThan(0.01);
      }),
      RUN_PARAMETERS,
    );
  });

  test('thermal energy is the friction force times the distance travelled', () => {
    const states = simulateTrack([10, 1, 4, 0, 8], true);
    const distanceM = states.reduce(
      (sum, state) => sum + Math.abs(state.velocityMPerSec) * TIME_STEP_SEC,
      0,
    );

    expect(states.at(-1)!.thermalJ / (TRACK_FRICTION_N * distanceM)).toBeCloseTo(1, 2);
  });

  test('friction brings the rider to rest on any track', () => {
    fc.assert(
      fc.property(randomHeightsM, heightsM => {
        expect(simulateTrack(heightsM, true).at(-1)!.phase).toBe('stopped');
      }),
      RUN_PARAMETERS,
    );
  });
});

describe('chain', () => {
  const GENERATORS = [
    { source: 'sun', converter: 'solarPanel' },
    { source: 'wind', converter: 'windmill' },
    { source: 'water', converter: 'waterWheel' },
  ] as const;
  const CHAINS = GENERATORS.flatMap(generator =>
    (['bulb', 'led', 'fan'] as const).map(device => ({ ...generator, device })),
  );

  test('efficiencies of 80% and 50% deliver 40 J of 100 J', () => {
    const account = getChainAccount({ source: 'water', converter: 'waterWheel', device: 'led' });

    expect(account?.usefulJ).toBeCloseTo(40);
  });

  test.each(CHAINS)('$source and $device account for all 100 J', chain => {
    const { usefulJ, converterLossJ, deviceLossJ } = getChainAccount(chain)!;

    expect(usefulJ + converterLossJ + deviceLossJ).toBeCloseTo(100);
  });

  test.each(CHAINS)('$source and $device deliver each of 20 blocks to a counted pile', chain => {
    const account = getChainAccount(chain)!;

    const pileSizes = countBy(range(20), index => getBlockFate(account, index).destination);

    expect(pileSizes).toEqual({ useful: account.usefulBlockCount, ...getLossBlockCounts(account) });
  });

  test('a converter that does not accept the source does not run', () => {
    const state = playActions(
      CHAIN_MODEL,
      [{ type: 'setPart', slot: 'source', part: 'sun' }, { type: 'run' }],
      'find-losses',
    );

    expect(state.phase).toBe('building');
  });

  test('a converter that does not accept the source keeps its slot active', () => {
    const state = playActions(CHAIN_MODEL, [
      { type: 'setPart', slot: 'source', part: 'sun' },
      { type: 'setPart', slot: 'converter', part: 'windmill' },
    ]);

    expect(state.activeSlot).toBe('converter');
  });
});
