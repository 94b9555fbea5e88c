import { clampNumber } from '../numbers';
import { getWave, type Point } from '../oscillation';
import { getArcPoint, GRAVITY } from './ballistics';
import { CANDY_RADIUS, CANDY_SEAT_HEIGHT, getPlankPoint, GROUND_Y, LEVER_LENGTH } from './lever';
import { getPouchX, isBlocked, MAX_FLIGHT_SEC } from './shot';
import type { Shot, TossConfig } from './types';

// Every pose is a function of `shotSec`, the time since the candy left the lever.

const JUMP_SEC = 0.65;
const HALF_SWING_SEC = 0.09;
const RETURN_START_SEC = 0.5;
const RETURN_SEC = 0.4;
const SETTLE_SEC = 1.2;
const SINK_SEC = 0.15;
/** From the press of the launch button until the candy leaves the lever. */
export const WIND_UP_SEC = JUMP_SEC + HALF_SWING_SEC;

export const JUMPER_HOME: Point = { x: LEVER_LENGTH + 0.65, y: GROUND_Y };
const JUMPER_PLANK_DISTANCE = LEVER_LENGTH - 0.1;
const JUMP_HEIGHT = 1.9;
const RETURN_HEIGHT = 0.7;
const IDLE_BREATH = 0.025;
const JUMP_STRETCH = 0.14;
const LANDING_SQUASH = 0.22;

const SPIN_RAD_PER_SEC = 11;
const REBOUND_SPEED = 0.9;
/** A candy that falls short by less than this would otherwise fly on through the pouch's side. */
const POUCH_REBOUND_DISTANCE = 2.6;
const POUCH_BOUNCE = { amplitude: 0.28, periodSec: 0.34, decayPerSec: 3.5 };

export type ShotPhase = 'jumping' | 'flying' | 'landed' | 'finished';

/** Returns the time since the flight ended, which is negative before that. */
export function getLandedSec(shot: Shot, shotSec: number): number {
  'worklet';
  return shotSec - Math.min(shot.flightSec, MAX_FLIGHT_SEC);
}

export function getShotPhase(shot: Shot, shotSec: number): ShotPhase {
  'worklet';
  const landedSec = getLandedSec(shot, shotSec);
  if (landedSec >= 0) {
    return landedSec >= SETTLE_SEC ? 'finished' : 'landed';
  }
  return shotSec < 0 ? 'jumping' : 'flying';
}

/** Returns the lever's `swing` (see `getTiltRad`). It tips back once the jumper has hopped off. */
export function getSwing(shotSec: number): number {
  'worklet';
  const returnFraction = clampNumber((shotSec - RETURN_START_SEC) / RETURN_SEC, 0, 1);
  return clampNumber(shotSec / HALF_SWING_SEC, -1, 1) - 2 * returnFraction ** 2;
}

function getHopPoint(from: Point, to: Point, height: number, fraction: number): Point {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction + 4 * height * fraction * (1 - fraction),
  };
}

export interface JumperPose extends Point {
  /** The vertical scale. */
  stretch: number;
}

export function getIdleJumperPose(timeSec: number): JumperPose {
  'worklet';
  return { ...JUMPER_HOME, stretch: 1 + IDLE_BREATH * getWave(timeSec, 2) };
}

/** Returns the position of the jumper's feet. */
export function getJumperPose(fulcrumRatio: number, shotSec: number): JumperPose {
  'worklet';
  const swing = getSwing(Math.min(shotSec, RETURN_START_SEC));
  const plankEnd = getPlankPoint(fulcrumRatio, swing, JUMPER_PLANK_DISTANCE, 0);
  if (shotSec < -HALF_SWING_SEC) {
    const fraction = Math.max(0, (shotSec + WIND_UP_SEC) / JUMP_SEC);
    const stretch = 1 + JUMP_STRETCH * Math.abs(1 - 2 * fraction);
    return { ...getHopPoint(JUMPER_HOME, plankEnd, JUMP_HEIGHT, fraction), stretch };
  }
  if (shotSec < RETURN_START_SEC) {
    const recovery = (shotSec + HALF_SWING_SEC) / (RETURN_START_SEC + HALF_SWING_SEC);
    return { ...plankEnd, stretch: 1 - LANDING_SQUASH * (1 - recovery) };
  }
  const fraction = Math.min(1, (shotSec - RETURN_START_SEC) / RETURN_SEC);
  return { ...getHopPoint(plankEnd, JUMPER_HOME, RETURN_HEIGHT, fraction), stretch: 1 };
}

export interface CandyPose extends Point {
  rotationRad: number;
  scale: number;
}

export function getSeatedCandyPose(fulcrumRatio: number, swing: number): CandyPose {
  'worklet';
  return { ...getPlankPoint(fulcrumRatio, swing, 0, CANDY_SEAT_HEIGHT), rotationRad: 0, scale: 1 };
}

/** Returns the velocity with which a missed candy falls from the end of its flight. */
function getFallVelocity(config: TossConfig, shot: Shot): Point {
  'worklet';
  if (isBlocked(shot)) {
    return { x: -REBOUND_SPEED, y: 0 };
  }
  const pouchX = getPouchX(config, shot.launchTimeSec + shot.flightSec);
  const shortfall = pouchX - shot.velocity.x * shot.flightSec;
  return shortfall > 0 && shortfall < POUCH_REBOUND_DISTANCE
    ? { x: 0, y: -shot.velocity.y }
    : { x: shot.velocity.x, y: -shot.velocity.y };
}

export function getCandyPose(config: TossConfig, shot: Shot, shotSec: number): CandyPose {
  'worklet';
  if (shotSec < 0) {
    return getSeatedCandyPose(shot.aim.fulcrumRatio, getSwing(shotSec));
  }
  const rotationRad = SPIN_RAD_PER_SEC * shotSec;
  if (shotSec < shot.flightSec) {
    return { ...getArcPoint(shot.velocity, shotSec), rotationRad, scale: 1 };
  }
  const end = getArcPoint(shot.velocity, shot.flightSec);
  const landedSec = shotSec - shot.flightSec;
  if (shot.result === 'hit') {
    return { ...end, rotationRad, scale: Math.max(0, 1 - landedSec / SINK_SEC) };
  }
  const velocity = getFallVelocity(config, shot);
  const dropHeight = end.y - (GROUND_Y + CANDY_RADIUS);
  const dropSec = (velocity.y + Math.sqrt(velocity.y ** 2 + 2 * GRAVITY * dropHeight)) / GRAVITY;
  const fallSec = Math.min(landedSec, dropSec);
  const fall = getArcPoint(velocity, fallSec);
  return {
    x: end.x + fall.x,
    y: end.y + fall.y,
    rotationRad: SPIN_RAD_PER_SEC * (shot.flightSec + fallSec),
    scale: 1,
  };
}

/** Returns a decaying wobble around 0, which starts when the flight ends. */
export function getPouchBounce(landedSec: number): number {
  'worklet';
  const { amplitude, periodSec, decayPerSec } = POUCH_BOUNCE;
  return landedSec < 0
    ? 0
    : amplitude * getWave(landedSec, periodSec) * Math.exp(-decayPerSec * landedSec);
}
