import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../config/theme';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function PressableCard({ style, ...pressableProps }: SpringPressableProps) {
  return <SpringPressable {...pressableProps} style={[styles.card, styles.pressable, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  pressable: { padding: SPACING.md, boxShadow: SHADOWS.pressableCard },
});
