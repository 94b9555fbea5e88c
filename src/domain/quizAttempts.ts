import type { QuizAttempt } from '../types/records';

/** Android can write, but not read back, a stored value of more than about 2 MB. */
const MAX_ATTEMPT_COUNT = 500;

export function appendAttempt(
  attempts: readonly QuizAttempt[],
  attempt: QuizAttempt,
): QuizAttempt[] {
  return [...attempts, attempt].slice(-MAX_ATTEMPT_COUNT);
}
