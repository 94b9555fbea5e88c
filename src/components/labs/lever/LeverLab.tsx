import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GRAVITY_M_PER_SEC2 } from '../../../domain/labs/labModel';
import {
  EFFORT_MASS_KG,
  getArmsM,
  LEVER_MODEL,
  LEVER_STEP_M,
  LOAD_MASSES_KG,
  PLANK_LENGTH_M,
  type LeverLoad,
  type LeverPart,
} from '../../../domain/labs/leverModel';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import type { ImageName } from '../../../types/content';
import { Button } from '../../common/Button';
import { LabButton } from '../frame/LabButton';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { formatQuantity } from '../frame/formatReadings';
import { Anchor } from '../stage/Anchor';
import { DragHandle } from '../stage/DragHandle';
import { DottedDistance, ForceArrow } from '../stage/SegmentParts';
import { Actor, Sprite, StageImage } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { BASE_ANCHOR_Y, createSegment } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { getLeverLayout, PLANK_LEFT_X, summarizeLever, UNITS_PER_M } from './leverLayout';
import { LeverStatus } from './LeverStatus';

const PARTS: LeverPart[] = ['effort', 'fulcrum', 'load'];
const DEGUL_IMAGES = ['characters/degul-oops', 'characters/degul-cheer'] as const;
const LOADS: Record<LeverLoad, { image: ImageName; width: number; next: LeverLoad }> = {
  owl: { image: 'characters/owl-cheer', width: 100, next: 'boulder' },
  boulder: { image: 'labs/boulder', width: 92, next: 'jjirit' },
  jjirit: { image: 'characters/jjirit-hello', width: 68, next: 'owl' },
};
const GESTURES = [
  createSegment({ x: 330, y: 250 }, -60, -16),
  createSegment({ x: 192, y: 290 }, 70, 0),
  createSegment({ x: 84, y: 238 }, 56, 0),
];
/** One dot for each step along the plank, so that the arms can be compared by counting. */
const DOT_SPACING = LEVER_STEP_M * UNITS_PER_M;

export function LeverLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(LEVER_MODEL, session, summarizeLever);
  const layout = useDerivedValue(() => getLeverLayout(state.value));
  const [selectedPart, setSelectedPart] = useState<LeverPart>('load');
  const playFeedback = useFeedback();
  const load = LOADS[summary.load];
  const partImages: Record<LeverPart, ImageName> = {
    effort: 'characters/degul-hello',
    fulcrum: 'props/fulcrum',
    load: load.image,
  };
  useAnimatedReaction(
    () => Object.values(state.value.positionsM).join(),
    (positions, previousPositions) => {
      if (previousPositions !== null && positions !== previousPositions) {
        scheduleOnRN(playFeedback, 'tick');
      }
    },
  );

  function getReadings() {
    const armsM = getArmsM(state.get());
    const formatTorque = (massKg: number, armM: number) => {
      const weightN = massKg * GRAVITY_M_PER_SEC2;
      return `${formatQuantity(weightN)} N × ${armM} m = ${formatQuantity(weightN * armM)} N·m`;
    };
    return t('workLabs.lever.readings', {
      left: formatTorque(EFFORT_MASS_KG, armsM.effort),
      right: formatTorque(LOAD_MASSES_KG[summary.load], armsM.load),
    });
  }

  return (
    <LabFrame
      session={session}
      gesture={GESTURES[session.challengeIndex] ?? null}
      getReadings={getReadings}
      meter={<LeverStatus state={state} />}
      controls={
        <>
          <LabButton
            icon="arrow-back"
            label={t('labs.left')}
            caption={t('labs.captions.left')}
            onPress={() => dispatch({ type: 'shift', part: selectedPart, direction: -1 })}
          />
          {PARTS.map(part => (
            <LabButton
              key={part}
              image={partImages[part]}
              label={t(`workLabs.lever.select.${part}`)}
              caption={t(`workLabs.lever.captions.${part}`)}
              isSelected={part === selectedPart}
              onPress={() => setSelectedPart(part)}
            />
          ))}
          <LabButton
            icon="arrow-forward"
            label={t('labs.right')}
            caption={t('labs.captions.right')}
            onPress={() => dispatch({ type: 'shift', part: selectedPart, direction: 1 })}
          />
        </>
      }
    >
      <Anchor layout={layout} part="fulcrum">
        <StageImage image="labs/shadow" at={{ x: 0, y: 22 }} width={100} />
        <StageImage image="props/fulcrum" width={78} anchorY={0.64} />
        <StageLabel at={{ x: 0, y: 40 }} text={t('workLabs.lever.fulcrum')} color="link" />
      </Anchor>
      <Sprite
        layout={layout}
        part="plank"
        image="props/plank"
        width={PLANK_LENGTH_M * UNITS_PER_M + 8}
        height={22}
      />
      <DottedDistance layout={layout} part="effortArm" dotSpacing={DOT_SPACING} />
      <DottedDistance layout={layout} part="loadArm" dotSpacing={DOT_SPACING} />
      <Sprite
        layout={layout}
        part="loadBase"
        image={load.image}
        width={load.width}
        anchorY={BASE_ANCHOR_Y}
      />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={92} />
      {(['effort', 'load'] as const).map(part => (
        <Anchor key={part} layout={layout} part={`${part}Label`}>
          <StageLabel text={t(`workLabs.lever.${part}`)} />
        </Anchor>
      ))}
      <ForceArrow layout={layout} part="effortArrow" />
      <ForceArrow layout={layout} part="loadArrow" />
      {PARTS.map(part => (
        <DragHandle
          key={part}
          layout={layout}
          part={part}
          size={part === 'fulcrum' ? 72 : 92}
          knob={part === 'fulcrum' ? 'horizontal' : undefined}
          onDrag={({ x }) => {
            'worklet';
            dispatch({ type: 'drag', part, positionM: (x - PLANK_LEFT_X) / UNITS_PER_M });
          }}
          onRelease={() => {
            'worklet';
            dispatch({ type: 'release' });
          }}
        />
      ))}
      {session.challenge === null && (
        <StageBox at={{ x: 110, y: 36 }} width={220} height={70} isInteractive>
          <Button
            label={t('workLabs.lever.swap')}
            icon="swap-horizontal"
            variant="plain"
            isSmall
            onPress={() => dispatch({ type: 'setLoad', load: load.next })}
          />
        </StageBox>
      )}
    </LabFrame>
  );
}
