import { clampNumber } from '../numbers';
import { TIME_STEP_SEC } from '../timeStep';
import { stepTowards, type LabModel } from './labModel';

const CRATE_WEIGHT_N = 20;
const CRATE_FRICTION_N = 10;
const BOULDER_PUSH_N = 20;
const CARRY_HEIGHT_M = 1;
export const PATH_LENGTH_M = 1;
const SPEED_M_PER_SEC = 1;
const GOAL_DISTANCE_M = 0.85;
const STRAIN_GOAL_SEC = 1;
const STRAIN_DURATION_SEC = 1.8;

type CrateActivity = 'rest' | 'slide' | 'lift' | 'lower' | 'carry' | 'strain';

export interface CrateState {
  xM: number;
  heightM: number;
  targetXM: number;
  targetHeightM: number;
  /** The latest activity. It and the measurements below persist until another one starts. */
  activity: CrateActivity;
  startXM: number;
  startHeightM: number;
  forceXN: number;
  forceYN: number;
  workJ: number;
  strainSec: number;
}

export type CrateAction =
  | { type: 'moveCrate'; xM: number; heightM: number }
  | { type: 'slideCrate'; xM: number }
  | { type: 'toggleLift' }
  | { type: 'pushBoulder' };

function createState(): CrateState {
  return {
    xM: 0,
    heightM: 0,
    targetXM: 0,
    targetHeightM: 0,
    activity: 'rest',
    startXM: 0,
    startHeightM: 0,
    forceXN: 0,
    forceYN: 0,
    workJ: 0,
    strainSec: 0,
  };
}

/** Restarts the measurements, unless the same activity continues with the same force. */
function startActivity(
  state: CrateState,
  activity: CrateActivity,
  forceXN: number,
  forceYN: number,
): CrateState {
  'worklet';
  if (state.activity === activity && state.forceXN === forceXN) {
    return state;
  }
  const origin = { startXM: state.xM, startHeightM: state.heightM };
  return { ...state, ...origin, activity, forceXN, forceYN, workJ: 0, strainSec: 0 };
}

function displaceCrate(state: CrateState, xM: number, heightM: number): CrateState {
  'worklet';
  const workJ = state.forceXN * (xM - state.xM) + state.forceYN * (heightM - state.heightM);
  return { ...state, xM, heightM, workJ: state.workJ + workJ };
}

function applyAction(state: CrateState, action: CrateAction): CrateState {
  'worklet';
  switch (action.type) {
    case 'moveCrate':
      return {
        ...state,
        targetXM: clampNumber(action.xM, 0, PATH_LENGTH_M),
        targetHeightM: action.heightM > CARRY_HEIGHT_M / 2 ? CARRY_HEIGHT_M : 0,
      };
    case 'slideCrate':
      return { ...state, targetXM: clampNumber(action.xM, 0, PATH_LENGTH_M) };
    case 'toggleLift':
      return { ...state, targetHeightM: CARRY_HEIGHT_M - state.targetHeightM };
    case 'pushBoulder': {
      // A raised crate must be put down first, which frees the hands.
      const stopped = { ...state, targetXM: state.xM, targetHeightM: 0 };
      if (state.heightM > 0) {
        return stopped;
      }
      const straining = startActivity(stopped, 'strain', -BOULDER_PUSH_N, 0);
      return state.strainSec >= STRAIN_DURATION_SEC ? { ...straining, strainSec: 0 } : straining;
    }
  }
}

/** The crate moves along one axis at a time at a steady speed, so the forces on it balance. */
function stepState(state: CrateState): CrateState {
  'worklet';
  if (state.heightM !== state.targetHeightM) {
    const activity = state.targetHeightM > state.heightM ? 'lift' : 'lower';
    const heightM = stepTowards(state.heightM, state.targetHeightM, SPEED_M_PER_SEC);
    return displaceCrate(startActivity(state, activity, 0, CRATE_WEIGHT_N), state.xM, heightM);
  }
  if (state.xM !== state.targetXM) {
    const moving =
      state.heightM > 0
        ? startActivity(state, 'carry', 0, CRATE_WEIGHT_N)
        : startActivity(state, 'slide', Math.sign(state.targetXM - state.xM) * CRATE_FRICTION_N, 0);
    const xM = stepTowards(state.xM, state.targetXM, SPEED_M_PER_SEC);
    return displaceCrate(moving, xM, state.heightM);
  }
  if (state.activity === 'strain' && state.strainSec < STRAIN_DURATION_SEC) {
    return { ...state, strainSec: state.strainSec + TIME_STEP_SEC };
  }
  return state;
}

function isChallengeMet(state: CrateState, challengeId: string): boolean {
  'worklet';
  const isAtGoal = state.xM >= GOAL_DISTANCE_M && state.xM > state.startXM;
  switch (challengeId) {
    case 'push-crate':
      return state.activity === 'slide' && isAtGoal;
    case 'push-boulder':
      return state.strainSec >= STRAIN_GOAL_SEC;
    default:
      return state.activity === 'carry' && isAtGoal;
  }
}

export const CRATE_MODEL: LabModel<CrateState, CrateAction> = {
  createState,
  applyAction,
  stepState,
  isChallengeMet,
};
