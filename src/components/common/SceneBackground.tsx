import { StyleSheet, View } from 'react-native';
import type { ImageName } from '../../types/content';
import { ClayImage } from './ClayImage';

interface SceneBackgroundProps {
  name: ImageName;
}

export function SceneBackground({ name }: SceneBackgroundProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <ClayImage name={name} resizeMode="cover" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
