import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { GlossaryEntry } from '../../types/content';
import { PressableCard } from '../common/Card';
import { Picture } from '../common/Picture';
import { Typography } from '../common/Typography';
import { ILLUSTRATION_ASPECT_RATIO } from './entryAppearance';

const CROPPED_ASPECT_RATIO = 4 / 3;

interface EntryCardProps {
  entry: GlossaryEntry;
  width: number;
  onPress: () => void;
}

export function EntryCard({ entry, width, onPress }: EntryCardProps) {
  const gridTitleVariant = useScreenGeometry().isNarrow ? 'tag' : 'label';
  const isStory = entry.kind === 'story';
  return (
    <PressableCard
      accessibilityLabel={`${entry.title}, ${entry.subtitle}`}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <Picture
        name={entry.image}
        aspectRatio={isStory ? ILLUSTRATION_ASPECT_RATIO : CROPPED_ASPECT_RATIO}
      />
      <View style={styles.text}>
        <Typography variant={isStory ? 'title' : gridTitleVariant}>{entry.title}</Typography>
        <Typography variant="caption" color="textMuted">
          {entry.subtitle}
        </Typography>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  text: { padding: SPACING.sm, paddingRight: 0, paddingBottom: SPACING.xs + 2 },
});
