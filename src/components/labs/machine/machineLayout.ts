import {
  DECK_HEIGHT_M,
  getEffortN,
  getFullDistanceM,
  getLiftFraction,
  JAR_WEIGHT_N,
  type MachineState,
} from '../../../domain/labs/machineModel';
import {
  createSegment,
  getSegmentAngleRad,
  GROUND_Y,
  interpolatePoint,
  type Pose,
  type Segment,
  type StagePoint,
} from '../stage/stageGeometry';

const UNITS_PER_M = 80;
export const DECK_EDGE = { x: 274, y: GROUND_Y - DECK_HEIGHT_M * UNITS_PER_M };
export const FORCE_CELL_N = 10;
export const CELL_SIZE = 34;
export const GRAPH_ORIGIN = { x: 32, y: 138 };
export const SHEAVE_RADIUS = 16;
const UNITS_PER_N = 2.1;
const JAR_X = 242;
const JAR_HALF_HEIGHT = 24;
const BRANCH_Y = 48;
const SHEAVE_Y = 66;
const GRIP_START_Y = 100;

/** Returns the width of `forceN` on the graph. */
export function getForceWidth(forceN: number): number {
  'worklet';
  return (forceN / FORCE_CELL_N) * CELL_SIZE;
}

export function getRampFoot(rampLengthM: number): StagePoint {
  'worklet';
  const runM = Math.sqrt(rampLengthM ** 2 - DECK_HEIGHT_M ** 2);
  return { x: DECK_EDGE.x - runM * UNITS_PER_M, y: GROUND_Y };
}

export function getRampLengthM(footX: number): number {
  'worklet';
  return Math.hypot(Math.max(0, DECK_EDGE.x - footX) / UNITS_PER_M, DECK_HEIGHT_M);
}

function getFixedSheaveX({ machine }: MachineState): number {
  'worklet';
  return JAR_X - SHEAVE_RADIUS * (machine === 'movablePulley' ? 2 : 1);
}

/** Returns the path of the point where the effort acts: the jar itself, or a grip on the rope. */
export function getEffortPath(state: MachineState): Segment {
  'worklet';
  const length = getFullDistanceM(state) * UNITS_PER_M;
  switch (state.machine) {
    case 'hands':
      return createSegment({ x: JAR_X, y: GROUND_Y - JAR_HALF_HEIGHT }, 0, -length);
    case 'ramp': {
      const foot = getRampFoot(state.rampLengthM);
      const from = { x: foot.x, y: foot.y - JAR_HALF_HEIGHT };
      return createSegment(from, DECK_EDGE.x - foot.x, DECK_EDGE.y - foot.y);
    }
    default:
      return createSegment(
        { x: getFixedSheaveX(state) - SHEAVE_RADIUS, y: GRIP_START_Y },
        0,
        length,
      );
  }
}

function getDegulPose(state: MachineState, effort: StagePoint): Pose {
  'worklet';
  const fraction = getLiftFraction(state);
  const rotationRad = 0.05 * Math.sin(state.distanceM * 18 + state.strainSec * 40);
  const image = state.strainSec > 0 ? 'characters/degul-oops' : 'characters/degul-push';
  if (state.machine === 'hands') {
    const x = JAR_X - 62 * (1 - fraction ** 2);
    return { x, y: GROUND_Y, image: fraction > 0 ? 'labs/degul-lift' : 'characters/degul-push' };
  }
  if (state.machine === 'ramp') {
    const foot = getRampFoot(state.rampLengthM);
    const x = effort.x - 58;
    const rampFraction = Math.max(0, (x - foot.x) / (DECK_EDGE.x - foot.x));
    const { y } = interpolatePoint({ from: foot, to: DECK_EDGE }, rampFraction);
    return { x, y, rotationRad, image };
  }
  return { x: effort.x - 40, y: GROUND_Y, rotationRad, image };
}

export function getMachineLayout(state: MachineState) {
  'worklet';
  const path = getEffortPath(state);
  const fraction = getLiftFraction(state);
  const effort = interpolatePoint(path, fraction);
  const effortN = getEffortN(state);
  const angleRad = getSegmentAngleRad(path);
  const isRamp = state.machine === 'ramp';
  const jarY = GROUND_Y - JAR_HALF_HEIGHT - fraction * DECK_HEIGHT_M * UNITS_PER_M;
  const jar = { x: isRamp ? effort.x : JAR_X, y: jarY, rotationRad: isRamp ? angleRad : 0 };
  const sheaveX = getFixedSheaveX(state);
  const ropeTurnRad = (-state.distanceM * UNITS_PER_M) / SHEAVE_RADIUS;
  const hookY = jarY - JAR_HALF_HEIGHT - (state.machine === 'movablePulley' ? 14 : -6);
  const arrowStart = isRamp ? { x: effort.x - 10, y: effort.y - 42 } : effort;
  const distanceOffset = isRamp
    ? { x: 6, y: 42 }
    : { x: state.machine === 'hands' ? 34 : 14, y: 0 };
  return {
    jar,
    effort,
    degul: getDegulPose(state, effort),
    rampFoot: { x: getRampFoot(state.rampLengthM).x, y: 320 },
    fixedSheave: { x: sheaveX, y: SHEAVE_Y, rotationRad: ropeTurnRad },
    movableSheave: { x: JAR_X, y: hookY, rotationRad: -ropeTurnRad / 2 },
    pullRope: createSegment({ x: sheaveX - SHEAVE_RADIUS, y: SHEAVE_Y }, 0, GROUND_Y - SHEAVE_Y),
    loadRope: createSegment({ x: sheaveX + SHEAVE_RADIUS, y: SHEAVE_Y }, 0, hookY - SHEAVE_Y),
    anchorRope: createSegment({ x: JAR_X + SHEAVE_RADIUS, y: BRANCH_Y }, 0, hookY - BRANCH_Y),
    force: createSegment(
      state.machine === 'hands' ? { x: JAR_X, y: jarY - JAR_HALF_HEIGHT } : arrowStart,
      Math.cos(angleRad) * effortN * UNITS_PER_N,
      Math.sin(angleRad) * effortN * UNITS_PER_N,
    ),
    distance: createSegment(
      { x: path.from.x + distanceOffset.x, y: path.from.y + distanceOffset.y },
      effort.x - path.from.x,
      effort.y - path.from.y,
    ),
    work: { force: effortN / FORCE_CELL_N, distance: state.distanceM },
    graphForce: createSegment(
      { x: GRAPH_ORIGIN.x, y: GRAPH_ORIGIN.y + 12 },
      getForceWidth(effortN),
      0,
    ),
    graphDistance: createSegment(
      { x: GRAPH_ORIGIN.x - 11, y: GRAPH_ORIGIN.y },
      0,
      -state.distanceM * CELL_SIZE,
    ),
  };
}

export function countWorkBlocks(state: MachineState): number {
  'worklet';
  return Math.floor((getLiftFraction(state) * JAR_WEIGHT_N * DECK_HEIGHT_M) / FORCE_CELL_N);
}

export function summarizeMachine(state: MachineState) {
  'worklet';
  return {
    machine: state.machine,
    rampLengthM: state.rampLengthM,
    effortN: getEffortN(state),
    fullDistanceM: getFullDistanceM(state),
    maxForceN: state.maxForceN,
    isStraining: state.strainSec > 0,
    isTooHeavy: getEffortN(state) > state.maxForceN,
    isLifted: getLiftFraction(state) === 1,
  };
}
