import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import type { ImageName } from '../../types/content';
import { ClayImage } from '../common/ClayImage';
import type { Tone } from '../common/Tag';
import { Typography } from '../common/Typography';

const CHARACTER_SIZE = 64;

interface CharacterNoteProps {
  image: ImageName;
  tone: Tone;
  title: string;
  children: ReactNode;
}

/** A tinted panel with a character leaning over its top edge. */
export function CharacterNote({ image, tone, title, children }: CharacterNoteProps) {
  return (
    <View style={[styles.note, { backgroundColor: COLORS[`${tone}Surface`] }]}>
      <View style={styles.header}>
        <ClayImage name={image} size={CHARACTER_SIZE} style={styles.character} />
        <Typography role="heading" variant="label" color={tone} style={styles.title}>
          {title}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
  },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  character: { marginTop: -SPACING.lg, marginLeft: -SPACING.sm },
  title: { flex: 1, marginBottom: SPACING.sm },
});
