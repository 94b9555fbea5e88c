import { memo, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from '../../../../domain/toolPuzzle/types';
import { Anchor, Sprite } from './Sprite';

const BELL_SIZE = 1.25;
const HANGER_HEIGHT = 0.48;
const RING_DURATION_MS = 1400;
const SWING_COUNT = 4;
const SWING_RAD = 0.6;
const STAR_ANGLES_RAD = [0, 1, 2, 3, 4, 5, 6].map(index => (index * 2 * Math.PI) / 7);

interface BellSpriteProps {
  position: Point;
  isRinging: boolean;
}

/** A bell that swings and scatters stars when the ball hits it. */
export const BellSprite = memo(function BellSpriteView({ position, isRinging }: BellSpriteProps) {
  const ringFraction = useSharedValue(0);
  useEffect(() => {
    ringFraction.set(
      isRinging
        ? withTiming(1, { duration: RING_DURATION_MS, easing: Easing.out(Easing.quad) })
        : 0,
    );
    return () => cancelAnimation(ringFraction);
  }, [ringFraction, isRinging]);
  const swingStyle = useAnimatedStyle(() => {
    const amplitude = SWING_RAD * (1 - ringFraction.value);
    const angle = amplitude * Math.sin(ringFraction.value * SWING_COUNT * 2 * Math.PI);
    return { transform: [{ rotate: `${angle}rad` }] };
  });
  const burstStyle = useAnimatedStyle(() => ({
    opacity: 1 - ringFraction.value ** 4,
    transform: [{ scale: ringFraction.value }, { rotate: `${ringFraction.value}rad` }],
  }));

  return (
    <Anchor {...position}>
      {isRinging && (
        <Anchor style={burstStyle}>
          {STAR_ANGLES_RAD.map(angle => (
            <Sprite
              key={angle}
              image="icons/star"
              x={1.4 * Math.cos(angle)}
              y={1.4 * Math.sin(angle)}
              width={0.6}
            />
          ))}
        </Anchor>
      )}
      <Anchor y={HANGER_HEIGHT} style={swingStyle}>
        <Sprite image="props/bell" y={-HANGER_HEIGHT} width={BELL_SIZE} />
      </Anchor>
    </Anchor>
  );
});
