import { clampNumber } from '../numbers';
import { TIME_STEP_SEC } from '../timeStep';
import { GRAVITY_M_PER_SEC2, type LabModel } from './labModel';
import { sampleTrack, TRACK_POINT_SPACING_M } from './trackCurve';

export const RIDER_MASS_KG = 1;
export const MAX_TRACK_HEIGHT_M = 10;
export const TRACK_POINT_COUNT = 5;
export const TRACK_LENGTH_M = (TRACK_POINT_COUNT - 1) * TRACK_POINT_SPACING_M;
export const TRACK_FRICTION_N = 1.2;
const RIDER_WEIGHT_N = RIDER_MASS_KG * GRAVITY_M_PER_SEC2;
const SUBSTEP_COUNT = 4;
const SUBSTEP_SEC = TIME_STEP_SEC / SUBSTEP_COUNT;
const MIN_BOUNCE_M_PER_SEC = 0.4;
/** Keeps rounding error from carrying the rider over a hill exactly as high as the start. */
const MIN_CLIMB_J = 0.001;
const GOAL_KINETIC_FRACTION = 0.98;
const GOAL_THERMAL_BLOCK_COUNT = 5;

export interface TrackState {
  phase: 'ready' | 'moving' | 'stopped';
  heightsM: number[];
  hasFriction: boolean;
  xM: number;
  /** Along the track, positive to the right. */
  velocityMPerSec: number;
  thermalJ: number;
  /** The signed distance along the track since the release. */
  travelM: number;
  peakKineticJ: number;
  bellCount: number;
}

export type TrackAction =
  | { type: 'setHeight'; pointIndex: number; heightM: number }
  | { type: 'toggleFriction' }
  | { type: 'release' }
  | { type: 'rewind' };

function getKineticJ(velocityMPerSec: number): number {
  'worklet';
  return (RIDER_MASS_KG * velocityMPerSec ** 2) / 2;
}

export function getTrackEnergiesJ(state: TrackState) {
  'worklet';
  return {
    potential: RIDER_WEIGHT_N * sampleTrack(state.heightsM, state.xM).heightM,
    kinetic: getKineticJ(state.velocityMPerSec),
    thermal: state.thermalJ,
  };
}

function createRun(heightsM: number[], hasFriction: boolean): TrackState {
  'worklet';
  return {
    phase: 'ready',
    heightsM,
    hasFriction,
    xM: 0,
    velocityMPerSec: 0,
    thermalJ: 0,
    travelM: 0,
    peakKineticJ: 0,
    bellCount: 0,
  };
}

function createState(challengeId: string | null): TrackState {
  switch (challengeId) {
    case 'all-kinetic':
      return createRun([8, 5, 4, 5, 9], false);
    case 'ring-bell':
      return createRun([6, 1, 8, 2, 4], false);
    default:
      return createRun([10, 1, 4, 0, 8], false);
  }
}

/** The second point stays below the first, so that the rider always starts on a descent. */
function setPointHeight(heightsM: number[], pointIndex: number, heightM: number): number[] {
  'worklet';
  const minHeightM = pointIndex === 0 ? 1 : 0;
  const next = [...heightsM];
  next[pointIndex] = clampNumber(Math.round(heightM), minHeightM, MAX_TRACK_HEIGHT_M);
  next[1] = Math.min(next[1]!, next[0]! - 1);
  return next;
}

function applyAction(state: TrackState, action: TrackAction): TrackState {
  'worklet';
  const { heightsM, hasFriction } = state;
  switch (action.type) {
    case 'setHeight':
      return createRun(setPointHeight(heightsM, action.pointIndex, action.heightM), hasFriction);
    case 'toggleFriction':
      return { ...state, hasFriction: !hasFriction };
    case 'release':
      return { ...createRun(heightsM, hasFriction), phase: 'moving' };
    case 'rewind':
      return createRun(heightsM, hasFriction);
  }
}

