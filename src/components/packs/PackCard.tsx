import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../config/theme';
import { usePackOutcomeFeedback } from '../../hooks/usePackOutcomeFeedback';
import { getPackExperiments, getPackTopics } from '../../packs/packFiles';
import { isTransferring, type PackListItem } from '../../packs/packListItems';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { RoundButton } from '../common/RoundButton';
import { Tag } from '../common/Tag';
import { Typography } from '../common/Typography';
import { formatMegabytes } from './formatMegabytes';
import { PackDownloadButton } from './PackDownloadButton';
import { PackNotices } from './PackNotices';
import { PackProgress } from './PackProgress';
import { PackStatusLine } from './PackStatusLine';

const TILE_SIZE = 68;
const BORDER_WIDTH = 3;

interface PackCardProps {
  pack: PackListItem;
  /** True for the pack of the locked item that led to this screen. */
  isHighlighted: boolean;
  onDownload: () => void;
  onCancel: () => void;
  onDelete: () => void;
}

export function PackCard({ pack, isHighlighted, onDownload, onCancel, onDelete }: PackCardProps) {
  const { t } = useTranslation();
  const { id, title, status } = pack;
  const videoCount = getPackTopics(id).length + getPackExperiments(id).length;
  const downloadButton = <PackDownloadButton pack={pack} onPress={onDownload} />;
  usePackOutcomeFeedback(pack);

  return (
    <Card testID={`pack-card-${id}`} style={[styles.card, isHighlighted && styles.highlighted]}>
      {isHighlighted && !pack.isInstalled && (
        <Tag tone="warning" icon="key" label={t('packs.highlight')} />
      )}
      <View style={styles.header}>
        <View style={styles.summary}>
          <IconTile image={pack.image} tint={pack.tint} size={TILE_SIZE} />
          <View accessible style={styles.text}>
            <Typography variant="row">{title}</Typography>
            <Typography variant="caption" color="textMuted">
              {t('packs.contents', { videoCount, size: formatMegabytes(pack.sizeBytes) })}
            </Typography>
            <PackStatusLine pack={pack} />
          </View>
        </View>
        {(status === 'absent' || status === 'failed') && downloadButton}
        {isTransferring(pack) && (
          <Typography variant="title" color="link" isCentered style={styles.percent}>
            {`${pack.percent}%`}
          </Typography>
        )}
        {status === 'ready' && (
          <RoundButton
            testID={`pack-delete-${id}`}
            icon="trash-outline"
            accessibilityLabel={`${t('packs.actions.delete')}: ${title}`}
            onPress={onDelete}
          />
        )}
      </View>
      {isTransferring(pack) && <PackProgress pack={pack} onCancel={onCancel} />}
      <PackNotices pack={pack} downloadButton={downloadButton} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.surface,
  },
  highlighted: { borderColor: COLORS.highlight },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  // The large factor gives the text, and not the button, the spare width of a shared line.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    flexBasis: 200,
    flexGrow: 1000,
  },
  text: { flex: 1 },
  percent: { minWidth: 56 },
});
