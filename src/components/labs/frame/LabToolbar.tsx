import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING, type ColorName } from '../../../config/theme';
import type { LabSession } from '../../../hooks/useLabSession';
import { Badge } from '../../common/Badge';
import { ClayImage } from '../../common/ClayImage';
import { Entrance } from '../../common/Entrance';
import { Icon } from '../../common/Icon';
import { SpringPressable, type SpringPressableProps } from '../../common/SpringPressable';
import { Typography } from '../../common/Typography';

const MARKER_SIZE = 24;

interface ChipButtonProps extends SpringPressableProps {
  label: string;
  color: ColorName;
}

/** A small pill inside a full-height touch target. */
function ChipButton({ label, color, children, ...pressableProps }: ChipButtonProps) {
  return (
    <SpringPressable {...pressableProps} style={styles.target}>
      <View style={styles.chip}>
        {children}
        <Typography
          aria-hidden
          variant="tag"
          color={color}
          maxFontSizeMultiplier={1}
          style={styles.text}
        >
          {label}
        </Typography>
      </View>
    </SpringPressable>
  );
}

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
    <ChipButton
      label={t('labs.replay')}
      color="link"
      accessibilityLabel={`${t('labs.replay')}, ${progressLabel}`}
      onPress={() => openChallenge(0)}
    >
      {markers}
    </ChipButton>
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
        <ChipButton
          label={t('common.learnMore')}
          color="note"
          accessibilityLabel={t('common.learnMore')}
          aria-expanded={areReadingsShown}
          onPress={() => onReadingsShownChange(!areReadingsShown)}
        >
          {areReadingsShown ? (
            <Icon name="close" size={MARKER_SIZE} color="note" />
          ) : (
            <ClayImage name="characters/owl-explain" size={MARKER_SIZE} />
          )}
        </ChipButton>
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
