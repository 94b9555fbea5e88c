import type { QuizQuestion } from '../../types/content';
import t1 from './t1.json';
import t2 from './t2.json';
import t3 from './t3.json';
import t4 from './t4.json';
import t5 from './t5.json';
import t6 from './t6.json';
import t7 from './t7.json';
import t8 from './t8.json';

// JSON imports widen literal types to `string`; the content tests validate every record.
export const QUIZ_QUESTIONS = [
  ...t1,
  ...t2,
  ...t3,
  ...t4,
  ...t5,
  ...t6,
  ...t7,
  ...t8,
] as readonly QuizQuestion[];

export function getQuizQuestion(id: string): QuizQuestion {
  const question = QUIZ_QUESTIONS.find(candidate => candidate.id === id);
  if (!question) {
    throw new Error(`Unknown question id: ${id}`);
  }
  return question;
}
