import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../../config/theme';
import type { LabSession } from '../../../hooks/useLabSession';
import { Badge } from '../../common/Badge';
import { Entrance } from '../../common/Entrance';
import { SpringPressable } from '../../common/SpringPressable';
import { Typography } from '../../common/Typography';

const MARKER_SIZE = 24;

interface ChallengeMarkersProps {
  session: LabSession;
}

/** One marker for each challenge. In free play it also offers the challenges again. */
export function ChallengeMarkers({ session }: ChallengeMarkersProps) {
  const { t } = useTranslation();
  const { lab, challenge, completedIds, openChallenge } = session;
  const progressLabel = t('labs.progress', {
    completedCount: completedIds.length,
    totalCount: lab.challenges.length,
  });
  const markers = lab.challenges.map(({ id }, index) =>
    completedIds.includes(id) ? (
      <Entrance key={id} effect="pop">
        <Badge kind="tick" size={MARKER_SIZE} style={id === challenge?.id && styles.current} />
      </Entrance>
    ) : (
      <View key={id} style={[styles.marker, id === challenge?.id && styles.currentMarker]}>
        <Typography variant="captionBold" maxFontSizeMultiplier={1}>
          {index + 1}
        </Typography>
      </View>
    ),
  );

  if (challenge) {
    return (
      <View accessible role="img" accessibilityLabel={progressLabel} style={styles.row}>
        {markers}
      </View>
    );
  }
  return (
    <SpringPressable
      accessibilityLabel={`${t('labs.replay')}, ${progressLabel}`}
      hitSlop={(SIZES.touchTarget - MARKER_SIZE) / 2}
      onPress={() => openChallenge(0)}
      style={styles.row}
    >
      {markers}
      <Typography variant="tag" color="link" style={styles.replay}>
        {t('labs.replay')}
      </Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
  },
  currentMarker: { backgroundColor: COLORS.highlight },
  current: { borderColor: COLORS.highlight },
  replay: { paddingHorizontal: SPACING.xs },
});
