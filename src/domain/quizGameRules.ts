export const QUESTION_TIME_LIMIT_SEC = 20;

const CORRECT_ANSWER_POINTS = 10;

export function getAnswerPoints(isCorrect: boolean, remainingSec: number): number {
  return isCorrect ? CORRECT_ANSWER_POINTS + Math.floor(remainingSec) : 0;
}
