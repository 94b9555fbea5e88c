import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SHAKE_DURATION_MS = 300;
const SHAKE_DISTANCE = 6;
const SHAKE_CYCLE_COUNT = 3;

interface ShakeProps {
  /** Each increase shakes the children once. */
  mistakeCount: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Shake({ mistakeCount, style, children }: ShakeProps) {
  const phase = useSharedValue(mistakeCount);
  useEffect(() => {
    phase.set(withTiming(mistakeCount, { duration: SHAKE_DURATION_MS, easing: Easing.linear }));
  }, [phase, mistakeCount]);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.sin(phase.value * SHAKE_CYCLE_COUNT * 2 * Math.PI) * SHAKE_DISTANCE },
    ],
  }));
  return <Animated.View style={[style, shakeStyle]}>{children}</Animated.View>;
}
