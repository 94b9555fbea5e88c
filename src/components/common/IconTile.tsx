import { StyleSheet, View } from 'react-native';
import { RADII, TINTS } from '../../config/theme';
import type { ImageName, TintName } from '../../types/content';
import { ClayImage } from './ClayImage';
import { Gradient } from './Gradient';

interface IconTileProps {
  image: ImageName;
  tint: TintName;
  size?: number;
}

/** A clay cut-out on a tinted rounded square. */
export function IconTile({ image, tint, size = 60 }: IconTileProps) {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Gradient colors={TINTS[tint].gradient} borderRadius={RADII.picture} />
      <ClayImage name={image} size={size * 0.84} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
