import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../config/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { LabSession } from '../../../hooks/useLabSession';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { ClayImage } from '../../common/ClayImage';
import { ReadAloudButton } from '../../common/ReadAloudButton';
import { Typography } from '../../common/Typography';

interface ChallengeSpeechProps {
  session: LabSession;
}

/** 찌릿이 sets each challenge, and 부엉 박사 explains it afterwards. */
export const ChallengeSpeech = memo(function ChallengeSpeechView({
  session,
}: ChallengeSpeechProps) {
  const { t } = useTranslation();
  const { isCompact, isTablet } = useScreenGeometry();
  const { lab, challenge, isCelebrating } = session;
  const text = (isCelebrating ? challenge?.explanation : challenge?.prompt) ?? lab.freePlayPrompt;
  const roomyVariant = isTablet ? 'title' : 'row';
  useAnnouncement(isCelebrating ? `${t('labs.success')} ${text}` : text);

  return (
    <View style={styles.row}>
      <ClayImage
        name={isCelebrating ? 'characters/owl-cheer' : 'characters/jjirit-point'}
        size={isCompact ? 52 : 76}
      />
      <View
        style={[
          styles.bubble,
          isCompact && styles.compactBubble,
          isCelebrating && styles.successBubble,
        ]}
      >
        <Typography
          variant={isCompact ? 'tag' : roomyVariant}
          color={isCelebrating ? 'success' : 'text'}
          maxFontSizeMultiplier={isCompact ? 1.1 : 1.2}
          style={styles.text}
        >
          {text}
        </Typography>
        <ReadAloudButton text={text} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  bubble: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs + 2,
    borderRadius: RADII.tile,
    borderTopLeftRadius: SPACING.xs,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  compactBubble: { minHeight: 58, paddingTop: 2, paddingBottom: SPACING.xs },
  successBubble: { backgroundColor: COLORS.successSurface },
  text: { flex: 1 },
});
