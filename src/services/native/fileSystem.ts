import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { FileSystemService } from '../fileSystem';

function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function createNativeFileSystem(): FileSystemService {
  return {
    createDirectory: path => mkdir(getAbsolutePath(path), { NSURLIsExcludedFromBackupKey: true }),

    async listDirectory(path) {
      const absolutePath = getAbsolutePath(path);
      return (await exists(absolutePath)) ? readdir(absolutePath) : [];
    },

    async getFileSize(path) {
      const absolutePath = getAbsolutePath(path);
      return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;
    },

    // The library takes the length before the position, and defaults to UTF-8.
    readBytes: async (path, offset, length) =>
      toByteArray(await read(getAbsolutePath(path), length, offset, 'base64')),

    appendBytes: (path, bytes) => appendFile(getAbsolutePath(path), fromByteArray(bytes), 'base64'),

    movePath: (sourcePath, destinationPath) =>
      moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),

    async deletePath(path) {
      const absolutePath = getAbsolutePath(path);
      if (await exists(absolutePath)) {
        await unlink(absolutePath);
      }
    },

    getFreeBytes: async () => (await getFSInfo()).freeSpace,

    getFileUri: async path => `file://${encodeURI(getAbsolutePath(path))}`,
  };
}
