import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { CLAY_COLORS, SHADOWS } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';

const PIECE_COUNT = 26;
const FALL_DURATION_MS = 3200;
const SWAY_DISTANCE = 22;
const { coral, yellow, mint, blue, violet, pink } = CLAY_COLORS;
const PIECE_COLORS = [coral, yellow, mint, blue, violet, pink];

/** Returns a repeatable, evenly scattered number from 0 to 1 for an irrational `stride`. */
function getScatter(index: number, stride: number): number {
  return ((index + 1) * stride) % 1;
}

interface ConfettiPieceProps {
  index: number;
  fallFraction: SharedValue<number>;
}

function ConfettiPiece({ index, fallFraction }: ConfettiPieceProps) {
  const { width, height } = useScreenGeometry();
  const left = getScatter(index, Math.SQRT2) * width;
  const startY = -20 - getScatter(index, Math.PI) * height * 0.6;
  const fallDistance = height * (1.7 + getScatter(index, Math.E) * 0.5);
  const fallStyle = useAnimatedStyle(() => {
    const phase = fallFraction.value * 12 + index;
    return {
      transform: [
        { translateX: Math.sin(phase) * SWAY_DISTANCE },
        { translateY: startY + fallFraction.value * fallDistance },
        { rotate: `${phase}rad` },
      ],
    };
  });
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return <Animated.View style={[styles.piece, { left, backgroundColor }, fallStyle]} />;
}

interface ConfettiProps {
  delayMs?: number;
}

/** One shower over the whole screen. Reduced motion omits it. */
export function Confetti({ delayMs = 0 }: ConfettiProps) {
  const isMotionReduced = useReducedMotion();
  const fallFraction = useSharedValue(0);
  useEffect(() => {
    fallFraction.set(
      withDelay(delayMs, withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear })),
    );
  }, [fallFraction, delayMs]);

  if (isMotionReduced) {
    return null;
  }
  return (
    <View style={styles.layer}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} fallFraction={fallFraction} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 10, height: 18, borderRadius: 5, boxShadow: SHADOWS.shine },
});
