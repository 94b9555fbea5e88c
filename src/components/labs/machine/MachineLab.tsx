import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { COLORS, RADII, SHADOWS } from '../../../config/theme';
import {
  JAR_WEIGHT_N,
  MACHINE_MODEL,
  MACHINES,
  MAX_RAMP_LENGTH_M,
  type Machine,
} from '../../../domain/labs/machineModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import type { ImageName } from '../../../types/content';
import { IconButton, PictureButton, StatusLine } from '../frame/LabControls';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { formatQuantity } from '../frame/formatReadings';
import { DragHandle } from '../stage/DragHandle';
import { DottedDistance, ForceArrow, Rope } from '../stage/SegmentParts';
import { Actor, Sprite } from '../stage/Sprite';
import { StageBox } from '../stage/StageBox';
import { createSegment, projectOnSegment } from '../stage/stageGeometry';
import { StageLabel } from '../stage/StageLabel';
import { WorkArea } from '../stage/WorkArea';
import {
  CELL_SIZE,
  FORCE_CELL_N,
  getEffortPath,
  getMachineLayout,
  getRampLengthM,
  GRAPH_ORIGIN,
  SHEAVE_RADIUS,
  summarizeMachine,
} from './machineLayout';
import { LENGTHEN_BUTTON_CENTER, Ramp } from './Ramp';

const DEGUL_IMAGES = ['characters/degul-push', 'characters/degul-oops', 'labs/degul-lift'] as const;
const MACHINE_IMAGES: Record<Machine, ImageName> = {
  hands: 'labs/degul-lift',
  ramp: 'tools/ramp-plain',
  fixedPulley: 'labs/fixed-pulley',
  movablePulley: 'labs/movable-pulley',
};
const GESTURES = [
  createSegment({ x: 264, y: 276 }, 0, -80),
  createSegment(LENGTHEN_BUTTON_CENTER, 0, 0),
  createSegment({ x: 232, y: 100 }, 0, 80),
] as const;
const SHEAVE_WIDTH = 2 * SHEAVE_RADIUS + 8;

export function MachineLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(MACHINE_MODEL, session, summarizeMachine);
  const layout = useDerivedValue(() => getMachineLayout(state.value));
  const { machine, effortN, isLifted, isTooHeavy } = summary;
  const hasPulley = machine === 'fixedPulley' || machine === 'movablePulley';
  useFeedbackOnIncrease(summary.isStraining, 'bump');
  useFeedbackOnIncrease(isLifted, 'star');

  function getReadings() {
    const { distanceM } = state.get();
    return t('workLabs.machine.readings', {
      force: formatQuantity(effortN, 1),
      distance: formatQuantity(distanceM),
      work: formatQuantity(effortN * distanceM, 0),
    });
  }

  const status = t(`workLabs.machine.statuses.${isTooHeavy ? 'tooHeavy' : machine}`);
  return (
    <LabFrame
      session={session}
      scene="labs/scenes/forest"
      gesture={GESTURES[session.challengeIndex] ?? GESTURES[0]}
      getReadings={getReadings}
      meter={<StatusLine text={status} color={isTooHeavy ? 'force' : 'text'} />}
      controls={
        <>
          {MACHINES.map(option => (
            <PictureButton
              key={option}
              image={MACHINE_IMAGES[option]}
              label={t(`workLabs.machine.names.${option}`)}
              isSelected={option === machine}
              onPress={() => dispatch({ type: 'setMachine', machine: option })}
            />
          ))}
          <IconButton
            icon={isLifted ? 'arrow-down' : 'arrow-up'}
            label={t(isLifted ? 'labs.lower' : 'labs.raise')}
            isPrimary
            onPress={() => dispatch({ type: 'move', fraction: isLifted ? 0 : 1 })}
          />
        </>
      }
    >
      <StageBox at={{ x: 81, y: 80 }} width={142} height={120} style={styles.graph} />
      <WorkArea
        layout={layout}
        part="work"
        at={GRAPH_ORIGIN}
        cellSize={CELL_SIZE}
        columnCount={JAR_WEIGHT_N / FORCE_CELL_N}
        rowCount={MAX_RAMP_LENGTH_M}
      />
      <StageBox
        at={GRAPH_ORIGIN}
        width={(effortN / FORCE_CELL_N) * CELL_SIZE}
        height={summary.fullDistanceM * CELL_SIZE}
        anchorX={0}
        anchorY={1}
        style={styles.fullWork}
      />
      {summary.maxForceN < JAR_WEIGHT_N && (
        <StageBox
          at={{ x: GRAPH_ORIGIN.x + (summary.maxForceN / FORCE_CELL_N) * CELL_SIZE, y: 80 }}
          width={3}
          height={112}
          style={styles.forceLimit}
        />
      )}
      <ForceArrow layout={layout} part="graphForce" />
      <DottedDistance layout={layout} part="graphDistance" />
      <StageLabel
        at={{ x: 81, y: 152 }}
        text={t('workLabs.hoist.blocks', { blockCount: summary.blockCount })}
        color="work"
      />
      {machine === 'ramp' && (
        <Ramp
          lengthM={summary.rampLengthM}
          onChangeLength={lengthM => dispatch({ type: 'setRampLength', lengthM })}
        />
      )}
      {hasPulley && (
        <>
          <Rope layout={layout} part="pullRope" />
          <Rope layout={layout} part="loadRope" />
          <Sprite layout={layout} part="fixedSheave" image="labs/sheave" width={SHEAVE_WIDTH} />
        </>
      )}
      {machine === 'movablePulley' && (
        <>
          <Rope layout={layout} part="anchorRope" />
          <Sprite layout={layout} part="movableSheave" image="labs/sheave" width={SHEAVE_WIDTH} />
        </>
      )}
      <DottedDistance layout={layout} part="distance" />
      <Sprite layout={layout} part="jar" image="labs/honey" width={54} />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={84} />
      <ForceArrow layout={layout} part="force" />
      <DragHandle
        layout={layout}
        part="effort"
        size={64}
        knob={hasPulley ? 'vertical' : undefined}
        onDrag={point => {
          'worklet';
          dispatch({ type: 'move', fraction: projectOnSegment(getEffortPath(state.value), point) });
        }}
      />
      {machine === 'ramp' && (
        <DragHandle
          layout={layout}
          part="rampFoot"
          knob="horizontal"
          onDrag={({ x }) => {
            'worklet';
            dispatch({ type: 'setRampLength', lengthM: getRampLengthM(x) });
          }}
        />
      )}
    </LabFrame>
  );
}

const styles = StyleSheet.create({
  graph: { borderRadius: RADII.small, backgroundColor: COLORS.pill, boxShadow: SHADOWS.pill },
  fullWork: {
    borderRadius: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.work,
  },
  forceLimit: { borderRadius: RADII.pill, backgroundColor: COLORS.force },
});
