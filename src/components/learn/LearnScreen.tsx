import { useTranslation } from 'react-i18next';
import { TOPICS } from '../../content/topics';
import { getReviewQuestionIds } from '../../domain/missedQuestions';
import { getTopicProgress, isTopicComplete } from '../../domain/topicProgress';
import { useDocument } from '../../hooks/useDocument';
import { useReadyPackIds } from '../../hooks/useReadyPackIds';
import type { ScreenProps } from '../../navigation/routes';
import { CharacterSpeech } from '../common/CharacterSpeech';
import { StarCounter } from '../common/StarCounter';
import { TopBar } from '../common/TopBar';
import { TrailScreen } from '../common/TrailScreen';
import { ReviewButton } from './ReviewButton';
import { TOPIC_MEDALLION_SIZE, TopicStop } from './TopicStop';
import { useTopicOpener } from './useTopicOpener';

const ROW_HEIGHT = 148;

function isOnRight(index: number): boolean {
  return index % 2 === 0;
}

function getStopX(index: number, columnWidth: number): number {
  return isOnRight(index) ? columnWidth - TOPIC_MEDALLION_SIZE / 2 : TOPIC_MEDALLION_SIZE / 2;
}

export function LearnScreen({ navigation }: ScreenProps<'Learn'>) {
  const { t } = useTranslation();
  const progressRecords = useDocument('topicProgress');
  const reviewCount = getReviewQuestionIds(useDocument('missedQuestions')).length;
  const readyPackIds = useReadyPackIds();
  const openTopic = useTopicOpener();
  const currentIndex = TOPICS.findIndex(
    ({ id }) => !isTopicComplete(getTopicProgress(progressRecords, id)),
  );
  const currentTopic = TOPICS[currentIndex];

  function getGreeting(): string {
    if (!currentTopic) {
      return t('learn.greeting.finished');
    }
    return readyPackIds.includes(currentTopic.packId)
      ? t('learn.greeting.next', { title: currentTopic.title })
      : t('learn.greeting.locked');
  }

  return (
    <TrailScreen
      topBar={
        <TopBar title={t('home.learn')}>
          <ReviewButton reviewCount={reviewCount} onPress={() => navigation.navigate('Review')} />
          <StarCounter />
        </TopBar>
      }
      header={<CharacterSpeech image="characters/jjirit-hello">{getGreeting()}</CharacterSpeech>}
      stopCount={TOPICS.length}
      rowHeight={ROW_HEIGHT}
      currentIndex={currentIndex}
      getStopX={getStopX}
      renderStop={index => {
        const topic = TOPICS[index]!;
        return (
          <TopicStop
            topic={topic}
            progress={getTopicProgress(progressRecords, topic.id)}
            isLocked={!readyPackIds.includes(topic.packId)}
            isCurrent={index === currentIndex}
            isOnRight={isOnRight(index)}
            onPress={() => openTopic(topic)}
          />
        );
      }}
    />
  );
}
