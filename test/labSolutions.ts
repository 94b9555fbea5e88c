import { CHAIN_MODEL } from '../src/domain/labs/chainModel';
import { CRATE_MODEL } from '../src/domain/labs/crateModel';
import { HOIST_MODEL } from '../src/domain/labs/hoistModel';
import type { LabModel } from '../src/domain/labs/labModel';
import { LEVER_MODEL } from '../src/domain/labs/leverModel';
import { MACHINE_MODEL } from '../src/domain/labs/machineModel';
import { SLIDE_MODEL } from '../src/domain/labs/slideModel';
import {
  SORTING_MODEL,
  type SortingAction,
  type SortingItem,
} from '../src/domain/labs/sortingModel';
import { TRACK_MODEL } from '../src/domain/labs/trackModel';
import { TIME_STEP_SEC } from '../src/domain/timeStep';

/** Long enough for the effect of any one action to finish. */
const SETTLE_DURATION_SEC = 12;

/** Returns the state after each fixed step of `durationSec`. */
export function simulateStates<State, Action>(
  model: LabModel<State, Action>,
  initialState: State,
  durationSec: number,
): State[] {
  let state = initialState;
  return Array.from({ length: Math.round(durationSec / TIME_STEP_SEC) }, () => {
    state = model.stepState(state);
    return state;
  });
}

/** Applies each action, lets it settle, and returns the final state. */
export function playActions<State, Action>(
  model: LabModel<State, Action>,
  actions: readonly NoInfer<Action>[],
  challengeId: string | null = null,
): State {
  return actions.reduce(
    (state, action) =>
      simulateStates(model, model.applyAction(state, action), SETTLE_DURATION_SEC).at(-1)!,
    model.createState(challengeId),
  );
}

function defineSolutions<State, Action>(
  model: LabModel<State, Action>,
  solutions: Record<string, NoInfer<Action>[]>,
) {
  return { model: model as unknown as LabModel<unknown, unknown>, solutions };
}

function createSortingActions(items: SortingItem[]): SortingAction[] {
  return items.flatMap((item, binIndex): SortingAction[] => [
    { type: 'select', item },
    { type: 'drop', binIndex },
  ]);
}

/** For each topic, its model and the actions that complete each challenge. */
export const LAB_SOLUTIONS = {
  t1: defineSolutions(CRATE_MODEL, {
    'push-crate': [{ type: 'slideCrate', xM: 1 }],
    'push-boulder': [{ type: 'pushBoulder' }],
    'carry-crate': [{ type: 'toggleLift' }, { type: 'slideCrate', xM: 1 }],
  }),
  t2: defineSolutions(HOIST_MODEL, {
    'three-blocks': [{ type: 'setHeight', heightM: 3 }],
    'six-blocks': [
      { type: 'setAppleCount', appleCount: 2 },
      { type: 'setHeight', heightM: 3 },
    ],
    'two-ways': [
      { type: 'setHeight', heightM: 4 },
      { type: 'setAppleCount', appleCount: 2 },
      { type: 'setHeight', heightM: 2 },
    ],
  }),
  t3: defineSolutions(LEVER_MODEL, {
    'balance-owl': [{ type: 'drag', part: 'load', positionM: 2.75 }, { type: 'release' }],
    'lift-boulder': [{ type: 'drag', part: 'fulcrum', positionM: 3 }, { type: 'release' }],
    'balance-jjirit': [{ type: 'drag', part: 'effort', positionM: 1.25 }, { type: 'release' }],
  }),
  t4: defineSolutions(MACHINE_MODEL, {
    'lift-by-hand': [{ type: 'move', fraction: 1 }],
    'lift-by-ramp': [
      { type: 'setRampLength', lengthM: 2 },
      { type: 'move', fraction: 1 },
    ],
    'lift-by-pulley': [
      { type: 'setMachine', machine: 'movablePulley' },
      { type: 'move', fraction: 1 },
    ],
  }),
  t5: defineSolutions(SORTING_MODEL, {
    'sort-lively': createSortingActions(['pinwheel', 'drum', 'sun']),
    'sort-household': createSortingActions(['pot', 'outlet']),
    'sort-stored': createSortingActions(['rock', 'spring', 'riceBall']),
  }),
  t6: defineSolutions(SLIDE_MODEL, {
    'reach-three': [{ type: 'setLevel', level: 3 }, { type: 'release' }],
    'reach-six': [
      { type: 'setMass', massKg: 2 },
      { type: 'setLevel', level: 3 },
      { type: 'release' },
    ],
    'heavy-two': [{ type: 'setLevel', level: 1 }, { type: 'release' }],
  }),
  t7: defineSolutions(TRACK_MODEL, {
    'all-kinetic': [{ type: 'setHeight', pointIndex: 2, heightM: 0 }, { type: 'release' }],
    'ring-bell': [{ type: 'setHeight', pointIndex: 2, heightM: 5 }, { type: 'release' }],
    'make-heat': [{ type: 'toggleFriction' }, { type: 'release' }],
  }),
  t8: defineSolutions(CHAIN_MODEL, {
    'solar-lamp': [
      { type: 'setPart', slot: 'source', part: 'sun' },
      { type: 'setPart', slot: 'converter', part: 'solarPanel' },
      { type: 'setPart', slot: 'device', part: 'bulb' },
      { type: 'run' },
    ],
    'brightest-lamp': [
      { type: 'setPart', slot: 'source', part: 'water' },
      { type: 'setPart', slot: 'converter', part: 'waterWheel' },
      { type: 'setPart', slot: 'device', part: 'led' },
      { type: 'run' },
    ],
    'find-losses': [
      { type: 'run' },
      { type: 'reveal', site: 'converter' },
      { type: 'reveal', site: 'device' },
    ],
  }),
};
