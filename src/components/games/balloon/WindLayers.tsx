import range from 'lodash-es/range';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { BALLOON_COLORS } from '../../../config/arcadeColors';
import { COLORS, RADII, SPACING } from '../../../config/theme';
import { SKY_HEIGHT } from '../../../domain/balloon/flight';
import { getWind, getWindLayerIndex } from '../../../domain/balloon/wind';
import { BALLOON_CIRCLES } from '../../../domain/balloon/hitAreas';
import type { BalloonPieceProps } from './pieceProps';
import { WindArrows } from './WindArrows';

const STREAK_ALTITUDES = range(2.4, SKY_HEIGHT, 0.95);
const STREAK_LENGTH = 1.5;
/** Streaks at the true wind speed would stand still beside a balloon that drifts with them. */
const STREAK_SPEED_FACTOR = 2.6;
/** The golden ratio spreads the streaks without a visible pattern. */
const STREAK_SPREAD = 0.618;

interface WindStreakProps extends BalloonPieceProps {
  index: number;
}

function WindStreak({ config, game, viewport, index }: WindStreakProps) {
  const { flight, clockSec } = game;
  const { scale, origin, width } = viewport;
  const altitude = STREAK_ALTITUDES[index]!;
  const layerIndex = getWindLayerIndex(config, altitude - BALLOON_CIRCLES[0].y);
  const meanWind = config.windLayers[layerIndex]!.wind;
  const loopWidth = width / scale + 2 * STREAK_LENGTH;

  const driftStyle = useAnimatedStyle(() => {
    const drift = meanWind * STREAK_SPEED_FACTOR * clockSec.value - flight.value.x;
    const loopCount = drift / loopWidth + index * STREAK_SPREAD;
    const fraction = loopCount - Math.floor(loopCount);
    return {
      opacity: 0.85 * Math.sin(Math.PI * fraction),
      transform: [
        { translateX: (fraction * loopWidth - STREAK_LENGTH) * scale },
        { scaleX: getWind(config, layerIndex, flight.value.timeSec) / 2 },
      ],
    };
  });
  const box = { top: origin.y - altitude * scale, width: STREAK_LENGTH * scale };
  return (
    <Animated.View style={[styles.streak, box, driftStyle]}>
      <View style={styles.tail} />
      <View style={styles.head} />
    </Animated.View>
  );
}

/** Streaks that show the wind at each height, over a labelled band for each layer. */
export function WindLayers(props: BalloonPieceProps) {
  const { windLayers } = props.config;
  const { scale, origin } = props.viewport;
  return (
    <>
      {windLayers.length > 1 &&
        windLayers.map(({ bottom, wind }, index) => {
          const top = windLayers[index + 1]?.bottom ?? SKY_HEIGHT;
          const box = { top: origin.y - top * scale, height: (top - bottom) * scale };
          return (
            <View key={bottom} style={[styles.band, index === 1 && styles.tintedBand, box]}>
              <View style={styles.label}>
                <WindArrows wind={wind} />
              </View>
            </View>
          );
        })}
      {STREAK_ALTITUDES.map((altitude, index) => (
        <WindStreak key={altitude} {...props} index={index} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  streak: { position: 'absolute', left: 0, flexDirection: 'row', alignItems: 'center', gap: 4 },
  tail: { flex: 1, height: 2, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
  head: { flex: 4, height: 3.5, borderRadius: RADII.pill, backgroundColor: COLORS.surface },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  tintedBand: {
    backgroundColor: BALLOON_COLORS.windBand,
    borderColor: BALLOON_COLORS.layerBoundary,
    borderTopWidth: 1.5,
    borderBottomWidth: 1.5,
  },
  label: {
    marginLeft: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.pill,
  },
});
