// uuid reads the global `crypto` that this import installs.
import 'react-native-get-random-values';
import { v4 as createUuidV4 } from 'uuid';
import type { CryptoService } from '../crypto';

/** Evaluating quick-crypto loads its Node polyfills, so the launch does not import it. */
function loadQuickCrypto(): typeof import('react-native-quick-crypto') {
  return require('react-native-quick-crypto');
}

export function createNativeCrypto(): CryptoService {
  return {
    getRandomInteger: (min, max) => loadQuickCrypto().randomInt(min, max),
    createUuid: () => createUuidV4(),
    createSha256() {
      const hash = loadQuickCrypto().createHash('sha256');
      return {
        update: bytes => hash.update(bytes),
        getHexDigest: () => hash.digest('hex'),
      };
    },
  };
}
