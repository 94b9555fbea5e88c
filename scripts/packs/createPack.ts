import { createHash } from 'node:crypto';
import { zipSync } from 'fflate';
import type { CatalogEntry } from '../../src/packs/packCatalog';

// ZIP stores local time, so local date components give the same bytes in every time zone.
const ENTRY_MODIFICATION_TIME = new Date(2020, 0, 1);

export interface Pack {
  entry: CatalogEntry;
  archive: Uint8Array;
}

export type PackIdentity = Pick<CatalogEntry, 'id' | 'title' | 'version'>;

/** Returns an uncompressed ZIP archive whose bytes depend only on `files`. */
export function createArchive(files: Record<string, Uint8Array>): Uint8Array {
  // Unlike fflate's streaming writer, zipSync puts each size in its local header.
  return zipSync(files, { level: 0, mtime: ENTRY_MODIFICATION_TIME });
}

export function createPack({ id, title, version }: PackIdentity, archive: Uint8Array): Pack {
  const checksum = createHash('sha256').update(archive).digest('hex');
  const url = `${id}-${checksum}.zip`;
  return { entry: { id, title, version, sizeBytes: archive.length, checksum, url }, archive };
}
