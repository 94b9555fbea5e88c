import { StyleSheet, View } from 'react-native';
import { ClayImage } from './ClayImage';

/** Continues the native launch screen while the stored documents load. */
export function LaunchView() {
  return (
    <View style={styles.root}>
      <ClayImage name="characters/degul-hello" size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
