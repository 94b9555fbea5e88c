import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../config/theme';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckRow({ label, isChecked, onToggle }: CheckRowProps) {
  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={label}
      sound="place"
      onPress={onToggle}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={26}
        color={isChecked ? 'successFill' : 'textMuted'}
      />
      <Typography variant="note" style={styles.label}>
        {label}
      </Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
    backgroundColor: COLORS.surfaceMuted,
  },
  checkedRow: { backgroundColor: COLORS.successSurface },
  label: { flex: 1 },
});
