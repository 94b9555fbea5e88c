import range from 'lodash-es/range';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BALLOON_COLORS } from '../../../config/arcadeColors';
import { COLORS, RADII, SPACING } from '../../../config/theme';
import { SKY_HEIGHT } from '../../../domain/balloon/flight';
import { getGustTravel } from '../../../domain/balloon/wind';
import type { BalloonPieceProps } from './pieceProps';
import { WindArrows } from './WindArrows';

/** In metres. The streaks' pattern repeats every `period`. */
const STREAKS = { lowestAltitude: 2.4, rowSpacing: 0.95, length: 1.2, period: 9 };
/** Streaks at the true wind speed would stand still beside a balloon that drifts with them. */
const STREAK_SPEED_FACTOR = 2.6;
/** The golden ratio spreads the streaks without a visible pattern. */
const STREAK_SPREAD = 0.618;

interface WindLayerProps extends BalloonPieceProps {
  layerIndex: number;
}

/** Returns the positions, in metres, that fill a layer `width` wide and one period to its left. */
function getStreakPoints(bottom: number, top: number, width: number) {
  return range(STREAKS.lowestAltitude, SKY_HEIGHT, STREAKS.rowSpacing)
    .flatMap((y, rowIndex) => {
      const firstX = (((rowIndex * STREAK_SPREAD) % 1) - 2) * STREAKS.period;
      return range(firstX, width, STREAKS.period).map(x => ({ x, y }));
    })
    .filter(({ x, y }) => x > -STREAKS.period - STREAKS.length && y >= bottom && y < top);
}

/** All streaks of a layer move as one view. They surge in a gust. */
function WindLayer({ config, motion, viewport, layerIndex }: WindLayerProps) {
  const { flight, clockSec } = motion;
  const { scale, origin, width } = viewport;
  const { windLayers } = config;
  const { bottom, wind } = windLayers[layerIndex]!;
  const top = windLayers[layerIndex + 1]?.bottom ?? SKY_HEIGHT;

  const driftStyle = useAnimatedStyle(() => {
    const { x, timeSec } = flight.value;
    const airTravel = wind * clockSec.value + getGustTravel(config, layerIndex, timeSec);
    const periodCount = (airTravel * STREAK_SPEED_FACTOR - x) / STREAKS.period;
    return {
      transform: [{ translateX: (periodCount - Math.floor(periodCount)) * STREAKS.period * scale }],
    };
  });

  const box = { top: origin.y - top * scale, height: (top - bottom) * scale };
  return (
    <View style={[styles.band, layerIndex === 1 && styles.tintedBand, box]}>
      <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
        {getStreakPoints(bottom, top, width / scale).map(({ x, y }, index) => (
          <View
            key={index}
            style={[
              styles.streak,
              { left: x * scale, top: (top - y) * scale, width: STREAKS.length * scale },
            ]}
          />
        ))}
      </Animated.View>
      {windLayers.length > 1 && (
        <View style={styles.label}>
          <WindArrows wind={wind} />
        </View>
      )}
    </View>
  );
}

export const WindLayers = memo(function WindLayersView(props: BalloonPieceProps) {
  return props.config.windLayers.map(({ bottom }, layerIndex) => (
    <WindLayer key={bottom} {...props} layerIndex={layerIndex} />
  ));
});

const styles = StyleSheet.create({
  streak: {
    position: 'absolute',
    height: 3.5,
    borderRadius: RADII.pill,
    backgroundColor: BALLOON_COLORS.windStreak,
  },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  tintedBand: {
    backgroundColor: BALLOON_COLORS.windBand,
    borderColor: BALLOON_COLORS.layerBoundary,
    borderTopWidth: 1.5,
    borderBottomWidth: 1.5,
  },
  label: {
    margin: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.pill,
  },
});
