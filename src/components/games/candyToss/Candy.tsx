import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { COLORS, RADII } from '../../../config/theme';
import { getCandyPose, getSeatedCandyPose } from '../../../domain/candyToss/choreography';
import { CANDY_RADIUS } from '../../../domain/candyToss/lever';
import { ClayImage } from '../../common/ClayImage';
import { getBoxStyle, getTranslation, ORIGIN, toGamePoint } from '../shared/viewport';
import type { LeverPieceProps } from './pieceProps';

/** The round part is 48% of the picture, so it is drawn a fifth larger than its hit circle. */
const PICTURE_SIZE = (2 * CANDY_RADIUS) / 0.4;

/** A candy that leaves the board stays at its edge, inside a bubble. */
export const Candy = memo(function CandyView({
  config,
  toss,
  viewport,
  fulcrumRatio,
}: LeverPieceProps) {
  const { activeShot, shotSec } = toss;
  const topRight = toGamePoint(viewport, { x: viewport.width, y: 0 });
  const maxX = topRight.x - PICTURE_SIZE / 2;
  const maxY = topRight.y - PICTURE_SIZE / 2;

  const pose = useDerivedValue(() => {
    const shot = activeShot.value;
    return shot ? getCandyPose(config, shot, shotSec.value) : getSeatedCandyPose(fulcrumRatio, -1);
  });
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, rotationRad, scale } = pose.value;
    return {
      transform: [
        ...getTranslation(viewport, { x: Math.min(x, maxX), y: Math.min(y, maxY) }),
        { rotate: `${rotationRad}rad` },
        { scale: scale * (config.candyScale ?? 1) },
      ],
    };
  });
  const bubbleStyle = useAnimatedStyle(() => ({
    opacity: pose.value.x > maxX || pose.value.y > maxY ? 1 : 0,
  }));

  return (
    <Animated.View style={[getBoxStyle(viewport, ORIGIN, PICTURE_SIZE), poseStyle]}>
      <Animated.View style={[styles.bubble, bubbleStyle]} />
      <ClayImage name="props/candy" size={PICTURE_SIZE * viewport.scale} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  bubble: { ...StyleSheet.absoluteFill, borderRadius: RADII.pill, backgroundColor: COLORS.pill },
});
