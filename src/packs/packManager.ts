import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode, type PackErrorCode } from '../services/packSource';
import type { DocumentStore } from '../store/documentStore';
import { fetchCatalog } from './fetchCatalog';
import type { CatalogEntry } from './packCatalog';
import { createPackRecord, findPackRecord, savePackRecord } from './packRecords';
import { findKnownEntry, INITIAL_PACK_STATE, type PackState } from './packState';
import { getPackDirectory, PACK_ROOT_DIRECTORY } from './packStorage';
import { deleteUnreferencedFiles, reconcileRecords } from './reconcilePacks';
import {
  ignoreCleanUpError,
  transferPack,
  type PackServices,
  type TransferProgress,
} from './transferPack';

/** No method rejects: every outcome is in `state` and in the stored records. */
export interface PackManager {
  state: StoreApi<PackState>;
  /** Makes records and files agree, and resumes an interrupted download. Call once at start. */
  reconcile(): Promise<void>;
  setAppActive(isActive: boolean): void;
  /** Reads the free storage and the host's catalogue again. */
  refreshStatus(): Promise<void>;
  /** Queues a download or an update. A second call for the same pack joins the first. */
  downloadPack(packId: string): Promise<void>;
  cancelDownload(packId: string): void;
  deletePack(packId: string): Promise<void>;
}

interface PackManagerOptions {
  services: PackServices;
  store: DocumentStore;
  queryClient: QueryClient;
}

interface TransferJob {
  controller: AbortController;
  completion: Promise<void>;
}

export function createPackManager(options: PackManagerOptions): PackManager {
  const { services, store, queryClient } = options;
  const { fileSystem, packSource } = services;
  const appActivity = createStore(() => ({ isActive: true }));
  const state = createStore(() => INITIAL_PACK_STATE);
  const jobsByPackId = new Map<string, TransferJob>();
  let runningTransfer: { packId: string; completion: Promise<unknown> } | undefined;
  /** Settles when all earlier work has ended. Transfers run one at a time. */
  let queueTail: Promise<unknown> = Promise.resolve();

  function setTransferState(packId: string, progress?: TransferProgress, code?: PackErrorCode) {
    state.setState(({ transfers, errorCodes }) => ({
      transfers: { ...transfers, [packId]: progress },
      errorCodes: { ...errorCodes, [packId]: code },
    }));
  }

  async function refreshFreeBytes() {
    state.setState({ freeBytes: await fileSystem.getFreeBytes().catch(() => null) });
  }

  async function refreshCatalog(): Promise<CatalogEntry[]> {
    try {
      const entries = await fetchCatalog(queryClient, packSource, appActivity);
      state.setState({ hostCatalog: entries, hostStatus: 'online' });
      return entries;
    } catch (error) {
      state.setState({ hostStatus: hasErrorCode(error, 'offline') ? 'offline' : 'unavailable' });
      throw error;
    }
  }

  async function runTransfer(knownEntry: CatalogEntry, signal: AbortSignal) {
    const packId = knownEntry.id;
    const completion = transferPack({
      services,
      store,
      appActivity,
      knownEntry,
      fetchCatalog: refreshCatalog,
      signal,
      onProgress: progress => !signal.aborted && setTransferState(packId, progress),
    });
    runningTransfer = { packId, completion };
    const errorCode = await completion;
    if (errorCode === 'offline') {
      state.setState({ hostStatus: 'offline' });
    }
    await refreshFreeBytes();
    // After a cancellation, the job and the state of this pack may belong to a newer request.
    if (!signal.aborted) {
      jobsByPackId.delete(packId);
      setTransferState(packId, undefined, errorCode ?? undefined);
    }
  }

  async function downloadPack(packId: string) {
    const knownEntry = findKnownEntry(state.getState(), packId);
    if (knownEntry && !jobsByPackId.has(packId)) {
      const controller = new AbortController();
      const completion = queueTail.then(() => runTransfer(knownEntry, controller.signal));
      queueTail = completion;
      jobsByPackId.set(packId, { controller, completion });
      setTransferState(packId, { phase: 'queued', downloadedBytes: 0 });
    }
    await jobsByPackId.get(packId)?.completion;
  }

  function cancelDownload(packId: string) {
    jobsByPackId.get(packId)?.controller.abort();
    jobsByPackId.delete(packId);
    setTransferState(packId);
  }

  async function removeInstallation(packId: string) {
    if (runningTransfer?.packId === packId) {
      await runningTransfer.completion;
    }
    const record = findPackRecord(store, packId);
    if (record) {
      // The record changes first, so that no screen opens a file that is being deleted.
      await savePackRecord(store, createPackRecord(record, 'absent'));
      await ignoreCleanUpError(fileSystem.deletePath(getPackDirectory(packId)));
    }
    await refreshFreeBytes();
  }

  async function reconcileStorage() {
    await reconcileRecords(fileSystem, store);
    // After a read error, a pack without a record may still have one in the storage.
    if (!store.getState().hasReadError) {
      await deleteUnreferencedFiles(fileSystem, store);
    }
    await fileSystem.createDirectory(PACK_ROOT_DIRECTORY);
  }

  /** Makes later transfers wait for `work`, which itself does not wait for the queue. */
  function blockQueueUntil(work: Promise<void>): Promise<void> {
    queueTail = Promise.all([queueTail, work]);
    return work;
  }

  return {
    state,
    downloadPack,
    cancelDownload,

    deletePack(packId) {
      cancelDownload(packId);
      return blockQueueUntil(removeInstallation(packId));
    },

    reconcile() {
      const records = store.getState().documents.contentPacks;
      const reconciliation = blockQueueUntil(ignoreCleanUpError(reconcileStorage()));
      for (const { id } of records.filter(({ status }) => status === 'downloading')) {
        void downloadPack(id);
      }
      return reconciliation;
    },

    setAppActive(isActive) {
      if (isActive !== appActivity.getState().isActive) {
        appActivity.setState({ isActive });
      }
    },

    async refreshStatus() {
      await Promise.allSettled([refreshFreeBytes(), refreshCatalog()]);
    },
  };
}
