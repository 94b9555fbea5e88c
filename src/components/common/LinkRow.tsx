import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ImageName, TintName } from '../../types/content';
import { PressableCard } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface LinkRowProps {
  image: ImageName;
  tint: TintName;
  title: string;
  subtitle: string;
  accessory?: ReactNode;
  onPress: () => void;
}

/** A card that opens another screen. */
export function LinkRow({ image, tint, title, subtitle, accessory, onPress }: LinkRowProps) {
  const { isCompact } = useScreenGeometry();
  return (
    <PressableCard
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile image={image} tint={tint} size={isCompact ? 50 : 58} />
      <View style={styles.text}>
        <Typography variant="row">{title}</Typography>
        <Typography variant="caption" color="textMuted">
          {subtitle}
        </Typography>
      </View>
      {accessory}
      <Icon name="chevron-forward" size={22} color="textMuted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm + 1 },
  text: { flex: 1, paddingLeft: SPACING.xs },
});
