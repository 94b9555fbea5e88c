import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TINTS } from '../../../config/theme';
import type { ToolKind } from '../../../domain/toolPuzzle/types';
import { ClayImage } from '../../common/ClayImage';
import { Gradient } from '../../common/Gradient';
import { Typography } from '../../common/Typography';
import { TOOL_CARDS } from './artwork';

const BADGE_SIZE = 22;

interface ToolCardProps {
  tool: ToolKind;
  /** 0 draws the outline that a placed card leaves behind. */
  count?: number;
  isSelected?: boolean;
}

/** Fills its parent. */
export const ToolCard = memo(function ToolCardView({
  tool,
  count = 1,
  isSelected = false,
}: ToolCardProps) {
  const { t } = useTranslation();
  const { image, tint } = TOOL_CARDS[tool];
  const { gradient, edge } = TINTS[tint];
  const isEmpty = count === 0;
  const edgeStyle = { boxShadow: isSelected ? `0 0 0 3px ${COLORS.link}` : `0 3px 0 ${edge}` };

  return (
    <View style={[styles.card, isEmpty ? styles.empty : edgeStyle, isSelected && styles.selected]}>
      {!isEmpty && <Gradient colors={gradient} borderRadius={RADII.small} />}
      <View style={styles.pictureArea}>
        <ClayImage name={image} style={[styles.picture, isEmpty && styles.faded]} />
      </View>
      <Typography
        variant="tag"
        color={isEmpty ? 'textMuted' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {t(`toolPuzzle.tools.${tool}`)}
      </Typography>
      {count > 1 && (
        <View style={styles.badge}>
          <Typography variant="captionBold" color="textInverse" maxFontSizeMultiplier={1}>
            {count}
          </Typography>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', paddingVertical: '3%', borderRadius: RADII.small },
  empty: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceMuted,
  },
  selected: { transform: [{ translateY: -4 }] },
  pictureArea: { flex: 1, alignSelf: 'stretch' },
  picture: { ...StyleSheet.absoluteFill, width: '100%', height: '108%' },
  faded: { opacity: 0.3 },
  badge: {
    position: 'absolute',
    top: -5,
    right: -4,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.link,
  },
});
