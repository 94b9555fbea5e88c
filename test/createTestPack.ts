import { createHash } from 'node:crypto';
import { createArchive, createPack, type Pack } from '../scripts/packs/createPack';
import { PACK_DEFINITIONS } from '../src/config/packs';
import { getPackFileNames } from '../src/packs/packFiles';

export interface TestPack extends Pack {
  files: Record<string, Uint8Array>;
}

interface TestPackOptions {
  version?: number;
  /** The size of each file. */
  fileBytes?: number;
  /** Replaces or adds files. */
  overrides?: Record<string, Uint8Array>;
}

/** Returns `length` pseudo-random bytes that depend only on `seed`. */
export function createSeededBytes(seed: string, length: number): Uint8Array {
  return createHash('shake128', { outputLength: length }).update(seed).digest();
}

/** Builds a real archive with the file names that the app expects and generated contents. */
export function createTestPack(id: string, options: TestPackOptions = {}): TestPack {
  const { version = 1, fileBytes = 1_000, overrides } = options;
  const title = PACK_DEFINITIONS.find(definition => definition.id === id)?.title ?? id;
  const generatedFiles = getPackFileNames(id).map(name => [
    name,
    createSeededBytes(`${name}:${version}`, fileBytes),
  ]);
  const files = { ...Object.fromEntries(generatedFiles), ...overrides };
  return { ...createPack({ id, title, version }, createArchive(files)), files };
}
