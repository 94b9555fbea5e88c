import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRINGS } from '../../config/theme';
import { useFeedback } from '../../hooks/useFeedback';
import type { SoundEffectName } from '../../services/feedback';

const PRESS_DURATION_MS = 70;
const PRESS_DEPTH = 3;
const PRESS_SHRINK = 0.03;

const TransformablePressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  onPress: () => void;
  /** Null when the handler plays its own sound. */
  sound?: SoundEffectName | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it sinks under the finger and springs back. */
export function SpringPressable({
  onPress,
  sound = 'tap',
  style,
  ...pressableProps
}: SpringPressableProps) {
  const playFeedback = useFeedback();
  const pressFraction = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: pressFraction.value * PRESS_DEPTH },
      { scale: 1 - pressFraction.value * PRESS_SHRINK },
    ],
  }));

  function handlePress() {
    if (sound) {
      playFeedback(sound);
    }
    onPress();
  }

  return (
    <TransformablePressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => pressFraction.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => pressFraction.set(withSpring(0, SPRINGS.release))}
      style={[style, pressStyle]}
    />
  );
}
