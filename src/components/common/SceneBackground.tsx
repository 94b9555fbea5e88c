import { StyleSheet, View } from 'react-native';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ImageName } from '../../types/content';
import { ClayImage } from './ClayImage';

const SCENE_ASPECT_RATIO = 780 / 1688;

/** Where a wide screen crops a tall scene: 0 keeps its top, 1 its bottom. The default is the middle. */
const CROP_POSITIONS: Partial<Record<ImageName, number>> = {
  'backgrounds/dusk': 1,
  'backgrounds/meadow': 0.3,
};

interface SceneBackgroundProps {
  name: ImageName;
}

export function SceneBackground({ name }: SceneBackgroundProps) {
  const { width, height } = useScreenGeometry();
  const cropPosition = CROP_POSITIONS[name];
  const excessHeight =
    cropPosition === undefined ? 0 : Math.max(0, width / SCENE_ASPECT_RATIO - height);
  const top = -excessHeight * (cropPosition ?? 0);
  return (
    <View style={[StyleSheet.absoluteFill, { top, bottom: -excessHeight - top }]}>
      <ClayImage name={name} resizeMode="cover" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
