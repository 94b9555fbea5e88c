import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../config/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { Entrance } from '../../common/Entrance';
import { Typography } from '../../common/Typography';

const SPEAKER_SIZE = 44;
/** A taller tip would cover the board of a small phone. */
const COMPACT_MAX_FONT_SCALE = 1.15;

interface TipCardProps {
  /** Omitted on a small phone. */
  title?: string;
  message: string;
  speaker?: ImageName;
}

/** A tip that floats over a board and lets touches through. */
export function TipCard({ title, message, speaker }: TipCardProps) {
  const { contentWidth, isTablet, isCompact } = useScreenGeometry();
  useAnnouncement(message);
  return (
    <Entrance key={message} style={styles.container}>
      <View style={[styles.card, { maxWidth: contentWidth }]}>
        {speaker && <ClayImage name={speaker} size={SPEAKER_SIZE} />}
        <View style={styles.text}>
          {title !== undefined && !isCompact && (
            <Typography variant={isTablet ? 'title' : 'label'} color="note" isCentered>
              {title}
            </Typography>
          )}
          <Typography
            variant={isTablet ? 'noteBold' : 'captionBold'}
            maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : undefined}
            isCentered
          >
            {message}
          </Typography>
        </View>
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', pointerEvents: 'none' },
  text: { flexShrink: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADII.picture,
    backgroundColor: COLORS.pill,
    boxShadow: SHADOWS.pill,
  },
});
