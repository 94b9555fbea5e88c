import BUNDLED_CATALOG from '../content/packCatalog.json';
import type { PackErrorCode } from '../services/packSource';
import type { CatalogEntry } from './packCatalog';
import type { TransferProgress } from './transferPack';

/** What the app knows about packs in this run. The installed versions are in the document store. */
export interface PackState {
  /** The last catalogue that the host returned; empty until then. */
  hostCatalog: CatalogEntry[];
  hostStatus: 'unknown' | 'online' | 'offline' | 'unavailable';
  freeBytes: number | null;
  transfers: Record<string, TransferProgress | undefined>;
  /** Why the last transfer of each pack ended early. */
  errorCodes: Record<string, PackErrorCode | undefined>;
}

export const INITIAL_PACK_STATE: PackState = {
  hostCatalog: [],
  hostStatus: 'unknown',
  freeBytes: null,
  transfers: {},
  errorCodes: {},
};

/** Prefers the host's entry. The bundled one lets a first launch offline list the packs. */
export function findKnownEntry(state: PackState, packId: string): CatalogEntry | undefined {
  return [...state.hostCatalog, ...BUNDLED_CATALOG].find(({ id }) => id === packId);
}
