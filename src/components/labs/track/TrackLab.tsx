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
import { LabButton } from '../frame/LabButton';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { MotionBlocks } from '../frame/MotionBlocks';
import { Sprite, StageImage } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { createSegment } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { TrackKnob } from './TrackKnob';
import { getKnobPoint, getTrackLayout, getTrackPoint, summarizeTrack } from './trackLayout';
import { TrackTube } from './TrackTube';

const MIDDLE_POINT_INDEX = 2;
const FRICTION_BUTTON_CENTER = { x: 180, y: 34 };
const FRICTION_GESTURE = createSegment({ x: 226, y: 52 }, 0, 0);
/** Puts the hand's fingertip on the rim of a knob. */
const KNOB_RIM_OFFSET = 12;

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

  const knob = getKnobPoint(heightsM, MIDDLE_POINT_INDEX);
  const knobGesture = createSegment(
    { x: knob.x + KNOB_RIM_OFFSET, y: knob.y + KNOB_RIM_OFFSET },
    0,
    60,
  );
  return (
    <LabFrame
      session={session}
      gesture={canChangeFriction ? FRICTION_GESTURE : knobGesture}
      getReadings={getReadings}
      meter={<MotionBlocks layout={layout} capacity={MAX_TRACK_HEIGHT_M} />}
      controls={
        <>
          <LabButton
            icon="locate"
            label={t('energyLabs.track.nextPoint', { pointNumber: pointIndex + 1, heightM })}
            caption={t('energyLabs.track.pointCaption')}
            onPress={() => setPointIndex((pointIndex + 1) % TRACK_POINT_COUNT)}
          />
          <LabButton
            icon="arrow-down"
            label={t('labs.lower')}
            disabled={heightM === 0}
            onPress={() => dispatch({ type: 'setHeight', pointIndex, heightM: heightM - 1 })}
          />
          <LabButton
            icon="arrow-up"
            label={t('labs.raise')}
            disabled={heightM === MAX_TRACK_HEIGHT_M}
            onPress={() => dispatch({ type: 'setHeight', pointIndex, heightM: heightM + 1 })}
          />
          <LabButton
            label={t(isMoving ? 'energyLabs.track.stop' : 'labs.start')}
            icon={isMoving ? 'stop' : 'play'}
            isPrimary
            onPress={() => dispatch({ type: isMoving ? 'rewind' : 'release' })}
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
      <StageLabel
        at={{ x: 104, y: getTrackPoint(0, heightsM[0]!).y }}
        text={t('energyLabs.track.startHeight')}
        color="distance"
      />
      <Sprite layout={layout} part="rider" image="labs/degul-ball" width={68} />
      <StageBox at={getKnobPoint(heightsM, pointIndex)} width={42} style={styles.selection} />
      {heightsM.map((_, index) => (
        <TrackKnob key={index} pointIndex={index} state={state} dispatch={dispatch} />
      ))}
      {canChangeFriction && (
        <StageBox at={FRICTION_BUTTON_CENTER} width={340} height={70} isInteractive>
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
  selection: { borderRadius: RADII.pill, backgroundColor: COLORS.distance },
});
