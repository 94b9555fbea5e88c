import { getExperimentView } from '../src/domain/experimentViews';
import { getTopicProgress } from '../src/domain/topicProgress';
import type {
  ExperimentView,
  Favourite,
  FavouriteTargetType,
  QuizAttempt,
  TopicProgress,
} from '../src/types/records';

const TIMESTAMP = '2027-01-11T00:00:00.000Z';

export function createTopicProgress(fields: Partial<TopicProgress> = {}): TopicProgress {
  return { ...getTopicProgress([], 't1'), updatedAt: TIMESTAMP, ...fields };
}

export function createExperimentView(fields: Partial<ExperimentView> = {}): ExperimentView {
  return { ...getExperimentView([], 'e1'), ...fields };
}

export function createQuizAttempt(index: number): QuizAttempt {
  const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  return { id, topicId: 't1', type: 'ox', correct: 4, total: 5, score: 80, createdAt: TIMESTAMP };
}

export function createFavourite(targetType: FavouriteTargetType, targetId: string): Favourite {
  return { id: `${targetType}:${targetId}`, targetType, targetId, createdAt: TIMESTAMP };
}
