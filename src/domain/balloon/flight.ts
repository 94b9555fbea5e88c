import { clampNumber } from '../numbers';
import type { Point } from '../oscillation';
import { TIME_STEP_SEC } from '../timeStep';
import { BALLOON_SIZE, isTouching } from './hitAreas';
import type { BalloonConfig, FlightPhase, FlightState } from './types';
import { getWind, getWindLayerIndex } from './wind';

export const LIFE_COUNT = 3;
export const INVULNERABILITY_SEC = 1.5;
export const SKY_HEIGHT = 12;
export const MAX_ALTITUDE = SKY_HEIGHT - BALLOON_SIZE.height;
export const MAX_VERTICAL_SPEED = 2.6;

/** A basket inside this box around the landing pad is guided down onto it. */
export const LANDING_ZONE = { halfWidth: 1.9, below: 0.4, above: 1.5 } as const;
const MISSED_GOAL_DISTANCE = 3.5;

/** The fractions of the remaining difference that one step removes. */
const WIND_RESPONSE = 0.06;
const GLIDE_RESPONSE = 0.05;
const ARRIVAL_DISTANCE = 0.02;

export const INITIAL_FLIGHT: FlightState = {
  phase: 'ready',
  timeSec: 0,
  x: 0,
  y: 0,
  velocityX: 0,
  velocityY: 0,
  lifeCount: LIFE_COUNT,
  invulnerableSec: 0,
  contactIndex: -1,
};

function moveBalloon(config: BalloonConfig, state: FlightState, isHeating: boolean): FlightState {
  'worklet';
  const acceleration = isHeating ? config.acceleration : -config.acceleration;
  const velocityY = clampNumber(
    state.velocityY + acceleration * TIME_STEP_SEC,
    -MAX_VERTICAL_SPEED,
    MAX_VERTICAL_SPEED,
  );
  const y = clampNumber(state.y + velocityY * TIME_STEP_SEC, 0, MAX_ALTITUDE);
  // Friction holds a basket that stands on the ground.
  const wind = y > 0 ? getWind(config, getWindLayerIndex(config, y), state.timeSec) : 0;
  const velocityX = state.velocityX + (wind - state.velocityX) * WIND_RESPONSE;
  return {
    ...state,
    x: Math.max(0, state.x + velocityX * TIME_STEP_SEC),
    y,
    velocityX,
    velocityY: y > 0 && y < MAX_ALTITUDE ? velocityY : 0,
  };
}

function applyContacts({ obstacles }: BalloonConfig, state: FlightState): FlightState {
  'worklet';
  const previousObstacle = obstacles[state.contactIndex];
  const isStillTouching = previousObstacle && isTouching(state, previousObstacle, state.timeSec);
  const lastingIndex = isStillTouching ? state.contactIndex : -1;
  const newIndex = obstacles.findIndex(
    (obstacle, index) => index !== lastingIndex && isTouching(state, obstacle, state.timeSec),
  );
  if (newIndex === -1 || state.invulnerableSec > 0) {
    return { ...state, contactIndex: lastingIndex };
  }
  return {
    ...state,
    phase: state.lifeCount > 1 ? 'flying' : 'failed',
    lifeCount: state.lifeCount - 1,
    invulnerableSec: INVULNERABILITY_SEC,
    contactIndex: newIndex,
  };
}

function applyGoal({ goal }: BalloonConfig, state: FlightState): FlightState {
  'worklet';
  const isInLandingZone =
    Math.abs(state.x - goal.x) <= LANDING_ZONE.halfWidth &&
    state.y >= goal.y - LANDING_ZONE.below &&
    state.y <= goal.y + LANDING_ZONE.above;
  if (isInLandingZone) {
    return { ...state, phase: 'landing' };
  }
  return state.x > goal.x + MISSED_GOAL_DISTANCE ? { ...state, phase: 'returning' } : state;
}

function glideTo(state: FlightState, target: Point, arrivalPhase: FlightPhase): FlightState {
  'worklet';
  const resting = { ...state, velocityX: 0, velocityY: 0 };
  if (Math.hypot(target.x - state.x, target.y - state.y) < ARRIVAL_DISTANCE) {
    return { ...resting, x: target.x, y: target.y, phase: arrivalPhase };
  }
  return {
    ...resting,
    x: state.x + (target.x - state.x) * GLIDE_RESPONSE,
    y: state.y + (target.y - state.y) * GLIDE_RESPONSE,
  };
}

/** Advances the flight by one `TIME_STEP_SEC`. */
export function stepFlight(
  config: BalloonConfig,
  previous: FlightState,
  isHeating: boolean,
): FlightState {
  'worklet';
  const { phase } = previous;
  if (phase === 'cleared' || phase === 'failed' || (phase === 'ready' && !isHeating)) {
    return previous;
  }
  const state = {
    ...previous,
    timeSec: previous.timeSec + TIME_STEP_SEC,
    invulnerableSec: Math.max(0, previous.invulnerableSec - TIME_STEP_SEC),
  };
  if (phase === 'landing') {
    return glideTo(state, config.goal, 'cleared');
  }
  if (phase === 'returning') {
    return glideTo(state, { x: config.checkpointX, y: 0 }, 'flying');
  }
  const next = applyContacts(config, moveBalloon(config, { ...state, phase: 'flying' }, isHeating));
  return next.phase === 'failed' ? next : applyGoal(config, next);
}

export function advanceFlight(
  config: BalloonConfig,
  state: FlightState,
  isHeating: boolean,
  stepCount: number,
): FlightState {
  'worklet';
  let next = state;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    next = stepFlight(config, next, isHeating);
  }
  return next;
}

/** Returns the state after each step of a flight that alternately heats and coasts for `durationsSec`. */
export function replayFlight(config: BalloonConfig, durationsSec: readonly number[]) {
  const states: FlightState[] = [];
  let state = INITIAL_FLIGHT;
  durationsSec.forEach((durationSec, index) => {
    for (let stepIndex = 0; stepIndex < Math.round(durationSec / TIME_STEP_SEC); stepIndex++) {
      state = stepFlight(config, state, index % 2 === 0);
      states.push(state);
    }
  });
  return states;
}
