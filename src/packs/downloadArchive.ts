import {
  MAX_RETRY_COUNT,
  PARALLEL_REQUEST_COUNT,
  RETRY_DELAY_MS,
  STALL_TIMEOUT_MS,
} from '../config/packs';
import type { FileSystemService } from '../services/fileSystem';
import { hasErrorCode, PackError, type PackSource } from '../services/packSource';
import { throwIfAborted, waitForCallback, waitForDelay } from './cancellation';
import type { CatalogEntry } from './packCatalog';
import { getArchivePath, getChunkRanges, type ByteRange } from './packStorage';
import { runWithStallTimeout, type AppActivity } from './stallTimeout';

interface ArchiveDownload {
  services: { fileSystem: FileSystemService; packSource: PackSource };
  appActivity: AppActivity;
  entry: CatalogEntry;
  /** The length of the partial archive on disk. */
  startOffset: number;
  signal: AbortSignal;
  /** Receives the total number of downloaded bytes, which never decreases. */
  onProgress(downloadedBytes: number): void;
}

/** Returns a function that fetches one range of the archive and retries a lost connection. */
function createRangeFetcher(download: ArchiveDownload, restartTimer: () => void) {
  const { services, appActivity, entry, startOffset, signal, onProgress } = download;
  let downloadedBytes = startOffset;

  return async function fetchRange(range: ByteRange): Promise<Uint8Array> {
    let countedBytes = 0;
    let retryCount = 0;

    function reportProgress(receivedBytes: number) {
      restartTimer();
      // A retry receives the start of the range again.
      if (receivedBytes > countedBytes && !signal.aborted) {
        downloadedBytes += receivedBytes - countedBytes;
        countedBytes = receivedBytes;
        onProgress(downloadedBytes);
      }
    }

    while (true) {
      throwIfAborted(signal);
      try {
        const bytes = await services.packSource.fetchRange({
          ...range,
          url: entry.url,
          totalBytes: entry.sizeBytes,
          signal,
          onProgress: reportProgress,
        });
        reportProgress(range.length);
        return bytes;
      } catch (error) {
        if (!hasErrorCode(error, 'offline')) {
          throw error;
        }
        if (!appActivity.getState().isActive) {
          // The system closes the connections of a background app.
          await waitForCallback(signal, appActivity.subscribe);
        } else if (retryCount < MAX_RETRY_COUNT) {
          retryCount += 1;
          await waitForDelay(RETRY_DELAY_MS, signal);
        } else if (downloadedBytes > startOffset) {
          throw new PackError('connectionLost', `Connection lost: offset=${range.offset}`);
        } else {
          throw error;
        }
      }
    }
  };
}

async function appendRanges(download: ArchiveDownload, restartTimer: () => void): Promise<void> {
  const { services, entry, startOffset } = download;
  const fetchRange = createRangeFetcher(download, restartTimer);
  const remainingRanges = getChunkRanges(startOffset, entry.sizeBytes);
  const responses: Promise<Uint8Array>[] = [];

  function requestRanges(rangeCount: number) {
    for (const range of remainingRanges.splice(0, rangeCount)) {
      const response = fetchRange(range);
      // The loop below awaits each response in order, and so reports the first rejection.
      response.catch(() => {});
      responses.push(response);
    }
  }

  requestRanges(PARALLEL_REQUEST_COUNT);
  for (let response = responses.shift(); response; response = responses.shift()) {
    const bytes = await response;
    requestRanges(1);
    await services.fileSystem.appendBytes(getArchivePath(entry), bytes);
  }
}

/** Appends the rest of a pack's archive to its partial file. */
export function downloadArchive(download: ArchiveDownload): Promise<void> {
  const { appActivity, signal } = download;
  return runWithStallTimeout(
    { timeoutMs: STALL_TIMEOUT_MS, appActivity, signal },
    (taskSignal, restartTimer) => appendRanges({ ...download, signal: taskSignal }, restartTimer),
  );
}
