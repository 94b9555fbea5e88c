import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ImageName } from '../../types/content';
import { Card } from './Card';
import { ClayImage } from './ClayImage';
import { Typography } from './Typography';

const MAX_WIDTH = 420;

export interface EmptyStateProps {
  image: ImageName;
  title: string;
  message?: string;
  /** The actions that lead on from here. */
  children?: ReactNode;
}

/** A character standing on a card that says what happened and what to do next. */
export function EmptyState({ image, title, message, children }: EmptyStateProps) {
  const { isCompact } = useScreenGeometry();
  return (
    <View style={styles.root}>
      <ClayImage name={image} size={isCompact ? 112 : 168} style={styles.character} />
      <Card style={styles.card}>
        <Typography role="heading" variant="question" isCentered>
          {title}
        </Typography>
        {message && (
          <Typography color="textMuted" isCentered>
            {message}
          </Typography>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  character: { zIndex: 1, alignSelf: 'center', marginBottom: -SPACING.xl },
  card: { gap: SPACING.xs, paddingTop: SPACING.xl + SPACING.xs, paddingBottom: SPACING.lg },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
