import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import type { ImageName } from '../../types/content';
import { Card } from './Card';
import { ClayImage } from './ClayImage';
import { ReadAloudButton } from './ReadAloudButton';
import { Typography } from './Typography';

interface SectionCardProps {
  title: string;
  image: ImageName;
  /** Korean text for a read-aloud button. */
  spokenText?: string;
  children: ReactNode;
}

/** A card under an illustrated heading. */
export function SectionCard({ title, image, spokenText, children }: SectionCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ClayImage name={image} size={44} />
        <Typography role="heading" variant="title" style={styles.title}>
          {title}
        </Typography>
        {spokenText && <ReadAloudButton text={spokenText} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
