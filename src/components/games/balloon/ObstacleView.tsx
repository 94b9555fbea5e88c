import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { getSpinRad, OBSTACLE_SHAPES } from '../../../domain/balloon/hitAreas';
import type { BalloonObstacle } from '../../../domain/balloon/types';
import { getPositionAt, getWave } from '../../../domain/oscillation';
import { ClayImage } from '../../common/ClayImage';
import { getBoxStyle, getTranslation, ORIGIN } from '../shared/viewport';
import { getViewDistance } from './balloonViewport';
import { OBSTACLE_IMAGES } from './obstacleImages';
import type { BalloonPieceProps } from './pieceProps';

const FLUTTER = { amplitudeRad: 0.1, periodSec: 0.9 };

interface ObstacleViewProps extends BalloonPieceProps {
  obstacle: BalloonObstacle;
}

function MovingObstacle({ motion, viewport, obstacle }: ObstacleViewProps) {
  const { flight } = motion;
  const { kind } = obstacle;
  const { size } = OBSTACLE_SHAPES[kind];
  const flutterRad = kind === 'bird' || kind === 'kite' ? FLUTTER.amplitudeRad : 0;
  const visibleDistance =
    getViewDistance(viewport) + size / 2 + Math.abs(obstacle.motion?.amplitudeX ?? 0);
  // Constant while the obstacle is off screen, so that its view is not updated.
  const timeSec = useDerivedValue(() =>
    Math.abs(obstacle.x - flight.value.x) < visibleDistance ? flight.value.timeSec : 0,
  );
  const poseStyle = useAnimatedStyle(() => {
    const rotationRad =
      getSpinRad(kind, timeSec.value) + flutterRad * getWave(timeSec.value, FLUTTER.periodSec);
    return {
      transform: [
        ...getTranslation(viewport, getPositionAt(obstacle, timeSec.value)),
        { rotate: `${rotationRad}rad` },
      ],
    };
  });
  return (
    <Animated.View style={[getBoxStyle(viewport, ORIGIN, size), poseStyle]}>
      <ClayImage name={OBSTACLE_IMAGES[kind]} size={size * viewport.scale} />
    </Animated.View>
  );
}

export function ObstacleView(props: ObstacleViewProps) {
  const { obstacle, viewport } = props;
  const { size, spinRadPerSec } = OBSTACLE_SHAPES[obstacle.kind];
  return obstacle.motion || spinRadPerSec ? (
    <MovingObstacle {...props} />
  ) : (
    <ClayImage
      name={OBSTACLE_IMAGES[obstacle.kind]}
      style={getBoxStyle(viewport, obstacle, size)}
    />
  );
}
