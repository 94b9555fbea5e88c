import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../config/theme';
import { getGlossaryEntry } from '../../content/glossaryEntries';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Picture } from '../common/Picture';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

interface RelatedEntriesProps {
  entryIds: readonly string[];
}

export function RelatedEntries({ entryIds }: RelatedEntriesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="label" color="textMuted">
        {t('glossary.relatedEntries')}
      </Typography>
      <View style={styles.chips}>
        {entryIds.map(getGlossaryEntry).map(entry => (
          <SpringPressable
            key={entry.id}
            accessibilityLabel={entry.title}
            onPress={() => navigation.push('GlossaryEntry', { entryId: entry.id })}
            style={styles.chip}
          >
            <Picture name={entry.image} aspectRatio={1} style={styles.picture} />
            <Typography variant="tag" style={styles.label}>
              {entry.title}
            </Typography>
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: COLORS.track,
    backgroundColor: COLORS.surface,
    boxShadow: `0 3px 0 ${COLORS.border}`,
  },
  picture: { width: 44, borderRadius: RADII.small - SPACING.xs },
  label: { flexShrink: 1 },
});
