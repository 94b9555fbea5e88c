import type { QuizQuestion } from '../types/content';

/** Null is the answer of a question whose time ran out. */
export type QuizAnswer = string | null;

export interface QuizSession {
  questions: readonly QuizQuestion[];
  questionIndex: number;
  /** One for each answered question; the current one is answered when this has its index. */
  answers: readonly QuizAnswer[];
}

/** Each action names its question, so that a repeated tap cannot act on the next one. */
export type QuizAction =
  | { type: 'answer'; questionIndex: number; answer: QuizAnswer }
  | { type: 'advance'; questionIndex: number };

export function createQuizSession(questions: readonly QuizQuestion[]): QuizSession {
  return { questions, questionIndex: 0, answers: [] };
}

export function isCurrentQuestionAnswered({ answers, questionIndex }: QuizSession): boolean {
  return answers.length > questionIndex;
}

export function isLastQuestion({ questions, questionIndex }: QuizSession): boolean {
  return questionIndex === questions.length - 1;
}

export function reduceQuizSession(session: QuizSession, action: QuizAction): QuizSession {
  if (action.questionIndex !== session.questionIndex) {
    return session;
  }
  const isAnswered = isCurrentQuestionAnswered(session);
  if (action.type === 'answer') {
    return isAnswered ? session : { ...session, answers: [...session.answers, action.answer] };
  }
  return isAnswered && !isLastQuestion(session)
    ? { ...session, questionIndex: session.questionIndex + 1 }
    : session;
}

/** Returns the tiles that spell `word`: its composed syllables, without spaces. */
export function splitSyllables(word: string): string[] {
  return [...word.normalize('NFC').replace(/\s/g, '')];
}

export function isCorrectAnswer(question: QuizQuestion, answer: QuizAnswer): boolean {
  return (
    answer !== null && splitSyllables(answer).join('') === splitSyllables(question.answer).join('')
  );
}

/** Returns, for each answered question, whether it was correct. */
export function getOutcomes({ questions, answers }: QuizSession): boolean[] {
  return answers.map((answer, index) => isCorrectAnswer(questions[index]!, answer));
}
