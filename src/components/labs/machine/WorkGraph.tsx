import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { COLORS, RADII } from '../../../config/theme';
import {
  JAR_WEIGHT_N,
  MAX_RAMP_LENGTH_M,
  type MachineState,
} from '../../../domain/labs/machineModel';
import { LiveValue } from '../frame/LiveValue';
import { DottedDistance, ForceArrow } from '../stage/SegmentParts';
import { StageBox, StagePanel } from '../stage/StageBox';
import { StageLabel } from '../stage/StageLabel';
import { WorkArea } from '../stage/WorkArea';
import {
  CELL_SIZE,
  countWorkBlocks,
  FORCE_CELL_N,
  getForceWidth,
  GRAPH_ORIGIN,
  type getMachineLayout,
  type summarizeMachine,
} from './machineLayout';

const ROW_COUNT = Math.ceil(MAX_RAMP_LENGTH_M);
const PANEL_CENTER = { x: 92, y: 96 };
const DISTANCE_LABEL_CENTER = { x: 46, y: 22 };
const FORCE_LABEL_CENTER = { x: 32, y: 176 };
const BLOCKS_LABEL_CENTER = { x: 130, y: 176 };

interface WorkGraphProps {
  state: SharedValue<MachineState>;
  layout: { readonly value: ReturnType<typeof getMachineLayout> };
  summary: ReturnType<typeof summarizeMachine>;
}

/** The work done so far, inside the outline of a whole lift. A red line is the force limit. */
export function WorkGraph({ state, layout, summary }: WorkGraphProps) {
  const { t } = useTranslation();
  const { effortN, fullDistanceM, maxForceN } = summary;
  return (
    <>
      <StagePanel at={PANEL_CENTER} width={168} height={148} />
      <WorkArea
        layout={layout}
        part="work"
        at={GRAPH_ORIGIN}
        cellSize={CELL_SIZE}
        columnCount={JAR_WEIGHT_N / FORCE_CELL_N}
        rowCount={ROW_COUNT}
      />
      <StageBox
        at={GRAPH_ORIGIN}
        width={getForceWidth(effortN)}
        height={fullDistanceM * CELL_SIZE}
        anchorX={0}
        anchorY={1}
        style={styles.fullWork}
      />
      {maxForceN < JAR_WEIGHT_N && (
        <StageBox
          at={{ x: GRAPH_ORIGIN.x + getForceWidth(maxForceN), y: GRAPH_ORIGIN.y }}
          width={3}
          height={ROW_COUNT * CELL_SIZE}
          anchorY={1}
          style={styles.forceLimit}
        />
      )}
      <ForceArrow layout={layout} part="graphForce" />
      <DottedDistance layout={layout} part="graphDistance" />
      <StageLabel at={DISTANCE_LABEL_CENTER} text={t('labs.distance')} color="distance" />
      <StageLabel at={FORCE_LABEL_CENTER} text={t('labs.force')} color="force" />
      <LiveValue state={state} getValue={countWorkBlocks}>
        {blockCount => (
          <StageLabel
            at={BLOCKS_LABEL_CENTER}
            text={t('workLabs.hoist.blocks', { blockCount })}
            color="work"
          />
        )}
      </LiveValue>
    </>
  );
}

const styles = StyleSheet.create({
  fullWork: { borderRadius: 6, borderWidth: 2, borderStyle: 'dashed', borderColor: COLORS.work },
  forceLimit: { borderRadius: RADII.pill, backgroundColor: COLORS.force },
});
