import type { QuizAnswer } from '../../domain/quizSession';
import type { QuizQuestion } from '../../types/content';

export interface QuestionProps {
  question: QuizQuestion;
  /** Undefined until the question is answered. */
  answer: QuizAnswer | undefined;
  onAnswer: (answer: string) => void;
}
