import sum from 'lodash-es/sum';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { COLORS, RADII } from '../../../config/theme';
import {
  getTrackEnergiesJ,
  MAX_TRACK_HEIGHT_M,
  RIDER_MASS_KG,
  TRACK_LENGTH_M,
  TRACK_MODEL,
  TRACK_POINT_COUNT,
} from '../../../domain/labs/trackModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import { Button } from '../../common/Button';
import { formatEnergySum, formatQuantity } from '../frame/formatReadings';
import { IconButton } from '../frame/LabControls';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { MotionBlocks } from '../frame/MotionBlocks';
import { Sprite, StageImage } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { createSegment } from '../stage/stageGeometry';
import { TrackKnob } from './TrackKnob';
import { getKnobPoint, getTrackLayout, getTrackPoint, summarizeTrack } from './trackLayout';
import { TrackTube } from './TrackTube';

const MIDDLE_POINT_INDEX = 2;
const FRICTION_BUTTON_CENTER = { x: 180, y: 36 };

export function TrackLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(TRACK_MODEL, session, summarizeTrack);
  const layout = useDerivedValue(() => getTrackLayout(state.value));
  const [pointIndex, setPointIndex] = useState(MIDDLE_POINT_INDEX);
  const { heightsM, hasFriction } = summary;
  const isMoving = summary.phase === 'moving';
  const heightM = heightsM[pointIndex]!;
  const challengeId = session.challenge?.id;
  const canChangeFriction = challengeId === undefined || challengeId === 'make-heat';
  useFeedbackOnIncrease(sum(heightsM), 'tick');
  useFeedbackOnIncrease(-sum(heightsM), 'tick');
  useFeedbackOnIncrease(isMoving, 'launch');
  useFeedbackOnIncrease(summary.bellCount, 'bell');

  function getReadings() {
    const current = state.get();
    const quantities = t('energyLabs.track.readings', {
      mass: RIDER_MASS_KG,
      speed: formatQuantity(Math.abs(current.velocityMPerSec), 1),
    });
    return `${quantities}\n${formatEnergySum(t, getTrackEnergiesJ(current))}`;
  }

  return (
    <LabFrame
      session={session}
      scene="labs/scenes/park"
      gesture={
        canChangeFriction
          ? createSegment(FRICTION_BUTTON_CENTER, 0, 0)
          : createSegment(getKnobPoint(heightsM, MIDDLE_POINT_INDEX), 0, 50)
      }
      getReadings={getReadings}
      meter={<MotionBlocks layout={layout} capacity={MAX_TRACK_HEIGHT_M} />}
      controls={
        <>
          <IconButton
            icon="locate"
            label={t('energyLabs.track.nextPoint', { pointNumber: pointIndex + 1, heightM })}
            onPress={() => setPointIndex((pointIndex + 1) % TRACK_POINT_COUNT)}
          />
          <IconButton
            icon="arrow-down"
            label={t('labs.lower')}
            onPress={() => dispatch({ type: 'setHeight', pointIndex, heightM: heightM - 1 })}
          />
          <IconButton
            icon="arrow-up"
            label={t('labs.raise')}
            onPress={() => dispatch({ type: 'setHeight', pointIndex, heightM: heightM + 1 })}
          />
          <Button
            label={t(isMoving ? 'energyLabs.track.stop' : 'labs.start')}
            icon={isMoving ? 'stop' : 'play'}
            isSmall
            onPress={() => dispatch({ type: isMoving ? 'rewind' : 'release' })}
            style={styles.startButton}
          />
        </>
      }
    >
      <TrackTube heightsM={heightsM} hasFriction={hasFriction} />
      <StageImage
        image="props/bell"
        at={getTrackPoint(TRACK_LENGTH_M, heightsM.at(-1)!)}
        width={48}
        anchorY={0.8}
      />
      <Sprite layout={layout} part="rider" image="labs/degul-ball" width={68} />
      <StageBox at={getKnobPoint(heightsM, pointIndex)} width={38} style={styles.selection} />
      {heightsM.map((_, index) => (
        <TrackKnob key={index} pointIndex={index} state={state} dispatch={dispatch} />
      ))}
      {canChangeFriction && (
        <StageBox at={FRICTION_BUTTON_CENTER} width={260} height={70} isInteractive>
          <Button
            label={t(hasFriction ? 'energyLabs.track.frictionOff' : 'energyLabs.track.frictionOn')}
            icon="flame"
            variant={hasFriction ? 'secondary' : 'plain'}
            isSmall
            onPress={() => dispatch({ type: 'toggleFriction' })}
          />
        </StageBox>
      )}
    </LabFrame>
  );
}

const styles = StyleSheet.create({
  startButton: { flex: 1 },
  selection: { borderRadius: RADII.pill, backgroundColor: COLORS.distance },
});
