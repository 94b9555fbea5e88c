import { clampNumber } from '../src/domain/numbers';

/** Returns a cubic transition from 0 at `startEdge` to 1 at `endEdge`, constant beyond both. */
export function getSmoothstep(value: number, startEdge = 0, endEdge = 1): number {
  const fraction = clampNumber((value - startEdge) / (endEdge - startEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
