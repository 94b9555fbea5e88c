import type { DocumentStore } from '../store/documentStore';
import type { ContentPack, PackStatus } from '../types/records';
import type { CatalogEntry } from './packCatalog';
import { getInstallDirectory } from './packStorage';

export function findPackRecord(store: DocumentStore, packId: string): ContentPack | undefined {
  return store.getState().documents.contentPacks.find(record => record.id === packId);
}

export function isPackReady(records: readonly ContentPack[], packId: string): boolean {
  return records.some(record => record.id === packId && record.status === 'ready');
}

export function createPackRecord(
  entry: Omit<CatalogEntry, 'url'>,
  status: PackStatus,
): ContentPack {
  const { id, title, version, sizeBytes, checksum } = entry;
  const isReady = status === 'ready';
  const localPath = isReady ? getInstallDirectory(entry) : null;
  return { id, title, version, sizeBytes, checksum, status, progress: isReady ? 1 : 0, localPath };
}

/** A failed write stays in memory, and the store reports and retries it. */
export async function savePackRecord(store: DocumentStore, record: ContentPack): Promise<void> {
  await store.updateDocument('contentPacks', records => [
    ...records.filter(({ id }) => id !== record.id),
    record,
  ]);
}
