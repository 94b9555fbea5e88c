export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Rounds to a multiple of `step`, without the floating-point residue of the multiplication. */
export function roundToStep(value: number, step: number): number {
  'worklet';
  return Number((Math.round(value / step) * step).toFixed(6));
}
