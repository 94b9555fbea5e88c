import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { Screen } from './Screen';
import { TrailScenery } from './TrailScenery';

const TOP_BAR_HEIGHT = 64;
const HEADER_HEIGHT = 130;
const FLOWER_BED_HEIGHT = 70;
const MAX_TRAIL_WIDTH = 460;
/** Keeps the sky picture's upper edge at or above the top of the screen. */
const MAX_HORIZON_FRACTION = 0.56;

/** The height on the screen to which the lower edge of the current stop scrolls. */
const CURRENT_STOP_FRACTION = 0.65;

interface TrailProps {
  /** Stands at the horizon, where the trail starts. */
  header: ReactNode;
  stopCount: number;
  rowHeight: number;
  /** The stop to scroll into view. */
  currentIndex: number;
  /** Returns the trail's distance from the left edge of the column at a stop. */
  getStopX: (index: number, columnWidth: number) => number;
  /** Returns the content of one row of the column, whose centre line the stop is on. */
  renderStop: (index: number, stopX: number) => ReactNode;
}

function Trail({ header, stopCount, rowHeight, currentIndex, getStopX, renderStop }: TrailProps) {
  const { width, height, insets, contentWidth } = useScreenGeometry();
  const scrollViewRef = useRef<ScrollView>(null);
  const columnWidth = Math.min(contentWidth, MAX_TRAIL_WIDTH);
  const columnLeft = (width - columnWidth) / 2;
  const headerTop = insets.top + TOP_BAR_HEIGHT;
  const rowsTop = headerTop + HEADER_HEIGHT;
  const contentHeight = Math.max(
    height,
    rowsTop + stopCount * rowHeight + FLOWER_BED_HEIGHT + insets.bottom,
  );
  const stops = Array.from({ length: stopCount }, (_, index) => ({
    x: getStopX(index, columnWidth),
    y: rowsTop + (index + 0.5) * rowHeight,
  }));
  const currentBottom = rowsTop + (currentIndex + 1) * rowHeight;
  // The header is either wholly visible or scrolled away, never under the top bar.
  const scrollOffset =
    currentBottom <= height - insets.bottom
      ? 0
      : Math.max(rowsTop, currentBottom - height * CURRENT_STOP_FRACTION);

  function scrollToCurrentStop() {
    scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
  }
  useEffect(scrollToCurrentStop, [scrollOffset]);

  const column = { left: columnLeft, width: columnWidth };
  return (
    <ScrollView
      ref={scrollViewRef}
      bounces={false}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToCurrentStop}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={{ height: contentHeight }}
    >
      <TrailScenery
        width={width}
        height={contentHeight}
        horizonY={Math.min(rowsTop - SPACING.lg, width * MAX_HORIZON_FRACTION)}
        waypoints={stops.map(({ x, y }) => ({ x: columnLeft + x, y }))}
      />
      <View style={[styles.row, column, { top: headerTop, height: HEADER_HEIGHT }]}>{header}</View>
      {stops.map(({ x, y }, index) => (
        <View
          key={index}
          style={[styles.row, column, { top: y - rowHeight / 2, height: rowHeight }]}
        >
          {renderStop(index, x)}
        </View>
      ))}
    </ScrollView>
  );
}

interface TrailScreenProps extends TrailProps {
  topBar: ReactNode;
}

/** A scrolling landscape with stops along a winding trail. */
export function TrailScreen({ topBar, ...trailProps }: TrailScreenProps) {
  return (
    <Screen
      background="backgrounds/hills-middle"
      layout="none"
      topBar={topBar}
      underlay={<Trail {...trailProps} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', justifyContent: 'center' },
});
