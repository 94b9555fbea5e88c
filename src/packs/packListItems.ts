import { PACK_DEFINITIONS, type PackDefinition } from '../config/packs';
import type { PackErrorCode } from '../services/packSource';
import type { ContentPack } from '../types/records';
import type { CatalogEntry } from './packCatalog';
import { findKnownEntry, type PackState } from './packState';
import { getRequiredBytes } from './packStorage';
import type { TransferProgress } from './transferPack';

/** What Content Download shows for one pack. */
export interface PackListItem extends PackDefinition {
  status: 'absent' | 'failed' | 'ready' | TransferProgress['phase'];
  isInstalled: boolean;
  /** True when a download or an update is available and not yet requested. */
  isDownloadable: boolean;
  /** The size of the listed version, which a download or an update transfers. */
  sizeBytes: number;
  downloadedBytes: number;
  /** An integer from 0 to 100. */
  percent: number;
  /** How much storage must be freed before the download can start. */
  missingStorageBytes: number;
  errorCode?: PackErrorCode;
}

export function isTransferring({ status }: PackListItem): boolean {
  return status === 'queued' || status === 'downloading' || status === 'installing';
}

/** Only the host offers updates: the bundled catalogue can be older than the installed version. */
function hasUpdate(installed: ContentPack, { hostCatalog }: PackState): boolean {
  return hostCatalog.some(
    ({ id, checksum }) => id === installed.id && checksum !== installed.checksum,
  );
}

function createListItem(
  definition: PackDefinition,
  entry: CatalogEntry,
  record: ContentPack | undefined,
  state: PackState,
): PackListItem {
  const { transfers, errorCodes, freeBytes, hostStatus } = state;
  const transfer = transfers[entry.id];
  const downloadedBytes = transfer?.downloadedBytes ?? 0;
  const isInstalled = record?.status === 'ready';
  const isCurrent = isInstalled && !hasUpdate(record, state);
  const isDownloadable = !transfer && !isCurrent;
  const storedStatus = !record || record.status === 'downloading' ? 'absent' : record.status;
  const storageDeficit = getRequiredBytes(entry.sizeBytes) - (freeBytes ?? Infinity);
  const errorCode = errorCodes[entry.id];
  const isErrorObsolete = isCurrent || (errorCode === 'offline' && hostStatus !== 'offline');

  return {
    ...definition,
    status: transfer?.phase ?? storedStatus,
    isInstalled,
    isDownloadable,
    sizeBytes: isCurrent ? record.sizeBytes : entry.sizeBytes,
    downloadedBytes,
    percent: Math.min(100, Math.floor((100 * downloadedBytes) / entry.sizeBytes)),
    missingStorageBytes: isDownloadable ? Math.max(0, storageDeficit) : 0,
    errorCode: isErrorObsolete ? undefined : errorCode,
  };
}

export function getPackListItems(state: PackState, records: readonly ContentPack[]) {
  return PACK_DEFINITIONS.flatMap(definition => {
    const entry = findKnownEntry(state, definition.id);
    const record = records.find(({ id }) => id === definition.id);
    return entry ? [createListItem(definition, entry, record, state)] : [];
  });
}
