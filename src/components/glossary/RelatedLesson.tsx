import { useTranslation } from 'react-i18next';
import { getTopic } from '../../content/topics';
import { useIsPackReady } from '../../hooks/useIsPackReady';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Badge } from '../common/Badge';
import { LinkRow } from '../common/LinkRow';

interface RelatedLessonProps {
  topicId: string;
}

export function RelatedLesson({ topicId }: RelatedLessonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const topic = getTopic(topicId);
  const isPackReady = useIsPackReady(topic.packId);

  function openLesson() {
    if (isPackReady) {
      navigation.navigate('Topic', { topicId });
    } else {
      navigation.navigate('Download', { highlightedPackId: topic.packId });
    }
  }

  return (
    <LinkRow
      image={topic.image}
      tint={topic.tint}
      title={topic.title}
      subtitle={t(isPackReady ? 'glossary.relatedLesson' : 'common.locked')}
      accessory={!isPackReady && <Badge kind="download" />}
      onPress={openLesson}
    />
  );
}
