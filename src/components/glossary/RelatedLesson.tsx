import { useTranslation } from 'react-i18next';
import { getTopic } from '../../content/topics';
import { useIsPackReady } from '../../hooks/useIsPackReady';
import { Badge } from '../common/Badge';
import { LinkRow } from '../common/LinkRow';
import { useTopicOpener } from '../learn/useTopicOpener';

interface RelatedLessonProps {
  topicId: string;
}

export function RelatedLesson({ topicId }: RelatedLessonProps) {
  const { t } = useTranslation();
  const openTopic = useTopicOpener();
  const topic = getTopic(topicId);
  const isPackReady = useIsPackReady(topic.packId);

  return (
    <LinkRow
      image={topic.image}
      tint={topic.tint}
      title={topic.title}
      subtitle={t(isPackReady ? 'glossary.relatedLesson' : 'common.locked')}
      accessory={!isPackReady && <Badge kind="download" />}
      onPress={() => openTopic(topic)}
    />
  );
}
