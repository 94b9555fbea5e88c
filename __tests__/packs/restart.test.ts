import { createPackRecord, savePackRecord } from '../../src/packs/packRecords';
import { getArchivePath } from '../../src/packs/packStorage';
import { createSeededBytes } from '../../test/createTestPack';
import {
  getInstalledPaths,
  hasIntactFiles,
  PACK_ID,
  PACK_V1,
  PACK_V2,
  startPackManager,
} from '../../test/startPackManager';

/** Returns the environment of a process that died with `partialArchive` on disk. */
async function createInterruptedDownload(partialArchive: Uint8Array) {
  const app = await startPackManager();
  await savePackRecord(app.store, createPackRecord(PACK_V1.entry, 'downloading'));
  app.fileSystem.writeFile(getArchivePath(PACK_V1.entry), partialArchive);
  return app;
}

async function createInstalledPack() {
  const app = await startPackManager();
  await app.manager.downloadPack(PACK_ID);
  return app;
}

async function restartAndFinish(environment: Parameters<typeof startPackManager>[0]) {
  const app = await startPackManager(environment);
  await app.manager.downloadPack(PACK_ID);
  return app;
}

describe('an interrupted download', () => {
  test('is queued again without a tap', async () => {
    const environment = await createInterruptedDownload(PACK_V1.archive.subarray(0, 1_000));
    environment.packSource.beforeRequest = () => new Promise(() => {});
    jest.useFakeTimers();

    const { manager } = await startPackManager(environment);

    expect(manager.state.getState().transfers[PACK_ID]?.phase).toBe('queued');
    jest.useRealTimers();
  });

  test('regression 4: resumes at the length of the partial file', async () => {
    const environment = await createInterruptedDownload(PACK_V1.archive.subarray(0, 1_572_864));

    const { fileSystem, getRequestedOffsets } = await restartAndFinish(environment);

    expect(getRequestedOffsets()).toEqual([1_572_864]);
    expect(hasIntactFiles(fileSystem, PACK_V1)).toBe(true);
  });

  test('regression 4: installs a complete partial file with no range request', async () => {
    const environment = await createInterruptedDownload(PACK_V1.archive);

    const { getStatus, getRequestedOffsets } = await restartAndFinish(environment);

    expect([getStatus(), getRequestedOffsets()]).toEqual(['ready', []]);
  });

  test('regression 4: is absent and resumable after an offline restart', async () => {
    const environment = await createInterruptedDownload(PACK_V1.archive.subarray(0, 1_000));
    environment.packSource.isOffline = true;

    const { getStatus, fileSystem } = await restartAndFinish(environment);

    expect(getStatus()).toBe('absent');
    expect(fileSystem.listAllFiles()).toEqual([getArchivePath(PACK_V1.entry)]);
  });

  test('discards a partial file that is longer than the pack', async () => {
    const oversizeArchive = new Uint8Array(PACK_V1.entry.sizeBytes + 1);
    const environment = await createInterruptedDownload(oversizeArchive);

    const { fileSystem } = await restartAndFinish(environment);

    expect(hasIntactFiles(fileSystem, PACK_V1)).toBe(true);
  });

  test('regression 3: starts at 0 when the catalogue lists a newer version', async () => {
    const environment = await createInterruptedDownload(PACK_V1.archive.subarray(0, 720_000));
    environment.packSource.publishPack(PACK_V2);

    const { fileSystem, getRequestedOffsets } = await restartAndFinish(environment);

    expect(getRequestedOffsets()[0]).toBe(0);
    expect(fileSystem.listAllFiles()).toEqual(getInstalledPaths(PACK_V2));
  });
});

describe('an installed pack', () => {
  test('regression 2: stays ready when the document directory moves', async () => {
    const environment = await createInstalledPack();
    environment.fileSystem.rootPath = '/B';

    const { getRecord, fileSystem } = await startPackManager(environment);

    expect(await fileSystem.getFileUri(`${getRecord()?.localPath}/t1.mp4`)).toBe(
      `file:///B/packs/pack-1/${PACK_V1.entry.checksum}/t1.mp4`,
    );
  });

  test('regression 3: stays ready when the catalogue drops it', async () => {
    const environment = await createInstalledPack();
    environment.packSource.catalogOverride = [];
    const { manager, fileSystem, getStatus } = await startPackManager(environment);

    await manager.refreshStatus();

    expect([getStatus(), hasIntactFiles(fileSystem, PACK_V1)]).toEqual(['ready', true]);
  });

  test('regression 3: can be deleted when the catalogue drops it', async () => {
    const { manager, packSource, fileSystem } = await createInstalledPack();
    packSource.catalogOverride = [];
    await manager.refreshStatus();

    await manager.deletePack(PACK_ID);

    expect(fileSystem.listAllFiles()).toEqual([]);
  });

  test('becomes absent when one of its files is gone', async () => {
    const environment = await createInstalledPack();
    environment.fileSystem.files.delete(getInstalledPaths(PACK_V1)[0]!);

    const { getStatus, fileSystem } = await startPackManager(environment);

    expect([getStatus(), fileSystem.listAllFiles()]).toEqual(['absent', []]);
  });

  test('keeps its files when the storage cannot return its record', async () => {
    const environment = await createInstalledPack();
    environment.storage.getItem = () => Promise.reject(new Error('Read error'));

    const { fileSystem } = await startPackManager(environment);

    expect(hasIntactFiles(fileSystem, PACK_V1)).toBe(true);
  });
});

test('a start deletes the files that no record refers to', async () => {
  const environment = await createInstalledPack();
  for (const path of ['packs/pack-1/staging/t1.mp4', 'packs/pack-9/a.part', 'packs/stray.txt']) {
    environment.fileSystem.writeFile(path, createSeededBytes(path, 10));
  }

  const { fileSystem } = await startPackManager(environment);

  expect(fileSystem.listAllFiles()).toEqual(getInstalledPaths(PACK_V1));
});
