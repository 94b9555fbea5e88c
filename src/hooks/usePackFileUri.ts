import { useEffect, useState } from 'react';
import { findPackRecord } from '../packs/packRecords';
import type { FileSystemService } from '../services/fileSystem';
import { useAppContext } from './useAppContext';
import { useIsPackReady } from './useIsPackReady';

export type PackFile =
  { status: 'ready'; uri: string } | { status: 'locked' | 'loading' | 'missing'; uri: null };

const LOCKED_FILE: PackFile = { status: 'locked', uri: null };
const LOADING_FILE: PackFile = { status: 'loading', uri: null };
const MISSING_FILE: PackFile = { status: 'missing', uri: null };

async function findFile(fileSystem: FileSystemService, path: string): Promise<PackFile> {
  const sizeBytes = await fileSystem.getFileSize(path);
  return sizeBytes ? { status: 'ready', uri: await fileSystem.getFileUri(path) } : MISSING_FILE;
}

/**
 * Resolves a file of an installed pack to a local URI. A mounted component keeps its URI when an
 * update is installed, so that a playing video does not restart.
 */
export function usePackFileUri(packId: string, fileName: string): PackFile {
  const { services, store } = useAppContext();
  const isReady = useIsPackReady(packId);
  const [result, setResult] = useState<{ key: string; file: PackFile } | null>(null);
  const key = `${packId}/${fileName}`;

  useEffect(() => {
    if (!isReady) {
      return;
    }
    let isCurrent = true;
    void findFile(services.fileSystem, `${findPackRecord(store, packId)?.localPath}/${fileName}`)
      .catch(() => MISSING_FILE)
      .then(file => isCurrent && setResult({ key, file }));
    return () => {
      isCurrent = false;
      setResult(null);
    };
  }, [services, store, isReady, packId, fileName, key]);

  if (!isReady) {
    return LOCKED_FILE;
  }
  // A recycled list cell renders with new arguments before the effect runs.
  return result?.key === key ? result.file : LOADING_FILE;
}
