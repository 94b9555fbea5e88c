import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../config/theme';
import type { PackListItem } from '../../packs/packListItems';
import { Icon, type IconName } from '../common/Icon';
import { Typography } from '../common/Typography';
import { formatMegabytes } from './formatMegabytes';

const STATUS_MARKS: Partial<Record<PackListItem['status'], { icon: IconName; color: ColorName }>> =
  {
    ready: { icon: 'checkmark-circle', color: 'success' },
    failed: { icon: 'alert-circle', color: 'error' },
    downloading: { icon: 'arrow-down-circle', color: 'link' },
    installing: { icon: 'shield-checkmark', color: 'link' },
    queued: { icon: 'time', color: 'link' },
  };

interface PackStatusLineProps {
  pack: PackListItem;
}

export function PackStatusLine({ pack }: PackStatusLineProps) {
  const { t } = useTranslation();
  const mark = STATUS_MARKS[pack.status];

  return (
    <View style={styles.line}>
      {mark && <Icon name={mark.icon} size={18} color={mark.color} />}
      <Typography variant="captionBold" color={mark?.color ?? 'textMuted'} style={styles.label}>
        {t(`packs.status.${pack.status}`, { size: formatMegabytes(pack.downloadedBytes) })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
