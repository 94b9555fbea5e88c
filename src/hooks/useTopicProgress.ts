import { upsertRecord } from '../domain/records';
import { getTopicProgress } from '../domain/topicProgress';
import type { TopicProgress } from '../types/records';
import { useAppContext } from './useAppContext';
import { useDocument } from './useDocument';

export function useTopicProgress(topicId: string) {
  const { store } = useAppContext();
  const progress = getTopicProgress(useDocument('topicProgress'), topicId);

  function updateProgress(updater: (current: TopicProgress) => TopicProgress): void {
    const updatedAt = new Date().toISOString();
    void store.updateDocument('topicProgress', records =>
      upsertRecord(records, 'topicId', {
        ...updater(getTopicProgress(records, topicId)),
        updatedAt,
      }),
    );
  }

  return { progress, updateProgress };
}
