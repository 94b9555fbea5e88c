import type { LabProgress } from '../types/records';

export const CHALLENGES_PER_LAB = 3;

export function countCompletedChallenges(records: readonly LabProgress[], topicId: string): number {
  return records.find(record => record.topicId === topicId)?.completedChallengeIds.length ?? 0;
}
