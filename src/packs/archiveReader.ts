import { Unzip, type UnzipFile } from 'fflate';
import { MAX_ARCHIVE_ENTRY_COUNT } from '../config/packs';
import { PackError } from '../services/packSource';

// One lowercase path segment with an extension: it cannot leave its directory, and two names
// cannot collide on a case-insensitive file system.
const ENTRY_NAME_PATTERN = /^[a-z0-9][a-z0-9_-]{0,63}\.[a-z0-9]{1,8}$/;
const STORED_COMPRESSION_METHOD = 0;

export interface FilePiece {
  fileName: string;
  bytes: Uint8Array;
}

export interface ArchiveReader {
  /** Consumes the next bytes of the archive and returns the file contents among them, in order. */
  readChunk(chunk: Uint8Array): FilePiece[];
  /** Throws unless every entry has ended and `expectedFileNames` are among the entries. */
  assertComplete(expectedFileNames: readonly string[]): void;
}

function createArchiveError(problem: string): PackError {
  return new PackError('invalidArchive', `Invalid archive: ${problem}`);
}

/** Creates a streaming reader for an uncompressed ZIP archive. */
export function createArchiveReader(): ArchiveReader {
  const remainingBytesByName = new Map<string, number>();
  let pieces: FilePiece[] = [];

  function startEntry(file: UnzipFile): void {
    const { name, size, compression } = file;
    if (!ENTRY_NAME_PATTERN.test(name) || remainingBytesByName.has(name)) {
      throw createArchiveError(`unsafe or duplicate name=${JSON.stringify(name.slice(0, 80))}`);
    }
    // Without a size fflate searches the contents for the entry's end, and can truncate them.
    if (!size || compression !== STORED_COMPRESSION_METHOD) {
      throw createArchiveError(`name=${name}, size=${size}, compression=${compression}`);
    }
    if (remainingBytesByName.size === MAX_ARCHIVE_ENTRY_COUNT) {
      throw createArchiveError(`more entries than maxCount=${MAX_ARCHIVE_ENTRY_COUNT}`);
    }

    let remainingBytes = size;
    remainingBytesByName.set(name, remainingBytes);
    file.ondata = (error, bytes) => {
      if (error) {
        throw error;
      }
      remainingBytes -= bytes.length;
      remainingBytesByName.set(name, remainingBytes);
      pieces.push({ fileName: name, bytes });
    };
    file.start();
  }

  const unzip = new Unzip(startEntry);

  return {
    readChunk(chunk) {
      pieces = [];
      try {
        unzip.push(chunk);
      } catch (error) {
        throw error instanceof PackError ? error : createArchiveError(`cause=${error}`);
      }
      return pieces;
    },

    assertComplete(expectedFileNames) {
      for (const name of [...expectedFileNames, ...remainingBytesByName.keys()]) {
        if (remainingBytesByName.get(name) !== 0) {
          throw createArchiveError(`missing or truncated name=${name}`);
        }
      }
    },
  };
}
