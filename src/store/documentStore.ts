import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DocumentName, Documents } from '../types/records';
import {
  DEFAULT_DOCUMENTS,
  DOCUMENT_NAMES,
  EMPTY_PROGRESS,
  PROGRESS_DOCUMENT_NAMES,
  serializeDocuments,
} from './documentFormat';
import { readDocument, removeDocuments, type KeyValueStorage } from './documentStorage';

export interface DocumentState {
  documents: Documents;
  /** True while memory holds a change that the storage refused. */
  hasSaveError: boolean;
  /** True when a stored document could not be read in this launch. */
  hasReadError: boolean;
}

type Updater<Name extends DocumentName> = (data: Documents[Name]) => Documents[Name];

/** Each promise resolves to true once the storage holds every change, and never rejects. */
export interface DocumentStore extends StoreApi<DocumentState> {
  /** `updater` must be pure, because it runs again if its document has yet to be read. */
  updateDocument<Name extends DocumentName>(name: Name, updater: Updater<Name>): Promise<boolean>;
  resetProgress(): Promise<boolean>;
  savePendingChanges(): Promise<boolean>;
}

/** Reads every document, so no caller can hold a store that writes before it has loaded. */
export async function loadDocumentStore(storage: KeyValueStorage): Promise<DocumentStore> {
  const store = createStore<DocumentState>(() => ({
    documents: DEFAULT_DOCUMENTS,
    hasSaveError: false,
    hasReadError: false,
  }));
  const changedNames = new Set<DocumentName>();
  /** For each document that the storage has not returned yet: the changes to apply to it. */
  const deferredUpdates = new Map<DocumentName, (() => void)[]>(
    DOCUMENT_NAMES.map(name => [name, []]),
  );
  let isResetPending = false;
  let saveQueue = Promise.resolve(true);

  function setDocuments(changes: Partial<Documents>): void {
    store.setState(state => ({ documents: { ...state.documents, ...changes } }));
  }

  async function loadDocument(name: DocumentName): Promise<void> {
    const { data, isBackedUp } = await readDocument(storage, name);
    const updates = deferredUpdates.get(name);
    // A reset during the read has made the stored data obsolete.
    if (updates) {
      deferredUpdates.delete(name);
      setDocuments({ [name]: data });
      updates.forEach(applyUpdate => applyUpdate());
    }
    if (isBackedUp) {
      store.setState({ hasReadError: true });
    }
  }

  async function writeChanges(): Promise<boolean> {
    const unreadNames = [...changedNames].filter(name => deferredUpdates.has(name));
    const reads = await Promise.allSettled(unreadNames.map(loadDocument));
    const names = [...changedNames].filter(name => !deferredUpdates.has(name));
    const { documents } = store.getState();
    const shouldReset = isResetPending;
    isResetPending = false;
    names.forEach(name => changedNames.delete(name));
    try {
      if (shouldReset) {
        await removeDocuments(storage, PROGRESS_DOCUMENT_NAMES);
      }
      if (names.length > 0) {
        const changes = Object.fromEntries(names.map(name => [name, documents[name]]));
        await storage.setMany(serializeDocuments(changes));
      }
      return reads.every(read => read.status === 'fulfilled');
    } catch {
      isResetPending ||= shouldReset;
      names.forEach(name => changedNames.add(name));
      return false;
    }
  }

  function savePendingChanges(): Promise<boolean> {
    saveQueue = saveQueue.then(async () => {
      const isSaved = await writeChanges();
      store.setState({ hasSaveError: !isSaved });
      return isSaved;
    });
    return saveQueue;
  }

  function updateDocument<Name extends DocumentName>(name: Name, updater: Updater<Name>) {
    const applyUpdate = () => setDocuments({ [name]: updater(store.getState().documents[name]) });
    applyUpdate();
    deferredUpdates.get(name)?.push(applyUpdate);
    changedNames.add(name);
    return savePendingChanges();
  }

  function resetProgress(): Promise<boolean> {
    setDocuments(EMPTY_PROGRESS);
    for (const name of PROGRESS_DOCUMENT_NAMES) {
      changedNames.delete(name);
      deferredUpdates.delete(name);
    }
    isResetPending = true;
    return savePendingChanges();
  }

  await Promise.allSettled(DOCUMENT_NAMES.map(loadDocument));
  if (deferredUpdates.size > 0) {
    store.setState({ hasReadError: true });
  }
  return { ...store, updateDocument, resetProgress, savePendingChanges };
}
