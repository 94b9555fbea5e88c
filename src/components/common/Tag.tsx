import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export type Tone = 'link' | 'success' | 'warning' | 'error' | 'note';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'link', icon, style }: TagProps) {
  return (
    <View style={[styles.tag, { backgroundColor: COLORS[`${tone}Surface`] }, style]}>
      {icon && <Icon name={icon} size={16} color={tone} />}
      <Typography variant="tag" color={tone} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 3,
    borderRadius: RADII.small,
  },
  label: { flexShrink: 1 },
});
