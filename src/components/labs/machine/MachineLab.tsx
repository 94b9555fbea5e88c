import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { MACHINE_MODEL, MACHINES, type Machine } from '../../../domain/labs/machineModel';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import type { ImageName } from '../../../types/content';
import { LabButton } from '../frame/LabButton';
import { StatusLine } from '../frame/StatusLine';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { formatQuantity } from '../frame/formatReadings';
import { DragHandle } from '../stage/DragHandle';
import { DottedDistance, ForceArrow, Rope } from '../stage/SegmentParts';
import { Actor, Sprite } from '../stage/Sprite';
import { createSegment, projectOnSegment } from '../stage/stageGeometry';
import {
  getEffortPath,
  getMachineLayout,
  getRampLengthM,
  SHEAVE_RADIUS,
  summarizeMachine,
} from './machineLayout';
import { LENGTHEN_BUTTON_CENTER, Ramp } from './Ramp';
import { WorkGraph } from './WorkGraph';

const DEGUL_IMAGES = ['characters/degul-push', 'characters/degul-oops', 'labs/degul-lift'] as const;
const MACHINE_IMAGES: Record<Machine, ImageName> = {
  hands: 'labs/degul-lift',
  ramp: 'tools/ramp-plain',
  fixedPulley: 'labs/fixed-pulley',
  movablePulley: 'labs/movable-pulley',
};
const GESTURES = [
  createSegment({ x: 258, y: 292 }, 0, -80),
  createSegment({ x: LENGTHEN_BUTTON_CENTER.x + 12, y: LENGTHEN_BUTTON_CENTER.y + 14 }, 0, 0),
  createSegment({ x: 220, y: 112 }, 0, 80),
];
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
      gesture={GESTURES[session.challengeIndex] ?? null}
      getReadings={getReadings}
      meter={<StatusLine text={status} color={isTooHeavy ? 'force' : 'text'} />}
      controls={
        <>
          {MACHINES.map(option => (
            <LabButton
              key={option}
              image={MACHINE_IMAGES[option]}
              label={t(`workLabs.machine.names.${option}`)}
              caption={t(`workLabs.machine.captions.${option}`)}
              isSelected={option === machine}
              onPress={() => dispatch({ type: 'setMachine', machine: option })}
            />
          ))}
          <LabButton
            icon={isLifted ? 'arrow-down' : 'arrow-up'}
            label={t(isLifted ? 'labs.lower' : 'labs.raise')}
            isPrimary
            onPress={() => dispatch({ type: 'move', fraction: isLifted ? 0 : 1 })}
          />
        </>
      }
    >
      <WorkGraph state={state} layout={layout} summary={summary} />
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
      <Sprite layout={layout} part="jar" image="labs/honey" width={58} />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={92} />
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
