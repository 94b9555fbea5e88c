import type { RandomSource } from './random';

const MIN_SUM = 10;
const MAX_SUM = 18;
const MAX_ADDEND = 9;

export const GATE_ANSWER_LENGTH = 2;

export interface GateSum {
  first: number;
  second: number;
  answer: number;
}

/** Draws two one-digit addends whose sum is from 10 to 18, and differs from that of `previous`. */
export function createGateSum(getRandomInteger: RandomSource, previous?: GateSum): GateSum {
  const candidates = Array.from(
    { length: MAX_SUM - MIN_SUM + 1 },
    (_, index) => MIN_SUM + index,
  ).filter(sum => sum !== previous?.answer);
  const answer = candidates[getRandomInteger(0, candidates.length)]!;
  const first = getRandomInteger(answer - MAX_ADDEND, MAX_ADDEND + 1);
  return { first, second: answer - first, answer };
}
