import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../config/theme';
import { getVideoTimeline } from '../../content/getVideoTimeline';
import { getTopic } from '../../content/topics';
import { applyAnimationPosition } from '../../domain/topicProgress';
import { useTopicProgress } from '../../hooks/useTopicProgress';
import { useVideoPlayback } from '../../hooks/useVideoPlayback';
import type { ScreenProps } from '../../navigation/routes';
import { Pill } from '../common/Pill';
import { StarRow } from '../common/StarRow';
import { TopBar } from '../common/TopBar';
import { VideoScreen } from '../player/VideoScreen';
import { getLessonStill } from './getLessonStill';
import { TopicActivities } from './TopicActivities';

export function TopicScreen({ route }: ScreenProps<'Topic'>) {
  const topic = getTopic(route.params.topicId);
  const { progress, updateProgress } = useTopicProgress(topic.id);
  const [areQuizzesOpen, setAreQuizzesOpen] = useState(progress.animationWatched);
  const playback = useVideoPlayback({
    timeline: getVideoTimeline(topic.id),
    startSec: progress.lastPositionSec,
    onSavePosition: position =>
      updateProgress(current => applyAnimationPosition(current, position)),
  });

  if (playback.hasEnded && !areQuizzesOpen) {
    setAreQuizzesOpen(true);
  }

  return (
    <VideoScreen
      background="backgrounds/dusk"
      topBar={
        <TopBar title={topic.title}>
          <Pill style={styles.stars}>
            <StarRow starCount={progress.stars} size={22} />
          </Pill>
        </TopBar>
      }
      packId={topic.packId}
      fileName={topic.animationAsset}
      poster={getLessonStill(topic.id, 0)}
      playback={playback}
    >
      <TopicActivities topic={topic} areQuizzesOpen={areQuizzesOpen} />
    </VideoScreen>
  );
}

const styles = StyleSheet.create({
  stars: { paddingHorizontal: SPACING.sm },
});
