import { clampNumber } from '../numbers';

export const TRACK_POINT_SPACING_M = 4;

/** Fritsch-Butland tangents keep the curve monotonic between control points. */
function getPointRiseM(heightsM: readonly number[], index: number): number {
  'worklet';
  if (index === 0) {
    return heightsM[1]! - heightsM[0]!;
  }
  const riseBeforeM = heightsM[index]! - heightsM[index - 1]!;
  if (index === heightsM.length - 1) {
    return riseBeforeM;
  }
  const riseAfterM = heightsM[index + 1]! - heightsM[index]!;
  const product = riseBeforeM * riseAfterM;
  return product > 0 ? (2 * product) / (riseBeforeM + riseAfterM) : 0;
}

/** Evaluates the cubic Hermite spline through evenly spaced `heightsM` at `xM`. */
export function sampleTrack(heightsM: readonly number[], xM: number) {
  'worklet';
  const index = clampNumber(Math.floor(xM / TRACK_POINT_SPACING_M), 0, heightsM.length - 2);
  const t = xM / TRACK_POINT_SPACING_M - index;
  const riseM = heightsM[index + 1]! - heightsM[index]!;
  const linear = getPointRiseM(heightsM, index);
  const endRiseM = getPointRiseM(heightsM, index + 1);
  const quadratic = 3 * riseM - 2 * linear - endRiseM;
  const cubic = linear + endRiseM - 2 * riseM;
  const slope = (linear + t * (2 * quadratic + 3 * t * cubic)) / TRACK_POINT_SPACING_M;
  return {
    heightM: heightsM[index]! + t * (linear + t * (quadratic + t * cubic)),
    angleRad: Math.atan(slope),
  };
}
