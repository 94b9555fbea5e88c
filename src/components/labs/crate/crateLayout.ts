import { PATH_LENGTH_M, type CrateAction, type CrateState } from '../../../domain/labs/crateModel';
import { createSegment, GROUND_Y, type Pose, type StagePoint } from '../stage/stageGeometry';

const UNITS_PER_M = 104;
const UNITS_PER_N = 3.8;
const CRATE_HALF_SIDE = 40;
const ARM_REACH = 90;
const WORK_BLOCK_J = 2.5;
export const CRATE_START = { x: 212, y: GROUND_Y - CRATE_HALF_SIDE };
export const BOULDER_BASE = { x: 52, y: GROUND_Y };
const BOULDER_CENTER = { x: BOULDER_BASE.x, y: 240 };
export const FLAG_BASE = { x: CRATE_START.x + PATH_LENGTH_M * UNITS_PER_M, y: GROUND_Y - 8 };

function getCrateCenter(xM: number, heightM: number): StagePoint {
  'worklet';
  return { x: CRATE_START.x + xM * UNITS_PER_M, y: CRATE_START.y - heightM * UNITS_PER_M };
}

export function getCrateDragAction({ x, y }: StagePoint): CrateAction {
  'worklet';
  const xM = (x - CRATE_START.x) / UNITS_PER_M;
  return { type: 'moveCrate', xM, heightM: (CRATE_START.y - y) / UNITS_PER_M };
}

function getDegulPose(state: CrateState, crate: StagePoint): Pose {
  'worklet';
  if (state.activity === 'strain') {
    const x = 150 + 2 * Math.sin(state.strainSec * 40);
    return { x, y: GROUND_Y, isMirrored: true, image: 'characters/degul-push' };
  }
  const groundImage =
    state.activity === 'slide' ? 'characters/degul-push' : 'characters/degul-hello';
  return {
    // He steps under the crate as it rises.
    x: crate.x - ARM_REACH * (1 - state.heightM ** 2),
    y: GROUND_Y,
    rotationRad: 0.05 * Math.sin(state.xM * 20),
    image: state.heightM > 0 ? 'labs/degul-lift' : groundImage,
  };
}

function getForceOrigin(state: CrateState, crate: StagePoint): StagePoint {
  'worklet';
  if (state.activity === 'strain') {
    return { x: 96, y: BOULDER_CENTER.y };
  }
  return state.activity === 'slide'
    ? { x: crate.x - Math.sign(state.forceXN) * 16, y: crate.y }
    : crate;
}

export function getCrateLayout(state: CrateState) {
  'worklet';
  const crate = getCrateCenter(state.xM, state.heightM);
  const start = getCrateCenter(state.startXM, state.startHeightM);
  const force = createSegment(
    getForceOrigin(state, crate),
    state.forceXN * UNITS_PER_N,
    -state.forceYN * UNITS_PER_N,
  );
  const forceLabel =
    state.forceYN > 0
      ? { x: force.to.x - 36, y: force.to.y + 16 }
      : { x: (force.from.x + force.to.x) / 2, y: force.to.y - 30 };
  const isVertical = state.activity === 'lift' || state.activity === 'lower';
  const distanceStart = isVertical
    ? { x: start.x + CRATE_HALF_SIDE + 2, y: start.y }
    : { x: start.x, y: 316 };
  return {
    crate,
    start: { ...start, isHidden: start.x === crate.x && start.y === crate.y },
    degul: getDegulPose(state, crate),
    boulder: BOULDER_CENTER,
    force,
    forceLabel: { ...forceLabel, isHidden: state.activity === 'rest' },
    distance: createSegment(distanceStart, crate.x - start.x, crate.y - start.y),
    work: { force: Math.max(0, state.workJ) / WORK_BLOCK_J, distance: 1 },
  };
}

export function summarizeCrate(state: CrateState) {
  'worklet';
  return {
    activity: state.activity,
    isRaised: state.targetHeightM > 0,
  };
}
