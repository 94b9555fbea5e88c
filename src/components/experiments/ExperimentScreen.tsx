import { useState } from 'react';
import { getExperiment } from '../../content/experiments';
import { getVideoTimeline } from '../../content/getVideoTimeline';
import { getTopic } from '../../content/topics';
import {
  applyVideoPosition,
  isPredictionDue,
  isResultShown,
  PREDICTION_PAUSE_SEC,
} from '../../domain/experimentViews';
import { getChapterIndex } from '../../domain/videoProgress';
import { useExperimentView } from '../../hooks/useExperimentView';
import { usePackFileUri } from '../../hooks/usePackFileUri';
import { useVideoPlayback } from '../../hooks/useVideoPlayback';
import type { ScreenProps } from '../../navigation/routes';
import { ChipRow } from '../common/ChipRow';
import { TopBar } from '../common/TopBar';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { VideoScreen } from '../player/VideoScreen';
import { ExperimentNotes } from './ExperimentNotes';
import { PredictionDialog } from './PredictionDialog';
import { PredictionResponse } from './PredictionResponse';
import { SafetyDialog } from './SafetyDialog';

export function ExperimentScreen({ route }: ScreenProps<'Experiment'>) {
  const experiment = getExperiment(route.params.experimentId);
  const { packId } = getTopic(experiment.topicId);
  const timeline = getVideoTimeline(experiment.id);
  const thumbnail = usePackFileUri(packId, experiment.thumbnail);
  const { view, updateView } = useExperimentView(experiment.id);
  const [dialog, setDialog] = useState<'safety' | 'prediction' | null>(null);
  const playback = useVideoPlayback({
    timeline,
    startSec: view.lastPositionSec,
    onSavePosition: position => updateView(current => applyVideoPosition(current, position)),
  });
  const { isPlaying, positionSec } = playback;

  // Pausing during the render keeps the native player from ever receiving the playing state.
  if (isPlaying && (!view.safetyNoteSeen || isPredictionDue(timeline, positionSec))) {
    playback.pause();
    setDialog(view.safetyNoteSeen ? 'prediction' : 'safety');
  }

  function acceptSafetyNote() {
    updateView(current => ({ ...current, safetyNoteSeen: true }));
    setDialog(null);
    if (isPredictionDue(timeline, positionSec)) {
      // iOS cannot present the prediction dialog while this one is still closing.
      playback.playFrom(timeline.predictionSec - PREDICTION_PAUSE_SEC);
    } else {
      playback.play();
    }
  }

  function choosePrediction(predictedChoiceIndex: number | null) {
    updateView(current => ({ ...current, predictedChoiceIndex }));
    setDialog(null);
    playback.playFrom(timeline.predictionSec + PREDICTION_PAUSE_SEC);
  }

  return (
    <VideoScreen
      background="backgrounds/laboratory"
      topBar={
        <TopBar title={experiment.title}>
          <FavouriteButton targetType="experiment" targetId={experiment.id} />
        </TopBar>
      }
      packId={packId}
      fileName={experiment.videoAsset}
      poster={experiment.image}
      posterUri={thumbnail.uri}
      playback={playback}
      notice={
        view.predictedChoiceIndex !== null &&
        isResultShown(timeline, positionSec) && (
          <PredictionResponse
            prediction={experiment.prediction}
            choiceIndex={view.predictedChoiceIndex}
          />
        )
      }
      overlay={
        <>
          {dialog === 'safety' && (
            <SafetyDialog
              experiment={experiment}
              onAccept={acceptSafetyNote}
              onClose={() => setDialog(null)}
            />
          )}
          {dialog === 'prediction' && (
            <PredictionDialog prediction={experiment.prediction} onChoose={choosePrediction} />
          )}
        </>
      }
    >
      {thumbnail.status === 'ready' && (
        <ChipRow
          options={timeline.chapters.map(({ title }, index) => ({
            value: index,
            label: `${index + 1}. ${title}`,
          }))}
          selectedValue={getChapterIndex(timeline, positionSec)}
          onSelect={index => playback.playFrom(timeline.chapters[index]!.startSec)}
        />
      )}
      <ExperimentNotes experiment={experiment} />
    </VideoScreen>
  );
}
