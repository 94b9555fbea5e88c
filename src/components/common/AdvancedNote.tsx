import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../config/theme';
import { ClayImage } from './ClayImage';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Typography } from './Typography';

interface AdvancedNoteProps {
  children: ReactNode;
}

/** The collapsed "더 알아보기" layer that holds formulas and units for ages 10-12. */
export function AdvancedNote({ children }: AdvancedNoteProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.note}>
      <SpringPressable
        accessibilityLabel={t('common.learnMore')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <ClayImage name="characters/owl-explain" size={44} />
        <Typography variant="label" color="note" style={styles.title}>
          {t('common.learnMore')}
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="note" />
      </SpringPressable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.noteSurface,
  },
  header: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
