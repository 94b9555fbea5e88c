import { randomUUID } from 'node:crypto';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { createPackManager } from '../src/packs/packManager';
import { findPackRecord } from '../src/packs/packRecords';
import { getInstallDirectory } from '../src/packs/packStorage';
import type { KeyValueStorage } from '../src/store/documentStorage';
import { loadDocumentStore } from '../src/store/documentStore';
import { createFakeCrypto } from './createFakeCrypto';
import { createTestPack, type TestPack } from './createTestPack';
import { FakeFileSystem } from './FakeFileSystem';
import { FakePackSource } from './FakePackSource';

export const PACK_ID = 'pack-1';
/** About 1.8 MB, which is four chunks. */
export const PACK_V1 = createTestPack(PACK_ID, { fileBytes: 300_000 });
export const PACK_V2 = createTestPack(PACK_ID, { fileBytes: 300_000, version: 2 });

/** What outlives a process of the app. */
export interface PackEnvironment {
  packSource: FakePackSource;
  fileSystem: FakeFileSystem;
  storage: KeyValueStorage;
}

export function createPackEnvironment(): PackEnvironment {
  const packSource = new FakePackSource();
  packSource.publishPack(PACK_V1);
  return {
    packSource,
    fileSystem: new FakeFileSystem(),
    storage: createAsyncStorage(randomUUID()),
  };
}

/** Starts the pack layer as the app does. Pass an earlier environment to simulate a restart. */
export async function startPackManager(environment = createPackEnvironment()) {
  const { packSource, fileSystem, storage } = environment;
  const store = await loadDocumentStore(storage);
  const services = { packSource, fileSystem, crypto: createFakeCrypto() };
  const manager = createPackManager({ services, store, queryClient: new QueryClient() });
  await manager.reconcile();
  return {
    packSource,
    fileSystem,
    storage,
    store,
    manager,
    getRecord: (packId = PACK_ID) => findPackRecord(store, packId),
    getStatus: (packId = PACK_ID) => findPackRecord(store, packId)?.status ?? 'absent',
    getErrorCode: () => manager.state.getState().errorCodes[PACK_ID],
    getRequestedOffsets: () => packSource.requestedRanges.map(({ offset }) => offset),
  };
}

export type PackHarness = Awaited<ReturnType<typeof startPackManager>>;

export function getInstalledPaths({ entry, files }: TestPack): string[] {
  return Object.keys(files)
    .map(fileName => `${getInstallDirectory(entry)}/${fileName}`)
    .sort();
}

/** True when every file of `pack` is in its install directory with the published bytes. */
export function hasIntactFiles(fileSystem: FakeFileSystem, { entry, files }: TestPack): boolean {
  return Object.entries(files).every(([fileName, expectedBytes]) => {
    const bytes = fileSystem.files.get(`${getInstallDirectory(entry)}/${fileName}`);
    return bytes !== undefined && Buffer.compare(bytes, expectedBytes) === 0;
  });
}
