import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRINGS } from '../../../../config/theme';
import { BALL } from '../../../../domain/toolPuzzle/dimensions';
import type { PuzzleConfig } from '../../../../domain/toolPuzzle/types';
import { Character } from '../../../common/Character';
import { Anchor, useBoundsStyle, usePointsPerMetre } from './Sprite';

export type DegulMood = 'ready' | 'pushing' | 'happy' | 'sorry';

const DEGUL_SIZE = 1.28;
const DISTANCE_BEHIND_BALL = 0.62;
const GESTURE_DURATION_MS = 160;
/** `x` and `y` are the extent of the movement with which a mood begins, in metres. */
const MOODS = {
  ready: { image: 'characters/degul-push', x: 0, y: 0 },
  pushing: { image: 'characters/degul-push', x: 0.2, y: 0 },
  happy: { image: 'characters/degul-cheer', x: 0, y: 0.35 },
  sorry: { image: 'characters/degul-oops', x: -0.1, y: 0.1 },
} as const;

interface DegulSpriteProps {
  ball: PuzzleConfig['ball'];
  mood: DegulMood;
}

/** 데굴이 stands behind the ball, gives it the first push and reacts to the outcome. */
export function DegulSprite({ ball, mood }: DegulSpriteProps) {
  const scale = usePointsPerMetre();
  const direction = Math.sign(ball.velocityX);
  const { image, x, y } = MOODS[mood];
  const gestureFraction = useSharedValue(0);
  useEffect(() => {
    gestureFraction.set(
      withSequence(withTiming(1, { duration: GESTURE_DURATION_MS }), withSpring(0, SPRINGS.pop)),
    );
  }, [gestureFraction, mood]);
  const gestureStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: direction },
      { translateX: gestureFraction.value * x * scale },
      { translateY: -Math.abs(gestureFraction.value) * y * scale },
    ],
  }));
  const boundsStyle = useBoundsStyle({ y: DEGUL_SIZE * 0.44, width: DEGUL_SIZE });

  return (
    <Anchor
      x={ball.x - DISTANCE_BEHIND_BALL * direction}
      y={ball.y - BALL.radius}
      testID={`degul-${mood}`}
      style={gestureStyle}
    >
      <Character image={image} size={DEGUL_SIZE * scale} style={boundsStyle} />
    </Anchor>
  );
}
