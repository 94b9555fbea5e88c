import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { v4 as createUuidV4 } from 'uuid';
import type { CryptoService } from '../src/services/crypto';

/** Web Crypto has no incremental hash, so SHA-256 comes from a JavaScript library. */
export function createBrowserCrypto(): CryptoService {
  return {
    getRandomInteger: (min, max) => min + Math.floor(Math.random() * (max - min)),
    createUuid: () => createUuidV4(),
    createSha256() {
      const hash = sha256.create();
      return {
        update: bytes => hash.update(bytes),
        getHexDigest: () => bytesToHex(hash.digest()),
      };
    },
  };
}
