import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getVideoTimeline } from '../../content/getVideoTimeline';
import { getTopic } from '../../content/topics';
import { getChapterIndex } from '../../domain/videoProgress';
import { useVideoPlayback } from '../../hooks/useVideoPlayback';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { CharacterSpeech } from '../common/CharacterSpeech';
import { TopBar } from '../common/TopBar';
import { VideoScreen } from '../player/VideoScreen';
import { getLessonStill } from './getLessonStill';

/** Plays the chapter that teaches a missed question. It leaves the topic's progress as it is. */
export function LessonChapterScreen({ route, navigation }: ScreenProps<'LessonChapter'>) {
  const { t } = useTranslation();
  const { topicId, chapterIndex } = route.params;
  const topic = getTopic(topicId);
  const timeline = getVideoTimeline(topicId);
  const playback = useVideoPlayback({
    timeline,
    startSec: timeline.chapters[chapterIndex]!.startSec,
    isAutoPlaying: true,
  });
  const isChapterOver = getChapterIndex(timeline, playback.positionSec) > chapterIndex;

  const pause = useEffectEvent(playback.pause);
  useEffect(() => {
    if (isChapterOver) {
      pause();
    }
  }, [isChapterOver]);

  return (
    <VideoScreen
      background="backgrounds/dusk"
      topBar={<TopBar title={topic.title} />}
      packId={topic.packId}
      fileName={topic.animationAsset}
      poster={getLessonStill(topicId, chapterIndex)}
      playback={playback}
    >
      <Button label={t('learn.backToQuestion')} onPress={navigation.goBack} />
      <CharacterSpeech image="characters/owl-explain">
        {topic.ideas[chapterIndex]!.title}
      </CharacterSpeech>
    </VideoScreen>
  );
}
