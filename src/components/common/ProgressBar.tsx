import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, PROGRESS_GRADIENTS, RADII } from '../../config/theme';
import { Gradient } from './Gradient';

const BAR_HEIGHT = 14;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: keyof typeof PROGRESS_GRADIENTS;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  accessibilityLabel,
  color = 'green',
  style,
}: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]}>
        <Gradient colors={PROGRESS_GRADIENTS[color]} borderRadius={BAR_HEIGHT / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
    overflow: 'hidden',
  },
  fill: { height: BAR_HEIGHT },
});
