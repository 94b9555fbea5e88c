import { useRef, useState } from 'react';
import {
  createQuizSession,
  isCorrectAnswer,
  isLastQuestion,
  reduceQuizSession,
  type QuizAction,
  type QuizAnswer,
  type QuizSession,
} from '../domain/quizSession';
import type { QuizQuestion } from '../types/content';
import { useFeedback } from './useFeedback';

interface QuizSessionOptions {
  /** Runs once, at mount. */
  drawQuestions: () => QuizQuestion[];
  /** Runs once for each question. */
  onAnswer?: (question: QuizQuestion, isCorrect: boolean) => void;
  /** Runs once, when the last question is answered. */
  onLastAnswer?: (session: QuizSession) => void;
  /** Runs once, when the last explanation is dismissed. */
  onFinish: (session: QuizSession) => void;
}

export type QuizController = ReturnType<typeof useQuizSession>;

export function useQuizSession({
  drawQuestions,
  onAnswer,
  onLastAnswer,
  onFinish,
}: QuizSessionOptions) {
  const playFeedback = useFeedback();
  const [session, setSession] = useState(() => createQuizSession(drawQuestions()));
  // Two taps can arrive before a render, so the handlers compare against this instead of the state.
  const latestSessionRef = useRef<QuizSession | null>(session);
  const { questionIndex } = session;
  const question = session.questions[questionIndex]!;

  /** Returns the new session, or null when the action changes nothing. */
  function applyAction(action: QuizAction): QuizSession | null {
    const latest = latestSessionRef.current;
    const next = latest && reduceQuizSession(latest, action);
    if (!next || next === latest) {
      return null;
    }
    latestSessionRef.current = next;
    setSession(next);
    return next;
  }

  function submitAnswer(answer: QuizAnswer): void {
    const answered = applyAction({ type: 'answer', questionIndex, answer });
    if (!answered) {
      return;
    }
    const isCorrect = isCorrectAnswer(question, answer);
    playFeedback(isCorrect ? 'correct' : 'wrong');
    onAnswer?.(question, isCorrect);
    if (isLastQuestion(answered)) {
      onLastAnswer?.(answered);
    }
  }

  function dismissExplanation(): void {
    if (!isLastQuestion(session)) {
      applyAction({ type: 'advance', questionIndex });
    } else if (latestSessionRef.current) {
      latestSessionRef.current = null;
      onFinish(session);
    }
  }

  return { session, question, submitAnswer, dismissExplanation };
}
