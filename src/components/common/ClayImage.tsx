import { Image, type ImageProps } from 'react-native';
import { getImageSource } from '../../content/images';
import type { ImageName } from '../../types/content';

interface ClayImageProps extends Omit<ImageProps, 'source'> {
  name: ImageName;
  /** The width and height of a square picture. Otherwise `style` must set both. */
  size?: number;
}

export function ClayImage({ name, size, style, ...imageProps }: ClayImageProps) {
  return (
    <Image
      source={getImageSource(name)}
      resizeMode="contain"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      {...imageProps}
      style={[{ width: size, height: size }, style]}
    />
  );
}
