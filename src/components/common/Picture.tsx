import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLORS, RADII } from '../../config/theme';
import type { ImageName } from '../../types/content';
import { ClayImage } from './ClayImage';

interface PictureProps {
  name: ImageName;
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
  /** Badges drawn over the picture. */
  children?: ReactNode;
}

/** A full-bleed illustration, cropped to a rounded frame as wide as its parent. */
export function Picture({ name, aspectRatio = 16 / 9, style, children }: PictureProps) {
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      <ClayImage name={name} resizeMode="cover" style={styles.image} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.picture, overflow: 'hidden', backgroundColor: COLORS.linkSurface },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
