import { StyleSheet } from 'react-native';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';

interface PoseImageProps<Pose extends string> {
  images: Record<Pose, ImageName>;
  pose: Pose;
}

/** Fills its parent with one pose. The others stay mounted, so a change shows no empty frame. */
export function PoseImage<Pose extends string>({ images, pose }: PoseImageProps<Pose>) {
  return Object.entries<ImageName>(images).map(([name, image]) => (
    <ClayImage key={name} name={image} style={[styles.image, name !== pose && styles.hidden]} />
  ));
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
  hidden: { opacity: 0 },
});
