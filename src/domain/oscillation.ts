export interface Point {
  x: number;
  y: number;
}

/** A back-and-forth motion. The amplitudes are in metres. */
export interface Oscillation {
  amplitudeX: number;
  amplitudeY: number;
  periodSec: number;
}

export interface MovingPoint extends Point {
  motion?: Oscillation;
}

/** Returns a sine wave of `periodSec`, from -1 to 1. */
export function getWave(timeSec: number, periodSec: number): number {
  'worklet';
  return Math.sin((2 * Math.PI * timeSec) / periodSec);
}

export function getPositionAt({ x, y, motion }: MovingPoint, timeSec: number): Point {
  'worklet';
  if (!motion) {
    return { x, y };
  }
  const wave = getWave(timeSec, motion.periodSec);
  return { x: x + motion.amplitudeX * wave, y: y + motion.amplitudeY * wave };
}
