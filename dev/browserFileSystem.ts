// Files live in IndexedDB, which unlike the origin private file system also works on an HTTP page
// opened from another device. Each append is one Blob under the key [path, offset].
import type { FileSystemService } from '../src/services/fileSystem';
import { isPathInside } from './isPathInside';

const DATABASE_NAME = 'documentDirectory';
const STORE_NAME = 'fileParts';
const FREE_BYTES = 8_000_000_000;
const MEDIA_TYPES: Record<string, string> = { mp4: 'video/mp4', jpg: 'image/jpeg' };

type PartKey = [path: string, offset: number];

export interface BrowserFileSystem extends FileSystemService {
  listAllFiles(): Promise<string[]>;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForRequest(request);
}

function getFileKeyRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound([path, 0], [path, Infinity]);
}

export function createBrowserFileSystem(): BrowserFileSystem {
  const database = openDatabase();
  const urisByPath = new Map<string, string>();

  async function openStore(mode: IDBTransactionMode): Promise<IDBObjectStore> {
    return (await database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  }

  async function listAllFiles(): Promise<string[]> {
    const keys = (await waitForRequest((await openStore('readonly')).getAllKeys())) as PartKey[];
    return [...new Set(keys.map(([path]) => path))];
  }

  async function listFilesInside(path: string): Promise<string[]> {
    return (await listAllFiles()).filter(filePath => isPathInside(filePath, path));
  }

  async function readFile(path: string): Promise<Blob> {
    const store = await openStore('readonly');
    const parts: Blob[] = await waitForRequest(store.getAll(getFileKeyRange(path)));
    return new Blob(parts, { type: MEDIA_TYPES[path.split('.').at(-1) ?? ''] });
  }

  async function appendBlob(path: string, blob: Blob): Promise<void> {
    const key: PartKey = [path, (await readFile(path)).size];
    await waitForRequest((await openStore('readwrite')).put(blob, key));
  }

  async function deletePath(path: string): Promise<void> {
    for (const filePath of await listFilesInside(path)) {
      await waitForRequest((await openStore('readwrite')).delete(getFileKeyRange(filePath)));
      URL.revokeObjectURL(urisByPath.get(filePath) ?? '');
      urisByPath.delete(filePath);
    }
  }

  return {
    listAllFiles,
    deletePath,
    // A directory is only the common prefix of its files' paths.
    createDirectory: async () => {},
    getFreeBytes: async () => FREE_BYTES,
    getFileSize: async path => (await readFile(path)).size || null,
    appendBytes: (path, bytes) => appendBlob(path, new Blob([bytes.slice()])),

    async listDirectory(path) {
      const relativePaths = (await listFilesInside(path)).map(file => file.slice(path.length + 1));
      return [...new Set(relativePaths.map(relativePath => relativePath.replace(/\/.*/, '')))];
    },

    async readBytes(path, offset, length) {
      const file = await readFile(path);
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    },

    async movePath(sourcePath, destinationPath) {
      for (const filePath of await listFilesInside(sourcePath)) {
        await appendBlob(filePath.replace(sourcePath, destinationPath), await readFile(filePath));
      }
      await deletePath(sourcePath);
    },

    async getFileUri(path) {
      const file = await readFile(path);
      const uri = urisByPath.get(path) ?? URL.createObjectURL(file);
      urisByPath.set(path, uri);
      return uri;
    },
  };
}
