import {
  CATALOG_TIMEOUT_MS,
  CHUNK_BYTES,
  MAX_RETRY_COUNT,
  PARALLEL_REQUEST_COUNT,
  RETRY_DELAY_MS,
  STALL_TIMEOUT_MS,
} from '../../src/config/packs';
import { waitForDelay } from '../../src/packs/cancellation';
import { PackError } from '../../src/services/packSource';
import { hasIntactFiles, PACK_ID, PACK_V1, startPackManager } from '../../test/startPackManager';

const ONE_CHUNK_PER_SECOND = { stepBytes: CHUNK_BYTES, stepMs: 1_000 };
const TEN_MINUTES_MS = 600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a slow download and stops the clock with half of the archive on disk. */
async function startHalfFinishedDownload() {
  const app = await startPackManager();
  app.packSource.slowStream = ONE_CHUNK_PER_SECOND;
  void app.manager.downloadPack(PACK_ID);
  await jest.advanceTimersByTimeAsync(1_500);
  expect(app.fileSystem.listAllFiles()).toHaveLength(1);
  return app;
}

describe('the stall timeout', () => {
  test('regression 1: fails at 30 s when the host sends 10 bytes and stops', async () => {
    const { manager, packSource, fileSystem, getStatus, getErrorCode } = await startPackManager();
    packSource.stallOffset = 10;
    void manager.downloadPack(PACK_ID);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    expect(getStatus()).toBe('downloading');

    await jest.advanceTimersByTimeAsync(1);

    expect([getStatus(), getErrorCode()]).toEqual(['failed', 'timeout']);
    expect(manager.state.getState().hostStatus).toBe('online');
    expect(fileSystem.listAllFiles()).toEqual([]);
  });

  test('regression 1: allows bytes that arrive every 20 s for 2 minutes', async () => {
    const { manager, packSource, getStatus } = await startPackManager();
    packSource.slowStream = { stepBytes: Math.ceil(CHUNK_BYTES / 3), stepMs: 20_000 };
    void manager.downloadPack(PACK_ID);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(getStatus()).toBe('ready');
  });

  test('does not count time in the background', async () => {
    const { manager, packSource, getStatus } = await startPackManager();
    packSource.stallOffset = 10;
    void manager.downloadPack(PACK_ID);
    await jest.advanceTimersByTimeAsync(1_000);

    manager.setAppActive(false);
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
    manager.setAppActive(true);
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);

    expect(getStatus()).toBe('downloading');
  });

  test('leaves no timer after a download', async () => {
    const { manager } = await startPackManager();

    await manager.downloadPack(PACK_ID);
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the catalogue request', () => {
  test.each([
    { code: 'offline', expectedCount: 1 },
    { code: 'refused', expectedCount: 1 },
    { code: 'serverError', expectedCount: 1 + MAX_RETRY_COUNT },
  ] as const)('is sent $expectedCount time(s) after $code', async ({ code, expectedCount }) => {
    const { manager, packSource } = await startPackManager();
    const fetchCatalog = jest.spyOn(packSource, 'fetchCatalog');
    fetchCatalog.mockRejectedValue(new PackError(code, code));

    void manager.refreshStatus();
    await jest.runAllTimersAsync();

    expect(fetchCatalog).toHaveBeenCalledTimes(expectedCount);
  });

  test('times out as an unavailable host, not as offline', async () => {
    const { manager, packSource } = await startPackManager();
    packSource.fetchCatalog = signal => waitForDelay(TEN_MINUTES_MS, signal);

    void manager.refreshStatus();
    await jest.advanceTimersByTimeAsync(CATALOG_TIMEOUT_MS);

    expect(manager.state.getState().hostStatus).toBe('unavailable');
  });
});

describe('the connection', () => {
  test('carries overlapping requests, but no more than the limit', async () => {
    const { manager, packSource } = await startPackManager();
    packSource.stallOffset = 0;

    void manager.downloadPack(PACK_ID);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(packSource.requestedRanges).toHaveLength(PARALLEL_REQUEST_COUNT);
  });

  test('may drop briefly', async () => {
    const { packSource, fileSystem } = await startHalfFinishedDownload();

    packSource.isOffline = true;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    packSource.isOffline = false;
    await jest.runAllTimersAsync();

    expect(hasIntactFiles(fileSystem, PACK_V1)).toBe(true);
  });

  test('fails the download when it stays lost after progress', async () => {
    const { packSource, fileSystem, getStatus, getErrorCode } = await startHalfFinishedDownload();

    packSource.isOffline = true;
    await jest.runAllTimersAsync();

    expect([getStatus(), getErrorCode()]).toEqual(['failed', 'connectionLost']);
    expect(fileSystem.listAllFiles()).toEqual([]);
  });

  test('counts as offline when it is lost before the first byte', async () => {
    const { manager, packSource, getStatus } = await startPackManager();
    packSource.fetchRange = () => Promise.reject(new PackError('offline', 'No connection'));

    void manager.downloadPack(PACK_ID);
    await jest.runAllTimersAsync();

    expect([getStatus(), manager.state.getState().hostStatus]).toEqual(['absent', 'offline']);
  });

  test('may close in the background, and the download continues on return', async () => {
    const { manager, packSource, getStatus, getRequestedOffsets } =
      await startHalfFinishedDownload();
    manager.setAppActive(false);
    packSource.isOffline = true;
    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    packSource.isOffline = false;
    manager.setAppActive(true);
    await jest.runAllTimersAsync();

    expect(getStatus()).toBe('ready');
    expect(getRequestedOffsets().filter(offset => offset === 0)).toHaveLength(1);
  });
});

describe('cancelling', () => {
  test('restores the status and deletes the partial file', async () => {
    const { manager, fileSystem, getStatus, getErrorCode } = await startHalfFinishedDownload();

    manager.cancelDownload(PACK_ID);
    await jest.runAllTimersAsync();

    expect([getStatus(), getErrorCode()]).toEqual(['absent', undefined]);
    expect(fileSystem.listAllFiles()).toEqual([]);
  });

  test('a queued pack leaves the running download alone', async () => {
    const { manager, getStatus } = await startHalfFinishedDownload();
    void manager.downloadPack('pack-2');

    manager.cancelDownload('pack-2');
    await jest.runAllTimersAsync();

    expect([getStatus(), getStatus('pack-2')]).toEqual(['ready', 'absent']);
  });

  test('does not affect a download that is requested at once afterwards', async () => {
    const { manager, fileSystem } = await startHalfFinishedDownload();

    manager.cancelDownload(PACK_ID);
    void manager.downloadPack(PACK_ID);
    await jest.runAllTimersAsync();

    expect(hasIntactFiles(fileSystem, PACK_V1)).toBe(true);
  });
});
