import type { QuizType } from '../types/content';
import type { TopicProgress } from '../types/records';
import { getStarCount } from './quizScoring';
import { getResumeSec, isWatchedPosition, type VideoPosition } from './videoProgress';

/** Returns the stored record, or that of an untouched topic. */
export function getTopicProgress(
  records: readonly TopicProgress[],
  topicId: string,
): TopicProgress {
  return (
    records.find(record => record.topicId === topicId) ?? {
      topicId,
      animationWatched: false,
      oxBest: 0,
      wordBest: 0,
      stars: 0,
      updatedAt: '',
      lastPositionSec: 0,
    }
  );
}

export function getBestScore(progress: TopicProgress, type: QuizType): number {
  return progress[`${type}Best`];
}

export function applyQuizScore(
  progress: TopicProgress,
  type: QuizType,
  score: number,
): TopicProgress {
  const updated = { ...progress, [`${type}Best`]: Math.max(getBestScore(progress, type), score) };
  return { ...updated, stars: getStarCount(Math.min(updated.oxBest, updated.wordBest)) };
}

export function applyAnimationPosition(
  progress: TopicProgress,
  position: VideoPosition,
): TopicProgress {
  return {
    ...progress,
    animationWatched: progress.animationWatched || isWatchedPosition(position),
    lastPositionSec: getResumeSec(position),
  };
}

export function isTopicComplete({ animationWatched, stars }: TopicProgress): boolean {
  return animationWatched && stars >= 1;
}

/** Returns the quiz whose lower score limits the topic's stars, or null when both earn as many. */
export function getLimitingQuiz({ oxBest, wordBest }: TopicProgress): QuizType | null {
  if (getStarCount(oxBest) === getStarCount(wordBest)) {
    return null;
  }
  return oxBest < wordBest ? 'ox' : 'word';
}

export function sumStars(records: readonly TopicProgress[]): number {
  return records.reduce((sum, record) => sum + record.stars, 0);
}
