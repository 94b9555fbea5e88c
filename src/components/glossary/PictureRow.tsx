import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ImageName } from '../../types/content';
import { PressableCard } from '../common/Card';
import { Picture } from '../common/Picture';
import { Tag, type Tone } from '../common/Tag';
import { Typography } from '../common/Typography';

export interface PictureRowProps {
  image: ImageName;
  title: string;
  subtitle: string;
  tag?: { label: string; tone: Tone };
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PictureRow({ image, title, subtitle, tag, onPress, style }: PictureRowProps) {
  const { isCompact } = useScreenGeometry();
  return (
    <PressableCard
      accessibilityLabel={`${title}, ${tag?.label ?? subtitle}`}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <Picture
        name={image}
        aspectRatio={1}
        style={isCompact ? styles.compactPicture : styles.picture}
      />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography variant="row" style={styles.title}>
            {title}
          </Typography>
          {tag && <Tag {...tag} />}
        </View>
        <Typography variant="caption" color="textMuted">
          {subtitle}
        </Typography>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 6,
    paddingRight: SPACING.md,
  },
  picture: { width: 80 },
  compactPicture: { width: 64 },
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: SPACING.xs },
  title: { flex: 1 },
});
