import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../config/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Entrance } from '../../common/Entrance';
import { Typography } from '../../common/Typography';

interface TipCardProps {
  title?: string;
  message: string;
}

/** A tip that floats over a board and lets touches through. */
export function TipCard({ title, message }: TipCardProps) {
  const { contentWidth, isTablet } = useScreenGeometry();
  useAnnouncement(message);
  return (
    <Entrance key={message} style={styles.container}>
      <View style={[styles.card, { maxWidth: contentWidth }]}>
        {title !== undefined && (
          <Typography variant={isTablet ? 'title' : 'label'} color="note" isCentered>
            {title}
          </Typography>
        )}
        <Typography variant={isTablet ? 'noteBold' : 'captionBold'} isCentered>
          {message}
        </Typography>
      </View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', pointerEvents: 'none' },
  card: {
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADII.picture,
    backgroundColor: COLORS.pill,
    boxShadow: SHADOWS.pill,
  },
});
