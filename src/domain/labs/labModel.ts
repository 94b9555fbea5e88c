import { TIME_STEP_SEC } from '../timeStep';

export const GRAVITY_M_PER_SEC2 = 9.8;

/**
 * The rules of one lab. Every function but `createState` is a worklet. A null `challengeId` is
 * free play.
 */
export interface LabModel<State, Action> {
  createState: (challengeId: string | null) => State;
  applyAction: (state: State, action: Action) => State;
  /** Advances by one fixed step, and returns the same object while nothing moves. */
  stepState: (state: State) => State;
  isChallengeMet: (state: State, challengeId: string) => boolean;
}

/** Returns `value` after one fixed step towards `target` at `ratePerSec`, without overshoot. */
export function stepTowards(value: number, target: number, ratePerSec: number): number {
  'worklet';
  const maxChange = ratePerSec * TIME_STEP_SEC;
  const difference = target - value;
  return Math.abs(difference) <= maxChange ? target : value + Math.sign(difference) * maxChange;
}

export interface MotionEnergies {
  potential: number;
  kinetic: number;
  thermal: number;
}
