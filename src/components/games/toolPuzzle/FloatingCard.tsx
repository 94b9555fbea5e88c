import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADII, SHADOWS } from '../../../config/theme';
import type { Point, ToolKind } from '../../../domain/toolPuzzle/types';
import { ToolCard } from './ToolCard';

const CARD_WIDTH = 62;
const CARD_HEIGHT = 78;

interface FloatingCardProps {
  tool: ToolKind;
  position: SharedValue<Point>;
}

/** The dragged card, above everything else and mostly above the finger that would hide it. */
export function FloatingCard({ tool, position }: FloatingCardProps) {
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.value.x },
      { translateY: position.value.y },
      { rotate: '7deg' },
    ],
  }));
  return (
    <Animated.View style={[styles.card, followStyle]}>
      <ToolCard tool={tool} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: -CARD_WIDTH / 2,
    top: -CARD_HEIGHT * 0.75,
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    borderRadius: RADII.small,
    boxShadow: SHADOWS.card,
    pointerEvents: 'none',
  },
});
