import { clampNumber, roundToStep } from '../numbers';
import { TIME_STEP_SEC } from '../timeStep';
import { stepTowards, type LabModel } from './labModel';

export const JAR_WEIGHT_N = 40;
export const DECK_HEIGHT_M = 1;
export const MIN_RAMP_LENGTH_M = 1.5;
export const MAX_RAMP_LENGTH_M = 2.5;
export const RAMP_STEP_M = 0.25;
export const MACHINES = ['hands', 'ramp', 'fixedPulley', 'movablePulley'] as const;
const SPEED_M_PER_SEC = 1.2;
const STRAIN_DURATION_SEC = 1;
/** A drag that gets this close to the deck finishes the lift. */
const SNAP_FRACTION = 0.9;

export type Machine = (typeof MACHINES)[number];

export interface MachineState {
  machine: Machine;
  rampLengthM: number;
  /** The largest force that the character can exert. */
  maxForceN: number;
  /** How far the effort has moved. */
  distanceM: number;
  targetDistanceM: number;
  /** Counts down after an attempt that needs more than `maxForceN`. */
  strainSec: number;
}

type MachineAction =
  | { type: 'setMachine'; machine: Machine }
  | { type: 'setRampLength'; lengthM: number }
  | { type: 'move'; fraction: number };

/** Returns the distance that the effort moves to raise the jar to the deck. */
export function getFullDistanceM({ machine, rampLengthM }: MachineState): number {
  'worklet';
  if (machine === 'ramp') {
    return rampLengthM;
  }
  return machine === 'movablePulley' ? 2 * DECK_HEIGHT_M : DECK_HEIGHT_M;
}

export function getEffortN({ machine, rampLengthM }: MachineState): number {
  'worklet';
  if (machine === 'ramp') {
    const slopeSine = DECK_HEIGHT_M / rampLengthM;
    return JAR_WEIGHT_N * slopeSine;
  }
  const supportingStrandCount = machine === 'movablePulley' ? 2 : 1;
  return JAR_WEIGHT_N / supportingStrandCount;
}

export function getLiftFraction(state: MachineState): number {
  'worklet';
  return state.distanceM / getFullDistanceM(state);
}

function createState(challengeId: string | null): MachineState {
  const challengeMachines: Record<string, Machine> = {
    'lift-by-ramp': 'ramp',
    'lift-by-pulley': 'fixedPulley',
  };
  const machine = challengeMachines[challengeId ?? ''] ?? 'hands';
  return {
    machine,
    rampLengthM: MIN_RAMP_LENGTH_M,
    maxForceN: machine === 'hands' ? JAR_WEIGHT_N : JAR_WEIGHT_N / 2,
    distanceM: 0,
    targetDistanceM: 0,
    strainSec: 0,
  };
}

function applyAction(state: MachineState, action: MachineAction): MachineState {
  'worklet';
  const lowered = { ...state, distanceM: 0, targetDistanceM: 0, strainSec: 0 };
  switch (action.type) {
    case 'setMachine':
      return { ...lowered, machine: action.machine };
    case 'setRampLength': {
      const lengthM = roundToStep(action.lengthM, RAMP_STEP_M);
      return {
        ...lowered,
        rampLengthM: clampNumber(lengthM, MIN_RAMP_LENGTH_M, MAX_RAMP_LENGTH_M),
      };
    }
    case 'move': {
      if (getEffortN(state) > state.maxForceN) {
        return { ...state, strainSec: state.strainSec || STRAIN_DURATION_SEC };
      }
      const fraction = action.fraction > SNAP_FRACTION ? 1 : Math.max(0, action.fraction);
      return { ...state, targetDistanceM: fraction * getFullDistanceM(state) };
    }
  }
}

function stepState(state: MachineState): MachineState {
  'worklet';
  if (state.strainSec > 0) {
    return { ...state, strainSec: Math.max(0, state.strainSec - TIME_STEP_SEC) };
  }
  const distanceM = stepTowards(state.distanceM, state.targetDistanceM, SPEED_M_PER_SEC);
  return distanceM === state.distanceM ? state : { ...state, distanceM };
}

function isChallengeMet(state: MachineState, challengeId: string): boolean {
  'worklet';
  const goalMachines: Record<string, Machine> = {
    'lift-by-hand': 'hands',
    'lift-by-ramp': 'ramp',
    'lift-by-pulley': 'movablePulley',
  };
  return state.machine === goalMachines[challengeId] && getLiftFraction(state) === 1;
}

export const MACHINE_MODEL: LabModel<MachineState, MachineAction> = {
  createState,
  applyAction,
  stepState,
  isChallengeMet,
};
