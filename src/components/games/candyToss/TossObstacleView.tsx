import range from 'lodash-es/range';
import { memo } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { TossObstacle } from '../../../domain/candyToss/types';
import { getPositionAt } from '../../../domain/oscillation';
import { ClayImage } from '../../common/ClayImage';
import { getBoxStyle, getTranslation, ORIGIN, type Viewport } from '../shared/viewport';
import { GroundShadow } from './GroundShadow';

const MACARON_HEIGHT = 0.4;
const MACARON_IMAGES = [
  'games/candy-toss/macaron-mint',
  'games/candy-toss/macaron-yellow',
  'games/candy-toss/macaron-violet',
] as const;

interface TossObstacleViewProps {
  obstacle: TossObstacle;
  clockSec: SharedValue<number>;
  viewport: Viewport;
}

export const TossObstacleView = memo(function TossObstaclePiece({
  obstacle,
  clockSec,
  viewport,
}: TossObstacleViewProps) {
  const isMoving = obstacle.motion !== undefined;
  // Constant for a fixed obstacle, so that its view is not updated.
  const timeSec = useDerivedValue(() => (isMoving ? clockSec.value : 0));
  const positionStyle = useAnimatedStyle(() => ({
    transform: getTranslation(viewport, getPositionAt(obstacle, timeSec.value)),
  }));
  const box = getBoxStyle(viewport, ORIGIN, obstacle.width, obstacle.height);
  const isTower = obstacle.kind === 'tower';
  const images = isTower
    ? range(Math.round(obstacle.height / MACARON_HEIGHT)).map(
        index => MACARON_IMAGES[index % MACARON_IMAGES.length]!,
      )
    : (['games/candy-toss/cotton-cloud'] as const);
  const imageSize = { width: box.width, height: box.height / images.length };
  return (
    <>
      {isTower && <GroundShadow viewport={viewport} x={obstacle.x} width={obstacle.width} />}
      <Animated.View style={[box, positionStyle]}>
        {images.map((image, index) => (
          <ClayImage key={index} name={image} resizeMode="stretch" style={imageSize} />
        ))}
      </Animated.View>
    </>
  );
});
