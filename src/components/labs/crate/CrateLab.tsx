import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { COLORS, RADII, SHADOWS } from '../../../config/theme';
import { CRATE_MODEL, PATH_LENGTH_M } from '../../../domain/labs/crateModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import { IconButton, PictureButton, StatusLine } from '../frame/LabControls';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { formatQuantity } from '../frame/formatReadings';
import { Anchor } from '../stage/Anchor';
import { DragHandle } from '../stage/DragHandle';
import { DottedDistance, ForceArrow } from '../stage/SegmentParts';
import { Actor, Sprite, StageImage } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { BASE_ANCHOR_Y, createSegment, type Segment } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { WorkArea } from '../stage/WorkArea';
import {
  BOULDER_CENTER,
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
const GESTURES: Record<string, Segment> = {
  'push-boulder': createSegment({ x: 70, y: 250 }, -40, 0),
  'carry-crate': createSegment(CRATE_START, 0, -80),
};

export function CrateLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(CRATE_MODEL, session, summarizeCrate);
  const layout = useDerivedValue(() => getCrateLayout(state.value));
  const { activity, isRaised } = summary;
  const isWorking = activity === 'slide' || activity === 'lift';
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
      scene="labs/scenes/meadow"
      gesture={GESTURES[session.challenge?.id ?? ''] ?? createSegment(CRATE_START, 80, 0)}
      getReadings={getReadings}
      meter={
        <StatusLine text={t(`workLabs.crate.${activity}`)} color={isWorking ? 'work' : 'text'} />
      }
      controls={
        <>
          <PictureButton
            image="labs/boulder"
            label={t('workLabs.crate.pushBoulder')}
            onPress={() => dispatch({ type: 'pushBoulder' })}
          />
          <PictureButton
            image={isRaised ? 'props/crate' : 'labs/degul-lift'}
            label={t(isRaised ? 'workLabs.crate.putDown' : 'workLabs.crate.pickUp')}
            onPress={() => dispatch({ type: 'toggleLift' })}
          />
          <IconButton
            icon="arrow-back"
            label={t('labs.left')}
            onPress={() => dispatch({ type: 'slideCrate', xM: 0 })}
          />
          <IconButton
            icon="arrow-forward"
            label={t('labs.right')}
            onPress={() => dispatch({ type: 'slideCrate', xM: PATH_LENGTH_M })}
          />
        </>
      }
    >
      <StageBox at={{ x: 180, y: 68 }} width={272} height={46} style={styles.tray} />
      <WorkArea
        layout={layout}
        part="work"
        at={{ x: 52, y: 84 }}
        cellSize={32}
        columnCount={8}
        rowCount={1}
      />
      <StageLabel
        at={{ x: 180, y: 32 }}
        text={t(`workLabs.crate.verdicts.${activity}`)}
        color={isWorking ? 'work' : 'text'}
      />
      <StageImage
        image="labs/flag"
        at={FLAG_BASE}
        width={104}
        anchorX={0.56}
        anchorY={BASE_ANCHOR_Y}
      />
      <StageImage image="labs/shadow" at={{ x: BOULDER_CENTER.x, y: 302 }} width={150} />
      <StageImage image="labs/boulder" at={{ x: BOULDER_CENTER.x, y: 244 }} width={120} />
      <Anchor layout={layout} part="start">
        <StageBox width={64} style={styles.outline} />
      </Anchor>
      <Sprite layout={layout} part="crate" image="props/crate" width={80} />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={92} />
      <DottedDistance layout={layout} part="distance" />
      <ForceArrow layout={layout} part="force" />
      <Anchor layout={layout} part="forceLabel">
        <StageLabel text={t('labs.force')} color="force" />
      </Anchor>
      <DragHandle
        layout={layout}
        part="boulder"
        size={100}
        onDrag={() => {
          'worklet';
          dispatch({ type: 'pushBoulder' });
        }}
      />
      <DragHandle
        layout={layout}
        part="crate"
        size={90}
        onDrag={point => {
          'worklet';
          dispatch(getCrateDragAction(point));
        }}
      />
    </LabFrame>
  );
}

const styles = StyleSheet.create({
  tray: { borderRadius: RADII.small, backgroundColor: COLORS.pill, boxShadow: SHADOWS.pill },
  outline: {
    borderRadius: 8,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.surface,
  },
});
