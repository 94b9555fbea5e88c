import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { COLORS } from '../../../config/theme';
import {
  APPLE_WEIGHT_N,
  getHoistWorkJ,
  HOIST_MODEL,
  MAX_APPLE_COUNT,
  MAX_HOIST_HEIGHT_M,
  TWO_WAYS_WORK_J,
} from '../../../domain/labs/hoistModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import { LabButton } from '../frame/LabButton';
import { LiveValue } from '../frame/LiveValue';
import { StatusLine } from '../frame/StatusLine';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { formatQuantity } from '../frame/formatReadings';
import { Anchor } from '../stage/Anchor';
import { DottedDistance, ForceArrow, Rope } from '../stage/SegmentParts';
import { Actor, Sprite, StageImage } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { createSegment } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { WorkArea } from '../stage/WorkArea';
import { HoistHandles } from './HoistHandles';
import {
  BASKET_X,
  CELL_SIZE,
  getHoistLayout,
  getLevel,
  GRID_ORIGIN,
  SHEAVE_RADIUS,
  summarizeHoist,
} from './hoistLayout';

const DEGUL_IMAGES = ['characters/degul-hello', 'characters/degul-push'] as const;
const APPLE_OFFSETS = [
  { x: 0, y: -15 },
  { x: -18, y: -13 },
  { x: 18, y: -13 },
  { x: -12, y: -32 },
];
const BASKET_GESTURE = createSegment({ x: BASKET_X + 10, y: 296 }, 0, -3 * CELL_SIZE);
const CORNER_GESTURE = createSegment({ x: GRID_ORIGIN.x + CELL_SIZE, y: 310 }, 50, -90);
const BLOCKS_LABEL_CENTER = { x: 256, y: 74 };
const DISTANCE_LABEL_CENTER = { x: 196, y: 108 };
const FORCE_LABEL_CENTER = { x: 138, y: 320 };

export function HoistLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(HOIST_MODEL, session, summarizeHoist);
  const layout = useDerivedValue(() => getHoistLayout(state.value));
  const { appleCount, firstSolutionAppleCount } = summary;
  const hasFirstShape = session.challenge?.id === 'two-ways' && firstSolutionAppleCount !== null;
  useFeedbackOnIncrease(appleCount, 'place');

  function getReadings() {
    const current = state.get();
    return t('workLabs.hoist.readings', {
      force: current.appleCount * APPLE_WEIGHT_N,
      distance: formatQuantity(current.heightM, 1),
      work: formatQuantity(getHoistWorkJ(current), 1),
    });
  }

  function changeHeight(changeM: number) {
    dispatch({ type: 'setHeight', heightM: Math.round(state.get().targetHeightM) + changeM });
  }

  function renderStatus(level: number) {
    const key = level === 0 ? 'hint' : 'status';
    return <StatusLine text={t(`workLabs.hoist.${key}`, { appleCount, level })} />;
  }

  function renderHeightButtons(level: number) {
    return (
      <>
        <LabButton
          icon="arrow-down"
          label={t('labs.lower')}
          disabled={level === 0}
          onPress={() => changeHeight(-1)}
        />
        <LabButton
          icon="arrow-up"
          label={t('labs.raise')}
          isPrimary
          disabled={level === MAX_HOIST_HEIGHT_M}
          onPress={() => changeHeight(1)}
        />
      </>
    );
  }

  function renderBlockLabel(level: number) {
    const blockCount = appleCount * APPLE_WEIGHT_N * level;
    const needsSecondShape =
      hasFirstShape && blockCount === TWO_WAYS_WORK_J && !session.isCelebrating;
    const text = t(`workLabs.hoist.${needsSecondShape ? 'oneMore' : 'blocks'}`, { blockCount });
    return <StageLabel at={BLOCKS_LABEL_CENTER} color="work" text={text} />;
  }

  return (
    <LabFrame
      session={session}
      gesture={session.challengeIndex === 0 ? BASKET_GESTURE : CORNER_GESTURE}
      getReadings={getReadings}
      meter={
        <LiveValue state={state} getValue={getLevel}>
          {renderStatus}
        </LiveValue>
      }
      controls={
        <>
          <LiveValue state={state} getValue={getLevel}>
            {renderHeightButtons}
          </LiveValue>
          <LabButton
            icon="remove"
            label={t('workLabs.hoist.removeApple')}
            caption={t('workLabs.hoist.captions.removeApple')}
            disabled={appleCount === 1}
            onPress={() => dispatch({ type: 'setAppleCount', appleCount: appleCount - 1 })}
          />
          <LabButton
            image="labs/apple"
            label={t('workLabs.hoist.addApple')}
            caption={t('workLabs.hoist.captions.addApple')}
            disabled={appleCount === MAX_APPLE_COUNT}
            onPress={() => dispatch({ type: 'setAppleCount', appleCount: appleCount + 1 })}
          />
        </>
      }
    >
      <WorkArea
        layout={layout}
        part="work"
        at={GRID_ORIGIN}
        cellSize={CELL_SIZE}
        columnCount={MAX_APPLE_COUNT}
        rowCount={MAX_HOIST_HEIGHT_M}
      />
      {hasFirstShape && (
        <StageBox
          at={GRID_ORIGIN}
          width={firstSolutionAppleCount * CELL_SIZE}
          height={(TWO_WAYS_WORK_J / firstSolutionAppleCount) * CELL_SIZE}
          anchorX={0}
          anchorY={1}
          style={styles.firstShape}
        />
      )}
      <LiveValue state={state} getValue={getLevel}>
        {renderBlockLabel}
      </LiveValue>
      <Rope layout={layout} part="pullRope" />
      <Rope layout={layout} part="loadRope" />
      <Sprite layout={layout} part="sheave" image="labs/sheave" width={2 * SHEAVE_RADIUS + 8} />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={96} />
      <ForceArrow layout={layout} part="force" />
      <Anchor layout={layout} part="basket">
        {APPLE_OFFSETS.slice(0, appleCount).map((offset, index) => (
          <StageImage key={index} image="labs/apple" at={offset} width={32} />
        ))}
        <StageImage image="labs/basket" width={66} anchorY={0.67} />
      </Anchor>
      <DottedDistance layout={layout} part="distance" />
      <ForceArrow layout={layout} part="forceSide" />
      <StageLabel at={DISTANCE_LABEL_CENTER} text={t('labs.distance')} color="distance" />
      <StageLabel at={FORCE_LABEL_CENTER} text={t('labs.force')} color="force" />
      <HoistHandles layout={layout} dispatch={dispatch} />
    </LabFrame>
  );
}

const styles = StyleSheet.create({
  firstShape: {
    borderRadius: 8,
    borderWidth: 4,
    borderStyle: 'dashed',
    borderColor: COLORS.highlight,
  },
});
