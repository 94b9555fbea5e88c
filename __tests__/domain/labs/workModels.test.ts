import fc from 'fast-check';
import { CRATE_MODEL } from '../../../src/domain/labs/crateModel';
import { getHoistWorkJ, HOIST_MODEL } from '../../../src/domain/labs/hoistModel';
import { getNetTorqueNm, LEVER_MODEL } from '../../../src/domain/labs/leverModel';
import {
  getEffortN,
  getLiftFraction,
  MACHINE_MODEL,
  MACHINES,
} from '../../../src/domain/labs/machineModel';
import { playActions } from '../../../test/labSolutions';

const RUN_PARAMETERS = { seed: 6, numRuns: 30 };

describe('crate', () => {
  test('pushing with 10 N over 1 m does 10 J', () => {
    expect(playActions(CRATE_MODEL, [{ type: 'slideCrate', xM: 1 }]).workJ).toBeCloseTo(10);
  });

  test('pulling it back also does positive work', () => {
    const state = playActions(CRATE_MODEL, [
      { type: 'slideCrate', xM: 1 },
      { type: 'slideCrate', xM: 0.5 },
    ]);

    expect(state.workJ).toBeCloseTo(5);
  });

  test('lifting 20 N by 1 m does 20 J', () => {
    expect(playActions(CRATE_MODEL, [{ type: 'toggleLift' }]).workJ).toBeCloseTo(20);
  });

  test('lowering it does negative work', () => {
    const state = playActions(CRATE_MODEL, [{ type: 'toggleLift' }, { type: 'toggleLift' }]);

    expect(state.workJ).toBeCloseTo(-20);
  });

  test('the supporting force does no work on a level carry', () => {
    const state = playActions(CRATE_MODEL, [{ type: 'toggleLift' }, { type: 'slideCrate', xM: 1 }]);

    expect(state).toMatchObject({ xM: 1, forceYN: 20, workJ: 0 });
  });

  test('a force on the boulder does no work', () => {
    expect(playActions(CRATE_MODEL, [{ type: 'pushBoulder' }])).toMatchObject({
      forceXN: -20,
      workJ: 0,
    });
  });
});

describe('hoist', () => {
  test.each([
    [1, 1, 1],
    [2, 1, 2],
    [1, 2, 2],
    [2, 2, 4],
  ])('lifting %i apples by %i m does %i J', (appleCount, heightM, expectedWorkJ) => {
    const state = playActions(HOIST_MODEL, [{ type: 'drag', appleCount, heightM }]);

    expect(getHoistWorkJ(state)).toBe(expectedWorkJ);
  });

  test('another load restarts the lift from the ground', () => {
    const lifted = playActions(HOIST_MODEL, [{ type: 'setHeight', heightM: 3 }]);

    const state = HOIST_MODEL.applyAction(lifted, { type: 'setAppleCount', appleCount: 2 });

    expect(getHoistWorkJ(state)).toBe(0);
  });

  test('the same rectangle twice counts as one way', () => {
    const actions = [4, 0, 4].map(heightM => ({ type: 'setHeight' as const, heightM }));

    expect(HOIST_MODEL.isChallengeMet(playActions(HOIST_MODEL, actions), 'two-ways')).toBe(false);
  });
});

describe('lever', () => {
  test('20 kg against 10 kg, both at 1.5 m, leaves 147 N·m', () => {
    expect(getNetTorqueNm(LEVER_MODEL.createState(null))).toBeCloseTo(147);
  });

  test('twice the mass at half the distance comes to rest level', () => {
    const state = playActions(LEVER_MODEL, [{ type: 'drag', part: 'load', positionM: 2.75 }]);

    expect(state.tiltRad).toBeCloseTo(0, 2);
  });

  test('the plank comes to rest with the larger torque down, for any positions', () => {
    const drag = fc.record({
      type: fc.constant('drag' as const),
      part: fc.constantFrom('effort' as const, 'fulcrum' as const, 'load' as const),
      positionM: fc.double({ min: -1, max: 5, noNaN: true }),
    });

    fc.assert(
      fc.property(fc.array(drag, { minLength: 1, maxLength: 4 }), drags => {
        const state = playActions(LEVER_MODEL, drags);
        const visibleTiltRad = Math.abs(state.tiltRad) < 0.05 ? 0 : state.tiltRad;
        expect(Math.sign(visibleTiltRad)).toBe(Math.sign(getNetTorqueNm(state)));
      }),
      RUN_PARAMETERS,
    );
  });
});

describe('machines', () => {
  test.each([
    ['hands', 40, 1],
    ['ramp', 20, 2],
    ['fixedPulley', 40, 1],
    ['movablePulley', 20, 2],
  ] as const)(
    '%s lifts 40 N by 1 m with %i N over %i m',
    (machine, expectedForceN, expectedDistanceM) => {
      const state = playActions(MACHINE_MODEL, [
        { type: 'setMachine', machine },
        { type: 'setRampLength', lengthM: 2 },
        { type: 'move', fraction: 1 },
      ]);

      expect([getEffortN(state), state.distanceM]).toEqual([expectedForceN, expectedDistanceM]);
    },
  );

  test("the work done equals the jar's potential energy, for any machine and height", () => {
    const lengthsM = fc.double({ min: 1, max: 4, noNaN: true });
    const fractions = fc.double({ min: 0, max: 1, noNaN: true });

    fc.assert(
      fc.property(
        fc.constantFrom(...MACHINES),
        lengthsM,
        fractions,
        (machine, lengthM, fraction) => {
          const state = playActions(MACHINE_MODEL, [
            { type: 'setMachine', machine },
            { type: 'setRampLength', lengthM },
            { type: 'move', fraction },
          ]);
          expect(getEffortN(state) * state.distanceM).toBeCloseTo(40 * getLiftFraction(state));
        },
      ),
      RUN_PARAMETERS,
    );
  });

  test.each(['lift-by-ramp', 'lift-by-pulley'])(
    'the jar stays down with too little force in %s',
    challengeId => {
      const state = playActions(MACHINE_MODEL, [{ type: 'move', fraction: 1 }], challengeId);

      expect(state.distanceM).toBe(0);
    },
  );
});
