import {
  EFFORT_MASS_KG,
  getNetTorqueNm,
  LOAD_MASSES_KG,
  PIVOT_HEIGHT_M,
  PLANK_LENGTH_M,
  type LeverState,
} from '../../../domain/labs/leverModel';
import { createSegment, GROUND_Y, type Pose, type StagePoint } from '../stage/stageGeometry';

export const UNITS_PER_M = 80;
export const PLANK_LEFT_X = 20;
const PLANK_THICKNESS = 16;
const PIVOT_Y = GROUND_Y - PIVOT_HEIGHT_M * UNITS_PER_M;
const UNITS_PER_KG = 3.4;
const LABEL_DROP = 30;
/** The height above the plank at which a weight arrow ends. */
const ARROW_CLEARANCE = 96;

/** Returns the point at `positionM` along the tilted plank, `offset` stage units above its base. */
function getPlankPoint(state: LeverState, positionM: number, offset: number): Pose {
  'worklet';
  const { fulcrum } = state.positionsM;
  const arm = (positionM - fulcrum) * UNITS_PER_M;
  const cosine = Math.cos(state.tiltRad);
  const sine = Math.sin(state.tiltRad);
  return {
    x: PLANK_LEFT_X + fulcrum * UNITS_PER_M + arm * cosine + offset * sine,
    y: PIVOT_Y + arm * sine - offset * cosine,
    rotationRad: state.tiltRad,
  };
}

function getWeightArrow(base: StagePoint, massKg: number) {
  'worklet';
  const length = massKg * UNITS_PER_KG;
  return createSegment({ x: base.x, y: base.y - ARROW_CLEARANCE - length }, 0, length);
}

export function getLeverLayout(state: LeverState) {
  'worklet';
  const { effort, fulcrum, load } = state.positionsM;
  const torqueNm = getNetTorqueNm(state);
  const effortBase = getPlankPoint(state, effort, PLANK_THICKNESS - 2);
  const loadBase = getPlankPoint(state, load, PLANK_THICKNESS - 2);
  const degul: Pose = {
    ...effortBase,
    image: torqueNm > 0 ? 'characters/degul-oops' : 'characters/degul-cheer',
  };
  const plankCenter = getPlankPoint(state, fulcrum, PLANK_THICKNESS / 2);
  const { x: pivotX } = getPlankPoint(state, fulcrum, 0);
  return {
    plank: getPlankPoint(state, PLANK_LENGTH_M / 2, PLANK_THICKNESS / 2),
    degul,
    loadBase,
    effort: getPlankPoint(state, effort, 50),
    load: getPlankPoint(state, load, 50),
    effortLabel: { x: effortBase.x, y: effortBase.y + LABEL_DROP },
    loadLabel: { x: loadBase.x, y: loadBase.y + LABEL_DROP },
    fulcrum: { x: pivotX, y: GROUND_Y - 18 },
    effortArrow: getWeightArrow(effortBase, EFFORT_MASS_KG),
    loadArrow: getWeightArrow(loadBase, LOAD_MASSES_KG[state.load]),
    effortArm: { from: plankCenter, to: getPlankPoint(state, effort, PLANK_THICKNESS / 2) },
    loadArm: { from: plankCenter, to: getPlankPoint(state, load, PLANK_THICKNESS / 2) },
  };
}

export function getBalance(state: LeverState) {
  'worklet';
  const torqueNm = getNetTorqueNm(state);
  if (torqueNm === 0) {
    return 'balanced';
  }
  return torqueNm > 0 ? 'rightDown' : 'leftDown';
}

export function summarizeLever({ load }: LeverState) {
  'worklet';
  return { load };
}
