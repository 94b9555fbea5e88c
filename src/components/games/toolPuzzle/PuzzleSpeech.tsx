import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../config/theme';
import type { ImageName } from '../../../types/content';
import { Character } from '../../common/Character';
import { Typography } from '../../common/Typography';
import type { Rectangle } from './stageLayout';

/** From this height two lines of the larger text fit. */
const TALL_HEIGHT = 60;

interface PuzzleSpeechProps {
  rectangle: Rectangle;
  image: ImageName;
  text: string;
}

/** A speech bubble of fixed height, so that a new sentence never moves the board. */
export function PuzzleSpeech({ rectangle, image, text }: PuzzleSpeechProps) {
  const isTall = rectangle.height >= TALL_HEIGHT;
  return (
    <View style={[styles.row, rectangle]}>
      <Character image={image} size={rectangle.height} />
      <View style={[styles.bubble, isTall && styles.tallBubble]}>
        <Typography
          variant={isTall ? 'label' : 'tag'}
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={isTall ? undefined : 1}
        >
          {text}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', flexDirection: 'row', gap: SPACING.xs },
  bubble: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.small,
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  tallBubble: { marginVertical: SPACING.xs },
});
