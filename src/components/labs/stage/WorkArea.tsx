import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFeedback } from '../../../hooks/useFeedback';
import { StageImage } from './Sprite';
import { StageBox } from './StageBox';
import { memoizePart, useStageScale, type PartProps, type StagePoint } from './stageGeometry';
import { usePart } from './usePart';

/** Keeps floating-point error from leaving the last block uncounted. */
const BLOCK_TOLERANCE = 1e-6;
/** The cells in labs/work-grid and labs/work-blocks. A smaller area clips them. */
const SHEET_COLUMN_COUNT = 8;
const SHEET_ROW_COUNT = 4;

interface WorkExtent {
  /** Both in cells, and possibly fractional. */
  force: number;
  distance: number;
}

interface WorkAreaProps<Part extends string> extends PartProps<Part, WorkExtent> {
  cellSize: number;
  columnCount: number;
  rowCount: number;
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
  const sheet = {
    width: SHEET_COLUMN_COUNT * cellSize,
    height: SHEET_ROW_COUNT * cellSize,
    anchorX: 0,
    anchorY: 0,
  };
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
      <StageImage {...sheet} image="labs/work-grid" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
          <StageImage {...sheet} image="labs/work-blocks" />
        </Animated.View>
      </Animated.View>
    </StageBox>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
