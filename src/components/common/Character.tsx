import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopFraction } from '../../hooks/useLoopFraction';
import type { ImageName } from '../../types/content';
import { ClayImage } from './ClayImage';

const BREATH_DURATION_MS = 1200;
const BREATH_STRETCH = 0.03;

interface CharacterProps {
  image: ImageName;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A character that breathes while its screen is active. */
export function Character({ image, size, style }: CharacterProps) {
  const breathFraction = useLoopFraction(BREATH_DURATION_MS);
  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + breathFraction.value * BREATH_STRETCH }],
  }));
  return (
    <Animated.View style={[styles.character, style, breathStyle]}>
      <ClayImage name={image} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  character: { transformOrigin: 'bottom', pointerEvents: 'none' },
});
