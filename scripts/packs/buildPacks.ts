import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { CATALOG_FILE_NAME, PACK_DEFINITIONS, type PackDefinition } from '../../src/config/packs';
import BUNDLED_CATALOG from '../../src/content/packCatalog.json';
import { parseCatalog, type CatalogEntry } from '../../src/packs/packCatalog';
import { getPackFileNames } from '../../src/packs/packFiles';
import { BUILD_DIRECTORY, VIDEO_DIRECTORY } from '../paths';
import { createArchive, createPack, type Pack } from './createPack';

export const MEDIA_DIRECTORY = process.env.PACK_MEDIA_DIRECTORY || VIDEO_DIRECTORY;
export const PACK_OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'packs');

function assertMediaExists(mediaDirectory: string): void {
  const missingNames = PACK_DEFINITIONS.flatMap(({ id }) => getPackFileNames(id)).filter(
    fileName => !existsSync(path.join(mediaDirectory, fileName)),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Missing media files: mediaDirectory=${mediaDirectory}, fileNames=${missingNames.join(', ')}`,
    );
  }
}

/** The version is that of the bundled catalogue, plus one when the contents differ from it. */
async function buildPack({ id, title }: PackDefinition, mediaDirectory: string): Promise<Pack> {
  const files: Record<string, Uint8Array> = {};
  for (const fileName of getPackFileNames(id)) {
    files[fileName] = await fs.readFile(path.join(mediaDirectory, fileName));
  }
  const bundledEntry = parseCatalog(BUNDLED_CATALOG).find(entry => entry.id === id);
  const pack = createPack({ id, title, version: bundledEntry?.version ?? 0 }, createArchive(files));
  if (pack.entry.checksum !== bundledEntry?.checksum) {
    pack.entry.version += 1;
  }
  return pack;
}

/** A running host never serves a half-written file. */
async function writeFileAtomically(filePath: string, contents: Uint8Array | string) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await fs.writeFile(temporaryPath, contents);
  await fs.rename(temporaryPath, filePath);
}

/**
 * Writes each pack and then `packs.json` to `outputDirectory`, and resolves to the catalogue.
 * Older packs stay there for the downloads that are still running.
 */
export async function buildPacks(
  mediaDirectory: string,
  outputDirectory: string,
): Promise<CatalogEntry[]> {
  assertMediaExists(mediaDirectory);
  await fs.mkdir(outputDirectory, { recursive: true });
  const entries: CatalogEntry[] = [];
  for (const definition of PACK_DEFINITIONS) {
    const { entry, archive } = await buildPack(definition, mediaDirectory);
    await writeFileAtomically(path.join(outputDirectory, entry.url), archive);
    entries.push(entry);
  }
  const catalog = parseCatalog(entries);
  await writeFileAtomically(path.join(outputDirectory, CATALOG_FILE_NAME), JSON.stringify(catalog));
  return catalog;
}
