import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../config/theme';
import type { ImageName } from '../../types/content';
import { Character } from './Character';
import { Typography } from './Typography';

const TAIL_SIZE = 16;

interface CharacterSpeechProps {
  image: ImageName;
  characterSize?: number;
  style?: StyleProp<ViewStyle>;
  /** A string is set in the display font. */
  children: ReactNode;
}

/** A character beside its speech bubble. */
export function CharacterSpeech({
  image,
  characterSize = 92,
  style,
  children,
}: CharacterSpeechProps) {
  return (
    <View style={[styles.row, style]}>
      <Character image={image} size={characterSize} />
      <View style={styles.bubble}>
        <View style={styles.tail} />
        {typeof children === 'string' ? (
          <Typography variant="label">{children}</Typography>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
  tail: {
    position: 'absolute',
    left: -TAIL_SIZE / 3,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 3,
    backgroundColor: COLORS.surface,
    transform: [{ rotate: '45deg' }],
  },
});
