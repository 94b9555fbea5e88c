/** Returns a uniformly distributed integer from `min` up to, but excluding, `max`. */
export type RandomSource = (min: number, max: number) => number;
