import { applyAnswerOutcome } from '../domain/missedQuestions';
import { appendAttempt } from '../domain/quizAttempts';
import { countCorrect } from '../domain/quizScoring';
import { getOutcomes, type QuizSession } from '../domain/quizSession';
import type { QuizAttempt } from '../types/records';
import { useAppContext } from './useAppContext';

export function useQuizRecording() {
  const { store, services } = useAppContext();

  function recordOutcomes(questionIds: readonly string[], outcomes: readonly boolean[]): void {
    void store.updateDocument('missedQuestions', records =>
      questionIds.reduce(
        (updated, id, index) => applyAnswerOutcome(updated, id, outcomes[index]!),
        records,
      ),
    );
  }

  /** Adds a finished session to the attempt history, and its misses to the review. */
  function recordAttempt(
    session: QuizSession,
    details: Pick<QuizAttempt, 'topicId' | 'type' | 'score'>,
  ): void {
    const outcomes = getOutcomes(session);
    const attempt: QuizAttempt = {
      ...details,
      id: services.crypto.createUuid(),
      correct: countCorrect(outcomes),
      total: outcomes.length,
      createdAt: new Date().toISOString(),
    };
    void store.updateDocument('quizAttempts', attempts => appendAttempt(attempts, attempt));
    recordOutcomes(
      session.questions.map(question => question.id),
      outcomes,
    );
  }

  return { recordOutcomes, recordAttempt };
}
