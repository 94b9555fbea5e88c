import type { RandomSource } from '../domain/random';

export interface IncrementalHash {
  update(bytes: Uint8Array): void;
  /** Ends the hash and returns it as lowercase hexadecimal. */
  getHexDigest(): string;
}

export interface CryptoService {
  getRandomInteger: RandomSource;
  createUuid(): string;
  createSha256(): IncrementalHash;
}
