import { memo } from 'react';
import { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { BALL } from '../../../../domain/toolPuzzle/dimensions';
import type { BoardPose } from '../../../../domain/toolPuzzle/types';
import { Anchor, Sprite, usePointsPerMetre } from './Sprite';

/** Covers the picture's transparent margin, and draws the ball a little larger than its body. */
const PICTURE_RATIO = 1.36;

interface BallSpriteProps {
  pose: SharedValue<BoardPose>;
}

export const BallSprite = memo(function BallSpriteView({ pose }: BallSpriteProps) {
  const scale = usePointsPerMetre();
  const ballStyle = useAnimatedStyle(() => {
    const { x, y, angle } = pose.value.ball;
    return {
      transform: [
        { translateX: x * scale },
        { translateY: -y * scale },
        { rotate: `${-angle}rad` },
      ],
    };
  });
  return (
    <Anchor testID="puzzle-ball" style={ballStyle}>
      <Sprite image="props/ball" width={2 * BALL.radius * PICTURE_RATIO} />
    </Anchor>
  );
});
