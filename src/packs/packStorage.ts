// Everything that belongs to a pack lies in one directory:
//   packs/<id>/<checksum>/        an installed version
//   packs/<id>/<checksum>.part    its archive, during the download
//   packs/<id>/staging/           its files, during the extraction
import { CHUNK_BYTES, STORAGE_MARGIN_BYTES } from '../config/packs';
import type { FileSystemService } from '../services/fileSystem';

export const PACK_ROOT_DIRECTORY = 'packs';
const ARCHIVE_EXTENSION = '.part';

interface PackVersion {
  id: string;
  checksum: string;
}

export function getPackDirectory(packId: string): string {
  return `${PACK_ROOT_DIRECTORY}/${packId}`;
}

export function getInstallDirectory({ id, checksum }: PackVersion): string {
  return `${getPackDirectory(id)}/${checksum}`;
}

export function getArchivePath(version: PackVersion): string {
  return `${getInstallDirectory(version)}${ARCHIVE_EXTENSION}`;
}

export function getStagingDirectory(packId: string): string {
  return `${getPackDirectory(packId)}/staging`;
}

export function isArchivePath(path: string): boolean {
  return path.endsWith(ARCHIVE_EXTENSION);
}

/** The archive and its extracted files coexist until the installation ends. */
export function getRequiredBytes(sizeBytes: number, downloadedBytes = 0): number {
  return 2 * sizeBytes - downloadedBytes + STORAGE_MARGIN_BYTES;
}

/** Deletes each child of `directory` whose path satisfies `shouldDelete`. */
export async function deleteChildren(
  fileSystem: FileSystemService,
  directory: string,
  shouldDelete: (path: string) => boolean,
): Promise<void> {
  const names = await fileSystem.listDirectory(directory);
  for (const path of names.map(name => `${directory}/${name}`).filter(shouldDelete)) {
    await fileSystem.deletePath(path);
  }
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Splits the bytes from `startOffset` up to `totalBytes` into ranges of `CHUNK_BYTES` or less. */
export function getChunkRanges(startOffset: number, totalBytes: number): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (let offset = startOffset; offset < totalBytes; offset += CHUNK_BYTES) {
    ranges.push({ offset, length: Math.min(CHUNK_BYTES, totalBytes - offset) });
  }
  return ranges;
}
