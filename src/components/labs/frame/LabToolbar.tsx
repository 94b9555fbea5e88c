import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../../config/theme';
import type { LabSession } from '../../../hooks/useLabSession';
import { Badge } from '../../common/Badge';
import { ClayImage } from '../../common/ClayImage';
import { Entrance } from '../../common/Entrance';
import { Icon } from '../../common/Icon';
import { SpringPressable } from '../../common/SpringPressable';
import { Typography } from '../../common/Typography';

const MARKER_SIZE = 24;

interface ChallengeMarkersProps {
  session: LabSession;
}

/** One marker for each challenge. In free play it also offers the challenges again. */
function ChallengeMarkers({ session }: ChallengeMarkersProps) {
  const { t } = useTranslation();
  const { lab, challenge, completedIds, openChallenge } = session;
  const progressLabel = t('labs.progress', {
    completedCount: completedIds.length,
    totalCount: lab.challenges.length,
  });
  const markers = lab.challenges.map(({ id }, index) =>
    completedIds.includes(id) ? (
      <Entrance key={id} effect="pop">
        <Badge kind="tick" size={MARKER_SIZE} style={id === challenge?.id && styles.currentBadge} />
      </Entrance>
    ) : (
      <View key={id} style={[styles.marker, id === challenge?.id && styles.currentMarker]}>
        <Typography aria-hidden variant="captionBold" maxFontSizeMultiplier={1}>
          {index + 1}
        </Typography>
      </View>
    ),
  );

  if (challenge) {
    return (
      <View accessible role="img" accessibilityLabel={progressLabel} style={styles.chip}>
        {markers}
      </View>
    );
  }
  return (
    <SpringPressable
      accessibilityLabel={`${t('labs.replay')}, ${progressLabel}`}
      onPress={() => openChallenge(0)}
      style={styles.target}
    >
      <View style={styles.chip}>
        {markers}
        <Typography
          aria-hidden
          variant="tag"
          color="link"
          maxFontSizeMultiplier={1}
          style={styles.text}
        >
          {t('labs.replay')}
        </Typography>
      </View>
    </SpringPressable>
  );
}

interface LabToolbarProps extends ChallengeMarkersProps {
  areReadingsShown: boolean;
  onReadingsShownChange: (areReadingsShown: boolean) => void;
}

/** The progress through the challenges, and the switch for the "더 알아보기" layer. */
export const LabToolbar = memo(function LabToolbarView(props: LabToolbarProps) {
  const { session, areReadingsShown, onReadingsShownChange } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <ChallengeMarkers session={session} />
      {!session.isCelebrating && (
        <SpringPressable
          accessibilityLabel={t('common.learnMore')}
          aria-expanded={areReadingsShown}
          onPress={() => onReadingsShownChange(!areReadingsShown)}
          style={styles.target}
        >
          <View style={[styles.chip, styles.noteChip]}>
            {areReadingsShown ? (
              <Icon name="close" size={MARKER_SIZE} color="note" />
            ) : (
              <ClayImage name="characters/owl-explain" size={MARKER_SIZE} />
            )}
            <Typography
              aria-hidden
              variant="tag"
              color="note"
              maxFontSizeMultiplier={1}
              style={styles.text}
            >
              {t('common.learnMore')}
            </Typography>
          </View>
        </SpringPressable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.xs,
    pointerEvents: 'box-none',
  },
  target: { height: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  noteChip: { backgroundColor: COLORS.noteSurface },
  text: { paddingLeft: 2, paddingRight: SPACING.xs },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
  },
  currentMarker: { backgroundColor: COLORS.highlight },
  currentBadge: { borderColor: COLORS.highlight },
});
