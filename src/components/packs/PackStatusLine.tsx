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
    queued: { icon: 'time', color: 'link' },
  };

interface PackStatusLineProps {
  pack: PackListItem;
}

export function PackStatusLine({ pack }: PackStatusLineProps) {
  const { t } = useTranslation();
  const mark = STATUS_MARKS[pack.status];
  const size = formatMegabytes(pack.sizeBytes);

  return (
    <View style={styles.line}>
      <View style={styles.status}>
        {mark && <Icon name={mark.icon} size={18} color={mark.color} />}
        <Typography
          variant={mark ? 'captionBold' : 'caption'}
          color={mark?.color ?? 'textMuted'}
          style={styles.label}
        >
          {t(`packs.status.${pack.status}`)}
        </Typography>
      </View>
      <Typography variant="caption" color="textMuted">
        {pack.status === 'downloading'
          ? t('packs.partialSize', { downloaded: formatMegabytes(pack.downloadedBytes), size })
          : t('packs.size', { size })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  status: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
