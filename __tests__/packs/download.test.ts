import { createPack } from '../../scripts/packs/createPack';
import { CHUNK_BYTES, STORAGE_MARGIN_BYTES } from '../../src/config/packs';
import { PackError } from '../../src/services/packSource';
import { createSeededBytes, createTestPack } from '../../test/createTestPack';
import {
  getInstalledPaths,
  hasIntactFiles,
  PACK_ID,
  PACK_V1,
  PACK_V2,
  startPackManager,
  type PackHarness,
} from '../../test/startPackManager';

const ALL_OFFSETS = [0, 1, 2, 3].map(index => index * CHUNK_BYTES);

describe('a successful download', () => {
  test('stores a ready record with a relative path', async () => {
    const { manager, getRecord } = await startPackManager();

    await manager.downloadPack(PACK_ID);

    const { checksum } = PACK_V1.entry;
    const localPath = `packs/pack-1/${checksum}`;
    expect(getRecord()).toMatchObject({ status: 'ready', progress: 1, checksum, localPath });
  });

  test('leaves the published files and nothing else', async () => {
    const { manager, fileSystem } = await startPackManager();

    await manager.downloadPack(PACK_ID);

    expect(fileSystem.listAllFiles()).toEqual(getInstalledPaths(PACK_V1));
    expect(hasIntactFiles(fileSystem, PACK_V1)).toBe(true);
  });

  test('reports progress that rises to the size of the pack', async () => {
    const { manager } = await startPackManager();
    const byteCounts = new Set<number | undefined>();
    manager.state.subscribe(({ transfers }) => byteCounts.add(transfers[PACK_ID]?.downloadedBytes));

    await manager.downloadPack(PACK_ID);

    expect([...byteCounts]).toEqual([...ALL_OFFSETS, PACK_V1.entry.sizeBytes, undefined]);
  });

  test('is requested once after a double tap', async () => {
    const { manager, getRequestedOffsets } = await startPackManager();

    await Promise.all([manager.downloadPack(PACK_ID), manager.downloadPack(PACK_ID)]);

    expect(getRequestedOffsets()).toEqual(ALL_OFFSETS);
  });

  test('ends before the next queued pack starts', async () => {
    const { manager, packSource } = await startPackManager();

    await Promise.all([manager.downloadPack(PACK_ID), manager.downloadPack('pack-2')]);

    const packIds = packSource.requestedRanges.map(({ url }) => url.slice(0, PACK_ID.length));
    expect(packIds).toEqual([PACK_ID, PACK_ID, PACK_ID, PACK_ID, 'pack-2']);
  });

  test('regression 6: keeps a video that contains a ZIP signature', async () => {
    const { manager, packSource, fileSystem } = await startPackManager();
    const video = createSeededBytes('video', 100_000);
    video.set([0x50, 0x4b, 0x07, 0x08], 5000);
    const pack = createTestPack(PACK_ID, { overrides: { 't1.mp4': video } });
    packSource.publishPack(pack);

    await manager.downloadPack(PACK_ID);

    expect(hasIntactFiles(fileSystem, pack)).toBe(true);
  });
});

describe('a refused download', () => {
  test('stays absent when the device is offline', async () => {
    const { manager, packSource, getStatus } = await startPackManager();
    packSource.isOffline = true;

    await manager.downloadPack(PACK_ID);

    expect(getStatus()).toBe('absent');
    expect(manager.state.getState().hostStatus).toBe('offline');
  });

  test.each([
    { spareBytes: -1, status: 'absent', requestCount: 0 },
    { spareBytes: 0, status: 'ready', requestCount: 4 },
  ])('needs twice the size plus the margin: $spareBytes spare bytes', async expected => {
    const { manager, packSource, fileSystem, getStatus } = await startPackManager();
    fileSystem.capacityBytes =
      2 * PACK_V1.entry.sizeBytes + STORAGE_MARGIN_BYTES + expected.spareBytes;

    await manager.downloadPack(PACK_ID);

    expect(getStatus()).toBe(expected.status);
    expect(packSource.requestedRanges).toHaveLength(expected.requestCount);
  });
});

