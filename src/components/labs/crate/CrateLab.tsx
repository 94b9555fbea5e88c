import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { COLORS } from '../../../config/theme';
import { CRATE_MODEL, PATH_LENGTH_M } from '../../../domain/labs/crateModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import { LabButton } from '../frame/LabButton';
import { StatusLine } from '../frame/StatusLine';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { formatQuantity } from '../frame/formatReadings';
import { Anchor } from '../stage/Anchor';
import { DragHandle } from '../stage/DragHandle';
import { DottedDistance, ForceArrow } from '../stage/SegmentParts';
import { Actor, Sprite, StageImage } from '../stage/Sprite';
import { StageBox, StagePanel } from '../stage/StageBox';
import { BASE_ANCHOR_Y, createSegment } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { WorkArea } from '../stage/WorkArea';
import {
  BOULDER_BASE,
  CRATE_START,
  FLAG_BASE,
  getCrateDragAction,
  getCrateLayout,
  summarizeCrate,
} from './crateLayout';

const DEGUL_IMAGES = [
  'characters/degul-hello',
  'characters/degul-push',
  'labs/degul-lift',
] as const;
/** The hand touches the lower right of an object, so that it does not cover it. */
const CRATE_GRIP = { x: CRATE_START.x + 24, y: CRATE_START.y + 28 };
const GESTURES = [
  createSegment(CRATE_GRIP, 80, 0),
  createSegment({ x: 70, y: 284 }, -36, 0),
  createSegment(CRATE_GRIP, 0, -100),
];
const WORK_ORIGIN = { x: 36, y: 70 };
const VERDICT_CENTER = { x: 180, y: 20 };

export function CrateLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(CRATE_MODEL, session, summarizeCrate);
  const layout = useDerivedValue(() => getCrateLayout(state.value));
  const { activity, isRaised } = summary;
  const isWorking = activity === 'slide' || activity === 'lift';
  const liftKey = isRaised ? 'putDown' : 'pickUp';
  useFeedbackOnIncrease(activity === 'strain', 'bump');

  function getReadings() {
    const { forceXN, forceYN, workJ } = state.get();
    const forceN = Math.hypot(forceXN, forceYN);
    return t('workLabs.crate.readings', {
      force: forceN,
      distance: formatQuantity(forceN === 0 ? 0 : workJ / forceN),
      work: formatQuantity(workJ, 1),
    });
  }

  return (
    <LabFrame
      session={session}
      gesture={GESTURES[session.challengeIndex] ?? null}
      getReadings={getReadings}
      meter={
        <StatusLine text={t(`workLabs.crate.${activity}`)} color={isWorking ? 'work' : 'text'} />
      }
      controls={
        <>
          <LabButton
            image="labs/boulder"
            label={t('workLabs.crate.pushBoulder')}
            caption={t('workLabs.crate.captions.pushBoulder')}
            onPress={() => dispatch({ type: 'pushBoulder' })}
          />
          <LabButton
            image={isRaised ? 'props/crate' : 'labs/degul-lift'}
            label={t(`workLabs.crate.${liftKey}`)}
            caption={t(`workLabs.crate.captions.${liftKey}`)}
            onPress={() => dispatch({ type: 'toggleLift' })}
          />
          <LabButton
            icon="arrow-back"
            label={t('labs.left')}
            caption={t('labs.captions.left')}
            onPress={() => dispatch({ type: 'slideCrate', xM: 0 })}
          />
          <LabButton
            icon="arrow-forward"
            label={t('labs.right')}
            caption={t('labs.captions.right')}
            onPress={() => dispatch({ type: 'slideCrate', xM: PATH_LENGTH_M })}
          />
        </>
      }
    >
      <StagePanel at={{ x: 180, y: 42 }} width={308} height={72} />
      <WorkArea
        layout={layout}
        part="work"
        at={WORK_ORIGIN}
        cellSize={36}
        columnCount={8}
        rowCount={1}
      />
      <StageLabel
        at={VERDICT_CENTER}
        isOnPanel
        text={t(`workLabs.crate.verdicts.${activity}`)}
        color={isWorking ? 'work' : 'text'}
      />
      <StageImage image="labs/flag" at={FLAG_BASE} width={150} anchorY={BASE_ANCHOR_Y} />
      <StageImage image="labs/shadow" at={BOULDER_BASE} width={140} />
      <StageImage
        image="labs/boulder"
        at={BOULDER_BASE}
        width={112}
        height={160}
        anchorY={BASE_ANCHOR_Y}
      />
      <Anchor layout={layout} part="start">
        <StageBox width={80} style={styles.outline} />
      </Anchor>
      <Sprite layout={layout} part="crate" image="props/crate" width={100} />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={120} />
      <DottedDistance layout={layout} part="distance" />
      <ForceArrow layout={layout} part="force" />
      <Anchor layout={layout} part="forceLabel">
        <StageLabel text={t('labs.force')} color="force" />
      </Anchor>
      <DragHandle
        layout={layout}
        part="boulder"
        size={130}
        onDrag={() => {
          'worklet';
          dispatch({ type: 'pushBoulder' });
        }}
      />
      <DragHandle
        layout={layout}
        part="crate"
        size={104}
        onDrag={point => {
          'worklet';
          dispatch(getCrateDragAction(point));
        }}
      />
    </LabFrame>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderRadius: 8,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.surface,
  },
});
