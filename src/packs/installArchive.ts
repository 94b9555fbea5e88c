import type { CryptoService } from '../services/crypto';
import type { FileSystemService } from '../services/fileSystem';
import { PackError } from '../services/packSource';
import { createArchiveReader } from './archiveReader';
import { throwIfAborted } from './cancellation';
import type { CatalogEntry } from './packCatalog';
import { getPackFileNames } from './packFiles';
import {
  getArchivePath,
  getChunkRanges,
  getInstallDirectory,
  getStagingDirectory,
} from './packStorage';

interface Installation {
  services: { fileSystem: FileSystemService; crypto: CryptoService };
  entry: CatalogEntry;
  signal: AbortSignal;
}

async function readArchive(
  { services, entry, signal }: Installation,
  consumeChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  for (const { offset, length } of getChunkRanges(0, entry.sizeBytes)) {
    throwIfAborted(signal);
    await consumeChunk(await services.fileSystem.readBytes(getArchivePath(entry), offset, length));
  }
}

async function verifyChecksum(installation: Installation): Promise<void> {
  const { services, entry } = installation;
  const hash = services.crypto.createSha256();
  await readArchive(installation, chunk => hash.update(chunk));
  const actual = hash.getHexDigest();
  if (actual !== entry.checksum) {
    throw new PackError(
      'checksumMismatch',
      `Checksum mismatch: packId=${entry.id}, expected=${entry.checksum}, actual=${actual}`,
    );
  }
}

async function extractArchive(installation: Installation, directory: string): Promise<void> {
  const { services, entry } = installation;
  const reader = createArchiveReader();
  await readArchive(installation, async chunk => {
    for (const { fileName, bytes } of reader.readChunk(chunk)) {
      await services.fileSystem.appendBytes(`${directory}/${fileName}`, bytes);
    }
  });
  reader.assertComplete(getPackFileNames(entry.id));
}

/** Verifies and extracts a downloaded archive. Its install directory appears in one rename. */
export async function installArchive(installation: Installation): Promise<void> {
  const { services, entry, signal } = installation;
  const { fileSystem } = services;
  const stagingDirectory = getStagingDirectory(entry.id);
  const installDirectory = getInstallDirectory(entry);

  await verifyChecksum(installation);
  await fileSystem.deletePath(stagingDirectory);
  await fileSystem.createDirectory(stagingDirectory);
  await extractArchive(installation, stagingDirectory);
  throwIfAborted(signal);
  await fileSystem.deletePath(installDirectory);
  await fileSystem.movePath(stagingDirectory, installDirectory);
}
