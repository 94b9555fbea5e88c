import { getNoise, getProgress, getPulse, type Point } from '../../../scripts/video';

const HOPS_PER_IMPULSE = 3;
const HOP_HEIGHT_RATIO = 0.4;
const DRIFT_PER_HEIGHT = 0.2;
const GOLDEN_ANGLE = 2.39996;

export interface Impulse {
  atSec: number;
  /** The first hop of the liveliest grain. */
  height: number;
}

/** (`x`, `y`) is the centre of the membrane. */
export interface GrainField extends Point {
  radiusX: number;
  radiusY: number;
  grainCount: number;
  /** Pixels per second squared. */
  gravity: number;
}

export function getGrainRestPosition(field: GrainField, index: number): Point {
  const radius = Math.sqrt((index + 0.5) / field.grainCount);
  const angle = index * GOLDEN_ANGLE + getNoise(index);
  return {
    x: field.x + field.radiusX * radius * Math.cos(angle),
    y: field.y + field.radiusY * radius * Math.sin(angle),
  };
}

/** Each impulse starts free-fall hops that shrink as the membrane rings down. */
export function getGrainPosition(
  timeSec: number,
  field: GrainField,
  impulses: readonly Impulse[],
  index: number,
): Point {
  const position = getGrainRestPosition(field, index);
  impulses.forEach(({ atSec, height }, impulseIndex) => {
    const seed = index + field.grainCount * (impulseIndex + 1);
    const driftDirection = (getNoise(index + 0.5) - 0.5) * (-1) ** impulseIndex;
    let hopHeight = height * (0.2 + 0.8 * getNoise(seed));
    let startSec = atSec;
    for (let hopIndex = 0; hopIndex < HOPS_PER_IMPULSE; hopIndex++) {
      const flightSec = 2 * Math.sqrt((2 * hopHeight) / field.gravity);
      const progress = getProgress(timeSec, startSec, flightSec, 'linear');
      position.x += DRIFT_PER_HEIGHT * hopHeight * driftDirection * progress;
      position.y -= hopHeight * getPulse(progress, 0, 1);
      startSec += flightSec;
      hopHeight *= HOP_HEIGHT_RATIO;
    }
  });
  return position;
}
