import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import type { ImageName, Speaker, VideoCue } from '../../types/content';
import { ClayImage } from '../common/ClayImage';
import { Typography } from '../common/Typography';

const SPEAKER_IMAGES: Record<Speaker, ImageName> = {
  degul: 'characters/degul-hello',
  jjirit: 'characters/jjirit-hello',
  owl: 'characters/owl-explain',
  adult: 'characters/adult-face',
};

interface CaptionProps {
  cue: Pick<VideoCue, 'speaker' | 'text'>;
  isOverVideo: boolean;
}

export function Caption({ cue, isOverVideo }: CaptionProps) {
  return (
    <View
      testID="caption"
      style={[styles.caption, isOverVideo ? styles.overVideo : styles.underVideo]}
    >
      <ClayImage name={SPEAKER_IMAGES[cue.speaker]} size={isOverVideo ? 34 : 46} />
      <Typography style={styles.text}>{cue.text}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  // Two lines are reserved, so that the controls under a caption do not move.
  underVideo: {
    minHeight: 64,
    marginTop: 6,
    borderRadius: RADII.picture,
    backgroundColor: COLORS.surfaceMuted,
  },
  overVideo: {
    alignSelf: 'center',
    paddingRight: SPACING.lg,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.pill,
  },
  text: { flexShrink: 1 },
});
