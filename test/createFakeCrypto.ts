import { createHash } from 'node:crypto';
import { v4 as createUuidV4 } from 'uuid';
import type { CryptoService } from '../src/services/crypto';

/** Returns real SHA-256, with random integers and UUIDs that depend only on `seed`. */
export function createFakeCrypto(seed = 1): CryptoService {
  let drawCount = 0;

  function drawBytes(): Buffer {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest();
  }

  return {
    getRandomInteger(min, max) {
      if (!Number.isSafeInteger(min) || !Number.isSafeInteger(max) || min >= max) {
        throw new RangeError(`Invalid integer range: min=${min}, max=${max}`);
      }
      return min + (drawBytes().readUInt32BE() % (max - min));
    },
    createUuid: () => createUuidV4({ random: drawBytes() }),
    createSha256() {
      const hash = createHash('sha256');
      return { update: bytes => hash.update(bytes), getHexDigest: () => hash.digest('hex') };
    },
  };
}
