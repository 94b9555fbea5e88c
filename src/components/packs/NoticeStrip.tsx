import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { Icon, type IconName } from '../common/Icon';
import type { Tone } from '../common/Tag';
import { Typography } from '../common/Typography';

interface NoticeStripProps {
  tone: Tone;
  icon: IconName;
  message: string;
  style?: StyleProp<ViewStyle>;
  /** A button at the end of the strip. */
  children?: ReactNode;
}

export function NoticeStrip({ tone, icon, message, style, children }: NoticeStripProps) {
  return (
    <View style={[styles.strip, { backgroundColor: COLORS[`${tone}Surface`] }, style]}>
      <Icon name={icon} size={20} color={tone} />
      <Typography variant="captionBold" color={tone} style={styles.message}>
        {message}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.small,
  },
  message: { flex: 1 },
});
