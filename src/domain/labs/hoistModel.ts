import { clampNumber } from '../numbers';
import { stepTowards, type LabModel } from './labModel';

export const APPLE_WEIGHT_N = 1;
export const MAX_APPLE_COUNT = 4;
export const MAX_HOIST_HEIGHT_M = 4;
const SPEED_M_PER_SEC = 4;
export const TWO_WAYS_WORK_J = 4;

export interface HoistState {
  appleCount: number;
  heightM: number;
  targetHeightM: number;
  isHeld: boolean;
  /** The apple counts with which a finished lift has done `TWO_WAYS_WORK_J` of work. */
  solutionAppleCounts: number[];
}

export type HoistAction =
  | { type: 'drag'; heightM: number; appleCount?: number }
  | { type: 'release' }
  | { type: 'setHeight'; heightM: number }
  | { type: 'setAppleCount'; appleCount: number };

export function getHoistWorkJ(state: HoistState): number {
  'worklet';
  return state.appleCount * APPLE_WEIGHT_N * state.heightM;
}

function createState(): HoistState {
  return { appleCount: 1, heightM: 0, targetHeightM: 0, isHeld: false, solutionAppleCounts: [] };
}

/** Another load starts from the ground, so the work shown is always that of one whole lift. */
function setAppleCount(state: HoistState, requestedCount: number): HoistState {
  'worklet';
  const appleCount = clampNumber(Math.round(requestedCount), 1, MAX_APPLE_COUNT);
  return appleCount === state.appleCount ? state : { ...state, appleCount, heightM: 0 };
}

function setTargetHeight(state: HoistState, heightM: number, isHeld: boolean): HoistState {
  'worklet';
  return { ...state, isHeld, targetHeightM: clampNumber(heightM, 0, MAX_HOIST_HEIGHT_M) };
}

function applyAction(state: HoistState, action: HoistAction): HoistState {
  'worklet';
  switch (action.type) {
    case 'drag': {
      const loaded = setAppleCount(state, action.appleCount ?? state.appleCount);
      return setTargetHeight(loaded, action.heightM, true);
    }
    case 'release':
      return setTargetHeight(state, Math.round(state.targetHeightM), false);
    case 'setHeight':
      return setTargetHeight(state, action.heightM, false);
    case 'setAppleCount':
      return setAppleCount(state, action.appleCount);
  }
}

function hasFinishedWork(state: HoistState, workJ: number): boolean {
  'worklet';
  return !state.isHeld && state.heightM === state.targetHeightM && getHoistWorkJ(state) === workJ;
}

function stepState(state: HoistState): HoistState {
  'worklet';
  const { heightM, targetHeightM, appleCount, solutionAppleCounts } = state;
  if (heightM !== targetHeightM) {
    return { ...state, heightM: stepTowards(heightM, targetHeightM, SPEED_M_PER_SEC) };
  }
  if (hasFinishedWork(state, TWO_WAYS_WORK_J) && !solutionAppleCounts.includes(appleCount)) {
    return { ...state, solutionAppleCounts: [...solutionAppleCounts, appleCount] };
  }
  return state;
}

function isChallengeMet(state: HoistState, challengeId: string): boolean {
  'worklet';
  switch (challengeId) {
    case 'three-blocks':
      return state.appleCount === 1 && hasFinishedWork(state, 3);
    case 'six-blocks':
      return hasFinishedWork(state, 6);
    default:
      return state.solutionAppleCounts.length >= 2;
  }
}

export const HOIST_MODEL: LabModel<HoistState, HoistAction> = {
  createState,
  applyAction,
  stepState,
  isChallengeMet,
};
