import type { QuizQuestion } from '../types/content';
import type { MissedQuestion } from '../types/records';
import { upsertRecord } from './records';

/** A wrong answer puts a question into the review, and a correct one takes it out. */
export function applyAnswerOutcome(
  records: MissedQuestion[],
  questionId: string,
  isCorrect: boolean,
): MissedQuestion[] {
  const missCount = records.find(record => record.questionId === questionId)?.missCount ?? 0;
  if (isCorrect && missCount === 0) {
    return records;
  }
  return upsertRecord(records, 'questionId', {
    questionId,
    missCount: isCorrect ? missCount : missCount + 1,
    needsReview: !isCorrect,
  });
}

export function getReviewQuestionIds(records: readonly MissedQuestion[]): string[] {
  return records.filter(record => record.needsReview).map(record => record.questionId);
}

export interface MissedIdea {
  topicId: string;
  chapterIndex: number;
  missCount: number;
}

/** Returns the lesson chapter whose questions were missed most often, or null with no miss. */
export function findMostMissedIdea(
  records: readonly MissedQuestion[],
  questions: readonly QuizQuestion[],
): MissedIdea | null {
  const missCounts = new Map(records.map(record => [record.questionId, record.missCount]));
  const ideas = new Map<string, MissedIdea>();
  for (const { id, topicId, chapterIndex } of questions) {
    const key = `${topicId}/${chapterIndex}`;
    const missCount = (ideas.get(key)?.missCount ?? 0) + (missCounts.get(id) ?? 0);
    ideas.set(key, { topicId, chapterIndex, missCount });
  }
  return [...ideas.values()].reduce<MissedIdea | null>(
    (mostMissed, idea) => (idea.missCount > (mostMissed?.missCount ?? 0) ? idea : mostMissed),
    null,
  );
}