/** Stops the rider, whose last trace of kinetic energy friction turns into thermal energy. */
function stopRider(state: TrackState): TrackState {
  'worklet';
  const thermalJ = state.thermalJ + getKineticJ(state.velocityMPerSec);
  return { ...state, phase: 'stopped', velocityMPerSec: 0, thermalJ };
}

/** Both ends of the track are elastic bumpers, and the right one has a bell. */
function hitBumper(state: TrackState, isRightEnd: boolean): TrackState {
  'worklet';
  const isSlow = Math.abs(state.velocityMPerSec) < MIN_BOUNCE_M_PER_SEC;
  if (isSlow && state.hasFriction) {
    return stopRider(state);
  }
  const bellCount = state.bellCount + (isRightEnd && !isSlow ? 1 : 0);
  return { ...state, velocityMPerSec: -state.velocityMPerSec, bellCount };
}

/** Newton's second law gives the displacement, and the work-energy theorem the new speed. */
function advanceRider(state: TrackState): TrackState {
  'worklet';
  const { heightsM, xM, velocityMPerSec: velocity } = state;
  const start = sampleTrack(heightsM, xM);
  const frictionN = state.hasFriction ? TRACK_FRICTION_N : 0;
  const slopeForceN = -RIDER_WEIGHT_N * Math.sin(start.angleRad);
  const acceleration = (slopeForceN - frictionN * Math.sign(velocity)) / RIDER_MASS_KG;
  const pathM = (velocity + (acceleration * SUBSTEP_SEC) / 2) * SUBSTEP_SEC;
  const middle = sampleTrack(heightsM, xM + (pathM / 2) * Math.cos(start.angleRad));
  const nextXM = xM + pathM * Math.cos(middle.angleRad);
  if (nextXM < 0 || nextXM > TRACK_LENGTH_M) {
    return hitBumper(state, nextXM > 0);
  }

  const frictionWorkJ = frictionN * Math.abs(pathM);
  const gravityWorkJ = RIDER_WEIGHT_N * (start.heightM - sampleTrack(heightsM, nextXM).heightM);
  const kineticJ = getKineticJ(velocity) + gravityWorkJ - frictionWorkJ;
  if (kineticJ < 0 || (gravityWorkJ < 0 && kineticJ < MIN_CLIMB_J)) {
    // The turning point lies inside this substep.
    return Math.abs(slopeForceN) <= frictionN
      ? stopRider(state)
      : { ...state, velocityMPerSec: Math.sign(slopeForceN) * Math.abs(velocity) };
  }
  return {
    ...state,
    xM: nextXM,
    velocityMPerSec: Math.sign(pathM) * Math.sqrt((2 * kineticJ) / RIDER_MASS_KG),
    thermalJ: state.thermalJ + frictionWorkJ,
    travelM: state.travelM + pathM,
    peakKineticJ: Math.max(state.peakKineticJ, kineticJ),
  };
}

function stepState(state: TrackState): TrackState {
  'worklet';
  let next = state;
  for (let index = 0; index < SUBSTEP_COUNT && next.phase === 'moving'; index++) {
    next = advanceRider(next);
  }
  return next;
}

function isChallengeMet(state: TrackState, challengeId: string): boolean {
  'worklet';
  switch (challengeId) {
    case 'all-kinetic':
      return state.peakKineticJ >= GOAL_KINETIC_FRACTION * RIDER_WEIGHT_N * state.heightsM[0]!;
    case 'ring-bell':
      return state.bellCount > 0;
    default:
      // One block is the rider's potential energy at 1 m.
      return Math.round(state.thermalJ / RIDER_WEIGHT_N) >= GOAL_THERMAL_BLOCK_COUNT;
  }
}

export const TRACK_MODEL: LabModel<TrackState, TrackAction> = {
  createState,
  applyAction,
  stepState,
  isChallengeMet,
};
