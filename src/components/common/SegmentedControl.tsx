import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../config/theme';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({ options, selectedValue, onSelect }: ChoiceProps<Value>) {
  return (
    <View role="tablist" style={styles.control}>
      {options.map(({ value, label }) => (
        <SpringPressable
          key={label}
          role="tab"
          accessibilityLabel={label}
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <Typography
            variant="label"
            color={value === selectedValue ? 'textInverse' : 'text'}
            isCentered
          >
            {label}
          </Typography>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  segment: {
    // A segment starts at the width of its label, so that a long word is not broken.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  selectedSegment: { backgroundColor: COLORS.text },
});
