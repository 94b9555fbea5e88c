import type { CryptoService } from '../services/crypto';
import type { FileSystemService } from '../services/fileSystem';
import { PackError, type PackErrorCode, type PackSource } from '../services/packSource';
import type { DocumentStore } from '../store/documentStore';
import type { ContentPack } from '../types/records';
import { throwIfAborted } from './cancellation';
import { downloadArchive } from './downloadArchive';
import { installArchive } from './installArchive';
import type { CatalogEntry } from './packCatalog';
import { createPackRecord, findPackRecord, savePackRecord } from './packRecords';
import {
  deleteChildren,
  getArchivePath,
  getPackDirectory,
  getRequiredBytes,
  getStagingDirectory,
  isArchivePath,
} from './packStorage';
import type { AppActivity } from './stallTimeout';

export interface PackServices {
  packSource: PackSource;
  fileSystem: FileSystemService;
  crypto: CryptoService;
}

export interface TransferProgress {
  phase: 'queued' | 'downloading' | 'installing';
  downloadedBytes: number;
}

interface PackTransfer {
  services: PackServices;
  store: DocumentStore;
  appActivity: AppActivity;
  /** The last known entry, which describes the pack when the catalogue cannot be fetched. */
  knownEntry: CatalogEntry;
  fetchCatalog(): Promise<CatalogEntry[]>;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

/** These end a transfer before it has received anything, so a partial archive stays resumable. */
const REFUSAL_CODES: readonly PackErrorCode[] = ['offline', 'lowStorage'];

/** Deletes the archives that cannot be resumed, and resolves to the length of the one that can. */
async function getResumeOffset(fileSystem: FileSystemService, entry: CatalogEntry) {
  const archivePath = getArchivePath(entry);
  const archiveBytes = (await fileSystem.getFileSize(archivePath)) ?? 0;
  const isResumable = archiveBytes <= entry.sizeBytes;
  await deleteChildren(
    fileSystem,
    getPackDirectory(entry.id),
    path => isArchivePath(path) && !(path === archivePath && isResumable),
  );
  return isResumable ? archiveBytes : 0;
}

async function assertFreeStorage(fileSystem: FileSystemService, requiredBytes: number) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new PackError(
      'lowStorage',
      `Low storage: freeBytes=${freeBytes}, requiredBytes=${requiredBytes}`,
    );
  }
}

async function downloadAndInstall(transfer: PackTransfer, installed: ContentPack | undefined) {
  const { services, store, appActivity, knownEntry, signal, onProgress } = transfer;
  const { fileSystem } = services;

  throwIfAborted(signal);
  const entry = (await transfer.fetchCatalog()).find(({ id }) => id === knownEntry.id);
  throwIfAborted(signal);
  if (!entry) {
    throw new PackError('refused', `The catalogue does not list packId=${knownEntry.id}`);
  }
  if (entry.checksum === installed?.checksum) {
    return;
  }

  const startOffset = await getResumeOffset(fileSystem, entry);
  await assertFreeStorage(fileSystem, getRequiredBytes(entry.sizeBytes, startOffset));
  if (!installed) {
    await savePackRecord(store, createPackRecord(entry, 'downloading'));
  }
  await fileSystem.createDirectory(getPackDirectory(entry.id));

  const reportDownload = (downloadedBytes: number) =>
    onProgress({ phase: 'downloading', downloadedBytes });
  reportDownload(startOffset);
  await downloadArchive({
    services,
    appActivity,
    entry,
    startOffset,
    signal,
    onProgress: reportDownload,
  });

  onProgress({ phase: 'installing', downloadedBytes: entry.sizeBytes });
  await installArchive({ services, entry, signal });
  // The commit point. A superseded version stays until the next start: a player may be using it.
  await savePackRecord(store, createPackRecord(entry, 'ready'));
  await ignoreCleanUpError(fileSystem.deletePath(getArchivePath(entry)));
}

/** The reconciliation at the next start deletes whatever a failed clean-up leaves. */
export async function ignoreCleanUpError(cleanUp: Promise<void>): Promise<void> {
  await cleanUp.catch(() => {});
}

async function deleteTransferFiles(fileSystem: FileSystemService, id: string, isUpdate: boolean) {
  const isTransferFile = (path: string) => isArchivePath(path) || path === getStagingDirectory(id);
  await (isUpdate
    ? deleteChildren(fileSystem, getPackDirectory(id), isTransferFile)
    : fileSystem.deletePath(getPackDirectory(id)));
}

function getErrorCode(error: unknown, signal: AbortSignal): PackErrorCode {
  if (signal.aborted) {
    return 'cancelled';
  }
  // The file system library has no error code that identifies a full disk.
  return error instanceof PackError ? error.code : 'fileSystem';
}

/**
 * Downloads and installs the current version of a pack. Resolves to null on success, otherwise to
 * the error code. The record and files of an installed version change only on success.
 */
export async function transferPack(transfer: PackTransfer): Promise<PackErrorCode | null> {
  const { services, store, knownEntry, signal } = transfer;
  const previousRecord = findPackRecord(store, knownEntry.id);
  const installed = previousRecord?.status === 'ready' ? previousRecord : undefined;

  try {
    await downloadAndInstall(transfer, installed);
    return null;
  } catch (error) {
    const code = getErrorCode(error, signal);
    const isRefusal = REFUSAL_CODES.includes(code);
    if (!isRefusal) {
      await ignoreCleanUpError(
        deleteTransferFiles(services.fileSystem, knownEntry.id, installed !== undefined),
      );
    }

    const record = findPackRecord(store, knownEntry.id);
    const hasFailed = !isRefusal && code !== 'cancelled';
    if (hasFailed && !installed) {
      await savePackRecord(store, createPackRecord(record ?? knownEntry, 'failed'));
    } else if (record?.status === 'downloading') {
      await savePackRecord(store, createPackRecord(record, previousRecord?.status ?? 'absent'));
    }
    return code;
  }
}
