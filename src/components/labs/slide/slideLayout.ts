import {
  getBoxMark,
  getSlideEnergiesJ,
  LEVEL_HEIGHT_M,
  MARK_SPACING_M,
  sampleSlide,
  type SlideState,
} from '../../../domain/labs/slideModel';
import { createSegment, GROUND_Y, type Pose } from '../stage/stageGeometry';

const UNITS_PER_M = 30;
const BALL_RADIUS = 22;
const BOX_HALF_SIDE = 22;
const PUSH_ARROW_LENGTH = 44;
/** The ball's centre at the bottom of the slide. */
const SLIDE_END = { x: 146, y: GROUND_Y - BALL_RADIUS };
const BOX_START_X = SLIDE_END.x + BALL_RADIUS + BOX_HALF_SIDE;

export function getDragLevel(y: number): number {
  'worklet';
  return (SLIDE_END.y - y) / UNITS_PER_M / LEVEL_HEIGHT_M;
}

export function getMarkX(mark: number): number {
  return BOX_START_X + mark * MARK_SPACING_M * UNITS_PER_M;
}

export function getSlideLayout(state: SlideState) {
  'worklet';
  const { heightM, runM, angleRad } = sampleSlide(state.positionM);
  const boxShift = Math.max(0, state.positionM) * UNITS_PER_M;
  const ball: Pose = {
    x: SLIDE_END.x - runM * UNITS_PER_M + boxShift,
    y: SLIDE_END.y - heightM * UNITS_PER_M,
    rotationRad: angleRad / 3,
  };
  const isPushing = state.phase === 'moving' && state.positionM > 0;
  const box = { x: BOX_START_X + boxShift, y: GROUND_Y - BOX_HALF_SIDE };
  return {
    ball,
    box,
    push: createSegment({ x: box.x - 22, y: box.y - 38 }, isPushing ? PUSH_ARROW_LENGTH : 0, 0),
    distance: createSegment({ x: BOX_START_X, y: GROUND_Y + 6 }, boxShift, 0),
    energiesJ: getSlideEnergiesJ(state),
    blockCount: state.massKg * Math.round(state.startLevel),
  };
}

export function summarizeSlide(state: SlideState) {
  'worklet';
  return {
    massKg: state.massKg,
    level: Math.round(state.startLevel),
    goalMark: state.goalMark,
    hasHitBox: state.positionM > 0,
    stopMark: state.phase === 'stopped' ? getBoxMark(state) : null,
  };
}
