import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import type { Point } from '../../domain/oscillation';
import { useLoopFraction } from '../../hooks/useLoopFraction';
import { ClayImage } from '../common/ClayImage';

const DEFAULT_SIZE = 72;
const STROKE_DURATION_MS = 1100;
/** The fingertip's position, in fractions of the picture. */
const FINGERTIP = { x: 0.28, y: 0.13 };

interface DemonstrationHandProps {
  /** In the coordinates of the parent view. */
  from: Point;
  /** The end of a drag. Without it the hand presses in place. */
  to?: Point;
  size?: number;
}

/** Shows a gesture and lets every touch through. */
export function DemonstrationHand({
  from,
  to = from,
  size = DEFAULT_SIZE,
}: DemonstrationHandProps) {
  const fraction = useLoopFraction(STROKE_DURATION_MS);
  const handStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(fraction.value, [0, 1], [from.x, to.x]) },
      { translateY: interpolate(fraction.value, [0, 1], [from.y, to.y]) },
      { scale: interpolate(fraction.value, [0, 0.2, 1], [1.12, 0.92, 0.92]) },
    ],
  }));
  const offset = { left: -FINGERTIP.x * size, top: -FINGERTIP.y * size };
  return (
    <Animated.View testID="demonstration-hand" style={[styles.hand, offset, handStyle]}>
      <ClayImage name="icons/hand" size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hand: { position: 'absolute', zIndex: 10, pointerEvents: 'none' },
});
