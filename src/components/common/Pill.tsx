import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../config/theme';

/** The white capsule that keeps a title or a counter readable over a scene. */
export function Pill({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.pill, style]} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
});
