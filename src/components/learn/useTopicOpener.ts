import { useReadyPackIds } from '../../hooks/useReadyPackIds';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Topic } from '../../types/content';

/** Returns a function that opens a topic, or the download of its pack when that is missing. */
export function useTopicOpener(): (topic: Topic) => void {
  const navigation = useAppNavigation();
  const readyPackIds = useReadyPackIds();
  return ({ id, packId }) => {
    if (readyPackIds.includes(packId)) {
      navigation.navigate('Topic', { topicId: id });
    } else {
      navigation.navigate('Download', { highlightedPackId: packId });
    }
  };
}