describe('a failed download', () => {
  const publishArchive = ({ packSource }: PackHarness, archive: Uint8Array) =>
    packSource.publishPack(createPack(PACK_V1.entry, archive));

  test.each<[string, string, (app: PackHarness) => unknown]>([
    ['a corrupted file', 'checksumMismatch', app => (app.packSource.isCorrupt = true)],
    ['a malformed catalogue', 'invalidCatalog', app => (app.packSource.catalogOverride = {})],
    ['an unlisted pack', 'refused', app => (app.packSource.catalogOverride = [])],
    ['an HTML page', 'invalidArchive', app => publishArchive(app, Buffer.from('<html></html>'))],
    [
      'a truncated archive with a matching checksum',
      'invalidArchive',
      app => publishArchive(app, PACK_V1.archive.subarray(0, 1_700_000)),
    ],
    [
      'an entry that escapes its directory',
      'invalidArchive',
      app => {
        const overrides = { '../../escape.mp4': createSeededBytes('escape', 10) };
        app.packSource.publishPack(createTestPack(PACK_ID, { overrides }));
      },
    ],
    [
      'a refusal after the first ranges',
      'refused',
      ({ packSource }) => {
        packSource.beforeRequest = () => {
          if (packSource.requestedRanges.length === 2) {
            throw new PackError('refused', 'status=404');
          }
        };
      },
    ],
  ])('leaves no file after %s', async (_description, expectedCode, injectFault) => {
    const app = await startPackManager();
    injectFault(app);

    await app.manager.downloadPack(PACK_ID);

    expect([app.getStatus(), app.getErrorCode()]).toEqual(['failed', expectedCode]);
    expect(app.fileSystem.listAllFiles()).toEqual([]);
  });

  test('succeeds on a retry', async () => {
    const { manager, packSource, getStatus, getErrorCode } = await startPackManager();
    packSource.isCorrupt = true;
    await manager.downloadPack(PACK_ID);
    packSource.isCorrupt = false;

    await manager.downloadPack(PACK_ID);

    expect([getStatus(), getErrorCode()]).toEqual(['ready', undefined]);
  });

  test('does not stop the queue', async () => {
    const { manager, packSource, getStatus } = await startPackManager();
    packSource.packs = packSource.packs.filter(({ entry }) => entry.id !== PACK_ID);

    await Promise.all([manager.downloadPack(PACK_ID), manager.downloadPack('pack-2')]);

    expect([getStatus(), getStatus('pack-2')]).toEqual(['failed', 'ready']);
  });
});

describe('an update', () => {
  async function startWithUpdate() {
    const app = await startPackManager();
    await app.manager.downloadPack(PACK_ID);
    app.packSource.publishPack(PACK_V2);
    return app;
  }

  test('keeps the pack ready throughout', async () => {
    const { manager, store, getStatus, getRecord } = await startWithUpdate();
    const statuses = new Set<string>();
    store.subscribe(() => statuses.add(getStatus()));

    await manager.downloadPack(PACK_ID);

    expect([...statuses]).toEqual(['ready']);
    expect(getRecord()?.version).toBe(2);
  });

  test('that fails leaves the installed version and nothing else', async () => {
    const { manager, packSource, fileSystem, getRecord } = await startWithUpdate();
    packSource.isCorrupt = true;

    await manager.downloadPack(PACK_ID);

    expect(getRecord()).toMatchObject({ status: 'ready', version: 1 });
    expect(fileSystem.listAllFiles()).toEqual(getInstalledPaths(PACK_V1));
  });

  test('keeps the superseded files for an open player until the next start', async () => {
    const app = await startWithUpdate();
    await app.manager.downloadPack(PACK_ID);
    expect(hasIntactFiles(app.fileSystem, PACK_V1)).toBe(true);

    await startPackManager(app);

    expect(app.fileSystem.listAllFiles()).toEqual(getInstalledPaths(PACK_V2));
  });

  test('to the installed checksum requests no range', async () => {
    const { manager, getRequestedOffsets } = await startPackManager();
    await manager.downloadPack(PACK_ID);

    await manager.downloadPack(PACK_ID);

    expect(getRequestedOffsets()).toEqual(ALL_OFFSETS);
  });
});

describe('deleting a pack', () => {
  test('removes its files and leaves the other packs', async () => {
    const { manager, fileSystem, getStatus } = await startPackManager();
    await Promise.all([manager.downloadPack(PACK_ID), manager.downloadPack('pack-2')]);

    await manager.deletePack('pack-2');

    expect(getStatus('pack-2')).toBe('absent');
    expect(fileSystem.listAllFiles()).toEqual(getInstalledPaths(PACK_V1));
  });

  test('ends before a download that is requested meanwhile', async () => {
    const { manager, fileSystem, getStatus } = await startPackManager();
    await manager.downloadPack(PACK_ID);

    await Promise.all([manager.deletePack(PACK_ID), manager.downloadPack(PACK_ID)]);

    expect(getStatus()).toBe('ready');
    expect(hasIntactFiles(fileSystem, PACK_V1)).toBe(true);
  });
});
