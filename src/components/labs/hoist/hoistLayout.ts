import { type HoistAction, type HoistState } from '../../../domain/labs/hoistModel';
import { createSegment, GROUND_Y, type Pose, type StagePoint } from '../stage/stageGeometry';

/** One cell is 1 N across and 1 m high. */
export const CELL_SIZE = 44;
export const GRID_ORIGIN = { x: 168, y: GROUND_Y };
const SHEAVE_CENTER = { x: 102, y: 34 };
export const SHEAVE_RADIUS = 16;
export const BASKET_X = SHEAVE_CENTER.x + SHEAVE_RADIUS;
/** The height of the basket's centre above its base. */
const BASKET_HALF_HEIGHT = 20;
const UNITS_PER_N = 14;
/** Keeps the corner knob on the stage at the full load. */
const KNOB_INSET = 6;

export function getBasketDragAction({ y }: StagePoint): HoistAction {
  'worklet';
  return { type: 'drag', heightM: (GROUND_Y - BASKET_HALF_HEIGHT - y) / CELL_SIZE };
}

export function getCornerDragAction({ x, y }: StagePoint): HoistAction {
  'worklet';
  const appleCount = (x - GRID_ORIGIN.x) / CELL_SIZE;
  return { type: 'drag', heightM: (GROUND_Y - y) / CELL_SIZE, appleCount };
}

export function getHoistLayout(state: HoistState) {
  'worklet';
  const { appleCount, heightM, targetHeightM } = state;
  const rise = heightM * CELL_SIZE;
  const basket = { x: BASKET_X, y: GROUND_Y - BASKET_HALF_HEIGHT - rise };
  const degul: Pose = {
    x: 48,
    y: GROUND_Y,
    rotationRad: 0.06 * Math.sin(heightM * 2 * Math.PI),
    image: heightM > 0 ? 'characters/degul-push' : 'characters/degul-hello',
  };
  return {
    basket,
    degul,
    sheave: { ...SHEAVE_CENTER, rotationRad: -rise / SHEAVE_RADIUS },
    loadRope: { from: { x: BASKET_X, y: SHEAVE_CENTER.y }, to: basket },
    pullRope: createSegment({ x: SHEAVE_CENTER.x - SHEAVE_RADIUS, y: SHEAVE_CENTER.y }, 0, 236),
    force: createSegment({ x: BASKET_X, y: basket.y - 30 }, 0, -appleCount * UNITS_PER_N),
    forceSide: createSegment({ x: GRID_ORIGIN.x, y: 320 }, appleCount * CELL_SIZE, 0),
    distance: createSegment({ x: GRID_ORIGIN.x - 12, y: GROUND_Y }, 0, -rise),
    corner: {
      x: GRID_ORIGIN.x + appleCount * CELL_SIZE - KNOB_INSET,
      y: GROUND_Y - targetHeightM * CELL_SIZE,
    },
    work: { force: appleCount, distance: heightM },
  };
}

/** Returns the basket's height in whole cells. */
export function getLevel(state: HoistState): number {
  'worklet';
  return Math.round(state.heightM);
}

export function summarizeHoist(state: HoistState) {
  'worklet';
  return {
    appleCount: state.appleCount,
    firstSolutionAppleCount: state.solutionAppleCounts[0] ?? null,
  };
}
