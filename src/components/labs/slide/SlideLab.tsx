import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import {
  getSlideEnergiesJ,
  HEAVY_MASS_KG,
  LEVEL_HEIGHT_M,
  LIGHT_MASS_KG,
  MAX_LEVEL,
  SLIDE_MODEL,
} from '../../../domain/labs/slideModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import { useTimeout } from '../../../hooks/useTimeout';
import { formatEnergySum, formatQuantity } from '../frame/formatReadings';
import { LabButton } from '../frame/LabButton';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { MotionBlocks } from '../frame/MotionBlocks';
import { DragHandle } from '../stage/DragHandle';
import { DottedDistance, ForceArrow } from '../stage/SegmentParts';
import { Sprite, StageImage } from '../stage/Sprite';
import { BASE_ANCHOR_Y, createSegment, GROUND_Y } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { getDragLevel, getMarkX, getSlideLayout, summarizeSlide } from './slideLayout';

/** How long a result stays on the stage before the ball returns to its start. */
const RESULT_DURATION_MS = 2500;
const GESTURE = createSegment({ x: 88, y: 232 }, -42, -116);
const BALLS = [
  { massKg: LIGHT_MASS_KG, image: 'labs/degul-ball', name: 'light' },
  { massKg: HEAVY_MASS_KG, image: 'labs/degul-heavy', name: 'heavy' },
] as const;

export function SlideLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(SLIDE_MODEL, session, summarizeSlide);
  const layout = useDerivedValue(() => getSlideLayout(state.value));
  const { massKg, level, goalMark, stopMark } = summary;
  useFeedbackOnIncrease(level, 'tick');
  useFeedbackOnIncrease(summary.hasHitBox, 'bump');
  useTimeout(
    () => dispatch({ type: 'setLevel', level }),
    stopMark !== null && !session.isCelebrating ? RESULT_DURATION_MS : null,
  );

  function getReadings() {
    const current = state.get();
    const quantities = t('energyLabs.slide.readings', {
      mass: current.massKg,
      height: formatQuantity(current.startLevel * LEVEL_HEIGHT_M, 1),
      distance: formatQuantity(Math.max(0, current.positionM), 1),
    });
    return `${quantities}\n${formatEnergySum(t, getSlideEnergiesJ(current))}`;
  }

  function releaseBall() {
    'worklet';
    dispatch({ type: 'release' });
  }

  return (
    <LabFrame
      session={session}
      gesture={GESTURE}
      getReadings={getReadings}
      meter={<MotionBlocks layout={layout} capacity={HEAVY_MASS_KG * MAX_LEVEL} />}
      controls={
        <>
          {BALLS.map(ball => (
            <LabButton
              key={ball.name}
              image={ball.image}
              label={t(`energyLabs.slide.${ball.name}`)}
              caption={t(`energyLabs.slide.captions.${ball.name}`)}
              isSelected={ball.massKg === massKg}
              onPress={() => dispatch({ type: 'setMass', massKg: ball.massKg })}
            />
          ))}
          <LabButton
            icon="arrow-down"
            label={t('labs.lower')}
            disabled={level === 1}
            onPress={() => dispatch({ type: 'setLevel', level: level - 1 })}
          />
          <LabButton
            icon="arrow-up"
            label={t('labs.raise')}
            disabled={level === MAX_LEVEL}
            onPress={() => dispatch({ type: 'setLevel', level: level + 1 })}
          />
          <LabButton icon="play" label={t('labs.start')} isPrimary onPress={releaseBall} />
        </>
      }
    >
      {goalMark !== null && (
        <StageImage
          image="labs/flag"
          at={{ x: getMarkX(goalMark), y: GROUND_Y }}
          width={120}
          anchorY={BASE_ANCHOR_Y}
        />
      )}
      {stopMark !== null && (
        <StageLabel
          at={{ x: 240, y: 60 }}
          color="distance"
          text={t('energyLabs.slide.result', { mark: stopMark })}
        />
      )}
      <DottedDistance layout={layout} part="distance" />
      <Sprite layout={layout} part="box" image="props/crate" width={55} />
      <Sprite
        layout={layout}
        part="ball"
        image={BALLS.find(ball => ball.massKg === massKg)!.image}
        width={76}
      />
      <ForceArrow layout={layout} part="push" />
      <DragHandle
        layout={layout}
        part="ball"
        size={76}
        onDrag={({ y }) => {
          'worklet';
          dispatch({ type: 'setLevel', level: getDragLevel(y) });
        }}
        onRelease={releaseBall}
      />
    </LabFrame>
  );
}
