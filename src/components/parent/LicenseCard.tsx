import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../config/theme';
import { getLicenseText, type LicenseNotice } from '../../content/licenseNotices';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

interface LicenseCardProps {
  notice: LicenseNotice;
  isExpanded: boolean;
  onToggle: () => void;
}

export function LicenseCard({ notice, isExpanded, onToggle }: LicenseCardProps) {
  const { contentWidth } = useScreenGeometry();
  return (
    <Card style={[styles.card, { width: contentWidth }]}>
      <SpringPressable
        accessibilityLabel={`${notice.name}, ${notice.license}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <View style={styles.title}>
          <Typography variant="noteBold">{notice.name}</Typography>
          <Typography variant="caption" color="textMuted">
            {notice.license}
          </Typography>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textMuted" />
      </SpringPressable>
      {isExpanded && (
        <View style={styles.text}>
          <Typography variant="caption">{getLicenseText(notice)}</Typography>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginBottom: SPACING.sm, padding: 0 },
  header: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  text: {
    marginHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: COLORS.track,
  },
});
