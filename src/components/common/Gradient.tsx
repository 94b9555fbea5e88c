import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

interface GradientProps {
  colors: readonly [string, string];
  borderRadius: number;
}

/** Fills its parent with a top-to-bottom gradient. */
export function Gradient({ colors, borderRadius }: GradientProps) {
  return <LinearGradient colors={colors} style={[styles.fill, { borderRadius }]} />;
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
