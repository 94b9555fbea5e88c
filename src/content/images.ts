import { IMAGE_LOADERS } from '../../assets/images';
import type { ImageName } from '../types/content';

/** Returns the asset reference that `Image` and react-native-svg's `Image` accept. */
export function getImageSource(name: ImageName): number {
  return IMAGE_LOADERS[name]?.();
}
