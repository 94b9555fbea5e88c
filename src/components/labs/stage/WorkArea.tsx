import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CLAY_COLORS, COLORS, SHADOWS } from '../../../config/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import { StageBox } from './StageBox';
import { memoizePart, useStageScale, type PartProps, type StagePoint } from './stageGeometry';
import { usePart } from './usePart';

/** Keeps floating-point error from leaving the last block uncounted. */
const BLOCK_TOLERANCE = 1e-6;

interface WorkExtent {
  /** Both in cells, and possibly fractional. */
  force: number;
  distance: number;
}

interface Grid {
  cellSize: number;
  columnCount: number;
  rowCount: number;
}

interface CellsProps extends Grid {
  style: ViewStyle;
}

function Cells({ cellSize, columnCount, rowCount, style }: CellsProps) {
  const borderRadius = cellSize * useStageScale() * 0.2;
  return Array.from({ length: columnCount * rowCount }, (_, index) => (
    <StageBox
      key={index}
      at={{
        x: ((index % columnCount) + 0.5) * cellSize,
        y: (Math.floor(index / columnCount) + 0.5) * cellSize,
      }}
      width={cellSize * 0.92}
      style={[style, { borderRadius }]}
    />
  ));
}

interface WorkAreaProps<Part extends string> extends PartProps<Part, WorkExtent>, Grid {
  /** The bottom left corner. */
  at: StagePoint;
}

/** Shows work as a rectangle of blocks, with force across and distance upwards. Each one ticks. */
export const WorkArea = memoizePart(function WorkAreaView<Part extends string>(
  props: WorkAreaProps<Part>,
) {
  const { at, cellSize, columnCount, rowCount } = props;
  const extent = usePart<Part, WorkExtent>(props);
  const playFeedback = useFeedback();
  const grid = { cellSize, columnCount, rowCount };
  const cellPoints = cellSize * useStageScale();
  // The clipping view and its content move by opposite offsets, which leaves the blocks in place.
  function getOffsetStyle({ force, distance }: WorkExtent, sign: number) {
    'worklet';
    return {
      transform: [
        { translateX: sign * (force - columnCount) * cellPoints },
        { translateY: sign * (rowCount - distance) * cellPoints },
      ],
    };
  }
  useAnimatedReaction(
    () => Math.floor(extent.value.force * extent.value.distance + BLOCK_TOLERANCE),
    (blockCount, previousCount) => {
      if (previousCount !== null && blockCount > previousCount) {
        scheduleOnRN(playFeedback, 'tick');
      }
    },
  );
  const clipStyle = useAnimatedStyle(() => getOffsetStyle(extent.value, 1));
  const contentStyle = useAnimatedStyle(() => getOffsetStyle(extent.value, -1));

  return (
    <StageBox
      at={at}
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      anchorX={0}
      anchorY={1}
      style={styles.clip}
    >
      <Cells {...grid} style={styles.emptyCell} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
          <Cells {...grid} style={styles.block} />
        </Animated.View>
      </Animated.View>
    </StageBox>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  emptyCell: { backgroundColor: COLORS.track, opacity: 0.7 },
  block: {
    backgroundColor: CLAY_COLORS.violet,
    boxShadow: `${SHADOWS.shine}, inset 0 -5px 6px ${COLORS.work}`,
  },
});
