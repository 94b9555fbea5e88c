import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import type { PackListItem } from '../../packs/packListItems';
import { ProgressBar } from '../common/ProgressBar';
import { RoundButton } from '../common/RoundButton';

interface PackProgressProps {
  pack: PackListItem;
  onCancel: () => void;
}

/** Cancel is on this row, away from Download, so that a double tap does not cancel. */
export function PackProgress({ pack, onCancel }: PackProgressProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <ProgressBar
        fraction={pack.percent / 100}
        color="blue"
        accessibilityLabel={t('packs.progressLabel', { title: pack.title })}
        style={styles.bar}
      />
      <RoundButton
        testID={`pack-cancel-${pack.id}`}
        icon="close"
        accessibilityLabel={`${t('packs.actions.cancel')}: ${pack.title}`}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  bar: { flex: 1 },
});
