import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CLAY_COLORS, COLORS, RADII } from '../../../config/theme';
import { replayFlight } from '../../../domain/balloon/flight';
import { ClayImage } from '../../common/ClayImage';
import { getBoxStyle } from '../shared/viewport';
import { ObstacleView } from './ObstacleView';
import type { BalloonPieceProps } from './pieceProps';

/** The landing pad is at the centre of the island's picture. */
export const ISLAND_SIZE = { width: 4.6, height: 3.68 };
const GOAL_GLOW_SIZE = 5;
const SIGNPOST_SIZE = 1.4;
const SIGNPOST_OFFSET = 1.6;
const ROUTE_DOT = { size: 0.22, stepInterval: 18, heightAboveBasket: 0.5 };

/** The path of the basket in the level's solution. */
function SafeRoute({ config, viewport }: BalloonPieceProps) {
  const points = useMemo(
    () =>
      replayFlight(config, config.solutionSec).filter(
        (state, index) => state.phase === 'flying' && index % ROUTE_DOT.stepInterval === 0,
      ),
    [config],
  );
  return points.map(({ x, y }, index) => {
    const center = { x, y: y + ROUTE_DOT.heightAboveBasket };
    const box = getBoxStyle(viewport, center, ROUTE_DOT.size);
    return <View key={index} testID="route-dot" style={[styles.dot, box]} />;
  });
}

interface CourseProps extends BalloonPieceProps {
  hasSafeRoute: boolean;
}

/** Everything that has a position in the level, scrolled by the balloon's progress. */
export const Course = memo(function CourseView({ hasSafeRoute, ...pieceProps }: CourseProps) {
  const { config, motion, viewport } = pieceProps;
  const { flight } = motion;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -flight.value.x * viewport.scale }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
      {[0, config.checkpointX].map(x => (
        <ClayImage
          key={x}
          name="games/balloon/signpost"
          style={getBoxStyle(
            viewport,
            { x: x + SIGNPOST_OFFSET, y: SIGNPOST_SIZE / 2 },
            SIGNPOST_SIZE,
          )}
        />
      ))}
      <ClayImage
        name="games/shared/glow"
        style={getBoxStyle(viewport, config.goal, GOAL_GLOW_SIZE)}
      />
      <ClayImage
        name="games/balloon/island"
        style={getBoxStyle(viewport, config.goal, ISLAND_SIZE.width, ISLAND_SIZE.height)}
      />
      {hasSafeRoute && <SafeRoute {...pieceProps} />}
      {config.obstacles.map((obstacle, index) => (
        <ObstacleView key={index} {...pieceProps} obstacle={obstacle} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  dot: {
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: CLAY_COLORS.orange,
  },
});
