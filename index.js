// uuid reads the global `crypto` that this import defines.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { getLocales } from 'react-native-localize';
import { App } from './App';
import { createNativeCrypto } from './src/services/native/crypto';
import { createNativeFileSystem } from './src/services/native/fileSystem';
import { createNativeHaptics } from './src/services/native/haptics';
import { createNativePackSource } from './src/services/native/packSource';
import { createNativeSound } from './src/services/native/sound';
import { createNativeSpeech } from './src/services/native/speech';

const services = {
  packSource: createNativePackSource(),
  fileSystem: createNativeFileSystem(),
  crypto: createNativeCrypto(),
  sound: createNativeSound(),
  haptics: createNativeHaptics(),
  speech: createNativeSpeech(),
};

function PhoneApp() {
  return <App services={services} languageCode={getLocales()[0].languageCode} />;
}

registerRootComponent(PhoneApp);
