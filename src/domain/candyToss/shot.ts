import { getPositionAt, type Point } from '../oscillation';
import { TIME_STEP_SEC } from '../timeStep';
import { getArcPoint, getFlightDuration, getLaunchVelocity, getRange } from './ballistics';
import { CANDY_RADIUS } from './lever';
import type { Aim, Shot, TossConfig, TossObstacle } from './types';

export const TRY_COUNT = 3;

/** A flight that lasts longer has passed every pouch and obstacle, even at the steepest angle. */
export const MAX_FLIGHT_SEC = 3;
/** Short enough that the fastest candy cannot pass through a tower between two samples. */
const COLLISION_STEP_SEC = TIME_STEP_SEC / 4;

export function getPouchX({ pouch }: TossConfig, timeSec: number): number {
  'worklet';
  return getPositionAt({ x: pouch.x, y: 0, motion: pouch.motion }, timeSec).x;
}

function isTouchingObstacle(candy: Point, obstacle: TossObstacle, timeSec: number): boolean {
  const center = getPositionAt(obstacle, timeSec);
  const radius = Math.min(obstacle.width, obstacle.height) / 2;
  const gapX = Math.max(0, Math.abs(candy.x - center.x) - (obstacle.width / 2 - radius));
  const gapY = Math.max(0, Math.abs(candy.y - center.y) - (obstacle.height / 2 - radius));
  return Math.hypot(gapX, gapY) < radius + CANDY_RADIUS;
}

/** Decides the whole shot at launch, so that its result cannot depend on the frame rate. */
export function simulateShot(config: TossConfig, aim: Aim, launchTimeSec: number): Shot {
  const velocity = getLaunchVelocity(config.speedFactor, aim);
  const flightSec = getFlightDuration(velocity);
  const launch = { aim, launchTimeSec, velocity };

  const lastSampleSec = Math.min(flightSec, MAX_FLIGHT_SEC);
  for (let timeSec = 0; timeSec < lastSampleSec; timeSec += COLLISION_STEP_SEC) {
    const candy = getArcPoint(velocity, timeSec);
    const struckObstacle = config.obstacles.find(obstacle =>
      isTouchingObstacle(candy, obstacle, launchTimeSec + timeSec),
    );
    if (struckObstacle) {
      return { ...launch, result: struckObstacle.kind, flightSec: timeSec };
    }
  }

  const error = getRange(config.speedFactor, aim) - getPouchX(config, launchTimeSec + flightSec);
  if (Math.abs(error) <= config.pouch.width / 2) {
    return { ...launch, result: 'hit', flightSec };
  }
  return { ...launch, result: error < 0 ? 'short' : 'long', flightSec };
}

export function isBlocked({ result }: Shot): boolean {
  'worklet';
  return result === 'tower' || result === 'cloud';
}
