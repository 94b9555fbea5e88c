import type { LabProgress } from '../types/records';
import { upsertRecord } from './records';

export const CHALLENGES_PER_LAB = 3;

export function getCompletedChallengeIds(
  records: readonly LabProgress[],
  topicId: string,
): string[] {
  return records.find(record => record.topicId === topicId)?.completedChallengeIds ?? [];
}

export function countCompletedChallenges(records: readonly LabProgress[], topicId: string): number {
  return getCompletedChallengeIds(records, topicId).length;
}

export function recordChallenge(
  records: readonly LabProgress[],
  topicId: string,
  challengeId: string,
): LabProgress[] {
  const challengeIds = new Set([...getCompletedChallengeIds(records, topicId), challengeId]);
  return upsertRecord(records, 'topicId', { topicId, completedChallengeIds: [...challengeIds] });
}
