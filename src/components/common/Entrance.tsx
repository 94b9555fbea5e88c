import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { SPRINGS } from '../../config/theme';

const RISE_DISTANCE = 16;
export const STAGGER_MS = 45;

interface EntranceProps {
  /** `rise` fades a card in from below, `fade` in place; `pop` grows a reward from nothing. */
  effect?: 'rise' | 'fade' | 'pop';
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates its children in when it mounts. With reduced motion they appear at once. */
export function Entrance({ effect = 'rise', delayMs = 0, style, children }: EntranceProps) {
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withDelay(delayMs, withSpring(1, effect === 'pop' ? SPRINGS.pop : SPRINGS.enter)));
  }, [fraction, delayMs, effect]);
  const riseDistance = effect === 'rise' ? RISE_DISTANCE : 0;
  const entranceStyle = useAnimatedStyle(() =>
    effect === 'pop'
      ? { transform: [{ scale: fraction.value }] }
      : {
          opacity: fraction.value,
          transform: [{ translateY: (1 - fraction.value) * riseDistance }],
        },
  );
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
