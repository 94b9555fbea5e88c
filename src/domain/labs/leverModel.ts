import { clampNumber, roundToStep } from '../numbers';
import { TIME_STEP_SEC } from '../timeStep';
import { GRAVITY_M_PER_SEC2, type LabModel } from './labModel';

export const PLANK_LENGTH_M = 4;
export const PIVOT_HEIGHT_M = 0.7;
export const LEVER_STEP_M = 0.25;
export const EFFORT_MASS_KG = 10;
export const LOAD_MASSES_KG = { owl: 20, boulder: 30, jjirit: 5 } as const;
const MIN_ARM_M = 0.5;
const MAX_TILT_RAD = 0.3;
/** How far the combined centre of mass is taken to be below the pivot, as on a beam balance. */
const BALANCE_DEPTH_M = 0.25;
const STIFFNESS_PER_SEC2 = 40;
const DAMPING_PER_SEC = 8;
const REST_TOLERANCE = 0.004;

export type LeverLoad = keyof typeof LOAD_MASSES_KG;
export type LeverPart = 'effort' | 'fulcrum' | 'load';

export interface LeverState {
  /** Measured along the plank from its left end, which is the effort's side. */
  positionsM: Record<LeverPart, number>;
  load: LeverLoad;
  /** Positive when the load's side is down. */
  tiltRad: number;
  tiltRadPerSec: number;
  isHeld: boolean;
}

type LeverAction =
  | { type: 'drag'; part: LeverPart; positionM: number }
  | { type: 'release' }
  | { type: 'shift'; part: LeverPart; direction: number }
  | { type: 'setLoad'; load: LeverLoad };

export function getArmsM({ positionsM }: LeverState) {
  'worklet';
  return {
    effort: positionsM.fulcrum - positionsM.effort,
    load: positionsM.load - positionsM.fulcrum,
  };
}

/** Positive when it turns the load's side down. */
export function getNetTorqueNm(state: LeverState): number {
  'worklet';
  const armsM = getArmsM(state);
  const momentKgM = LOAD_MASSES_KG[state.load] * armsM.load - EFFORT_MASS_KG * armsM.effort;
  return momentKgM * GRAVITY_M_PER_SEC2;
}

/** Stops the plank where either end meets the ground. */
function limitTilt(state: LeverState, tiltRad: number): number {
  'worklet';
  const { fulcrum } = state.positionsM;
  const leftLimitRad = Math.asin(Math.min(1, PIVOT_HEIGHT_M / fulcrum));
  const rightLimitRad = Math.asin(Math.min(1, PIVOT_HEIGHT_M / (PLANK_LENGTH_M - fulcrum)));
  return clampNumber(
    tiltRad,
    -Math.min(MAX_TILT_RAD, leftLimitRad),
    Math.min(MAX_TILT_RAD, rightLimitRad),
  );
}

function getRestTiltRad(state: LeverState): number {
  'worklet';
  const weightN = (EFFORT_MASS_KG + LOAD_MASSES_KG[state.load]) * GRAVITY_M_PER_SEC2;
  return limitTilt(state, Math.atan(getNetTorqueNm(state) / (weightN * BALANCE_DEPTH_M)));
}

function createState(challengeId: string | null): LeverState {
  const challengeLoads: Record<string, LeverLoad> = {
    'lift-boulder': 'boulder',
    'balance-jjirit': 'jjirit',
  };
  const state: LeverState = {
    positionsM: { effort: 0.5, fulcrum: 2, load: 3.5 },
    load: challengeLoads[challengeId ?? ''] ?? 'owl',
    tiltRad: 0,
    tiltRadPerSec: 0,
    isHeld: false,
  };
  return { ...state, tiltRad: getRestTiltRad(state) };
}

function movePart(state: LeverState, part: LeverPart, positionM: number): LeverState {
  'worklet';
  const { effort, fulcrum, load } = state.positionsM;
  const { min, max } = {
    effort: { min: LEVER_STEP_M, max: fulcrum - MIN_ARM_M },
    fulcrum: { min: effort + MIN_ARM_M, max: load - MIN_ARM_M },
    load: { min: fulcrum + MIN_ARM_M, max: PLANK_LENGTH_M - LEVER_STEP_M },
  }[part];
  const snappedM = clampNumber(roundToStep(positionM, LEVER_STEP_M), min, max);
  return { ...state, positionsM: { ...state.positionsM, [part]: snappedM } };
}

function applyAction(state: LeverState, action: LeverAction): LeverState {
  'worklet';
  switch (action.type) {
    case 'drag':
      return { ...movePart(state, action.part, action.positionM), isHeld: true };
    case 'release':
      return { ...state, isHeld: false };
    case 'shift': {
      const positionM = state.positionsM[action.part] + action.direction * LEVER_STEP_M;
      return movePart(state, action.part, positionM);
    }
    case 'setLoad':
      return { ...state, load: action.load };
  }
}

function isAtRest(state: LeverState): boolean {
  'worklet';
  const offsetRad = getRestTiltRad(state) - state.tiltRad;
  return Math.abs(offsetRad) < REST_TOLERANCE && Math.abs(state.tiltRadPerSec) < REST_TOLERANCE;
}

function stepState(state: LeverState): LeverState {
  'worklet';
  if (isAtRest(state)) {
    return state;
  }
  const acceleration =
    STIFFNESS_PER_SEC2 * (getRestTiltRad(state) - state.tiltRad) -
    DAMPING_PER_SEC * state.tiltRadPerSec;
  const tiltRadPerSec = state.tiltRadPerSec + acceleration * TIME_STEP_SEC;
  const freeTiltRad = state.tiltRad + tiltRadPerSec * TIME_STEP_SEC;
  const tiltRad = limitTilt(state, freeTiltRad);
  return { ...state, tiltRad, tiltRadPerSec: tiltRad === freeTiltRad ? tiltRadPerSec : 0 };
}

function isChallengeMet(state: LeverState, challengeId: string): boolean {
  'worklet';
  const torqueNm = getNetTorqueNm(state);
  const hasGoalTorque = challengeId === 'lift-boulder' ? torqueNm < 0 : torqueNm === 0;
  return hasGoalTorque && !state.isHeld && isAtRest(state);
}

export const LEVER_MODEL: LabModel<LeverState, LeverAction> = {
  createState,
  applyAction,
  stepState,
  isChallengeMet,
};
