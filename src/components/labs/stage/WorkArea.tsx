import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CLAY_COLORS, COLORS, SHADOWS } from '../../../config/theme';
import { StageBox } from './StageBox';
import { useStageScale, type PartProps, type StagePoint } from './stageGeometry';

export interface WorkExtent {
  /** Both in cells, and possibly fractional. */
  force: number;
  distance: number;
}

interface WorkAreaProps<Part extends string> extends PartProps<Part, WorkExtent> {
  /** The bottom left corner. */
  at: StagePoint;
  cellSize: number;
  columnCount: number;
  rowCount: number;
}

/** Shows work as a rectangle of blocks, with force across and distance upwards. */
export function WorkArea<Part extends string>(props: WorkAreaProps<Part>) {
  const { layout, part, at, cellSize, columnCount, rowCount } = props;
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
  const clipStyle = useAnimatedStyle(() => getOffsetStyle(layout.value[part], 1));
  const contentStyle = useAnimatedStyle(() => getOffsetStyle(layout.value[part], -1));

  function renderCells(style: ViewStyle) {
    return Array.from({ length: columnCount * rowCount }, (_, index) => (
      <StageBox
        key={index}
        at={{
          x: ((index % columnCount) + 0.5) * cellSize,
          y: (Math.floor(index / columnCount) + 0.5) * cellSize,
        }}
        width={cellSize * 0.92}
        style={[style, { borderRadius: cellPoints * 0.2 }]}
      />
    ));
  }

  return (
    <StageBox
      at={at}
      width={columnCount * cellSize}
      height={rowCount * cellSize}
      anchorX={0}
      anchorY={1}
      style={styles.clip}
    >
      {renderCells(styles.emptyCell)}
      <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
          {renderCells(styles.block)}
        </Animated.View>
      </Animated.View>
    </StageBox>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  emptyCell: { backgroundColor: COLORS.track, opacity: 0.7 },
  block: {
    backgroundColor: CLAY_COLORS.violet,
    boxShadow: `${SHADOWS.shine}, inset 0 -5px 6px ${COLORS.work}`,
  },
});
