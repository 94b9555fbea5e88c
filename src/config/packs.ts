import type { ImageName, TintName } from '../types/content';

export interface PackDefinition {
  id: string;
  title: string;
  image: ImageName;
  tint: TintName;
}

/** A pack holds the videos of the topics that name it, and of those topics' experiments. */
export const PACK_DEFINITIONS: readonly PackDefinition[] = [
  { id: 'pack-1', title: '일과 일의 양', image: 'props/crate', tint: 'sky' },
  { id: 'pack-2', title: '도구의 비밀', image: 'tools/lever', tint: 'yellow' },
  { id: 'pack-3', title: '에너지의 종류', image: 'props/battery', tint: 'mint' },
  { id: 'pack-4', title: '에너지의 전환', image: 'props/waterwheel', tint: 'violet' },
];

export const PACK_HOST_PORT = 8787;
export const CATALOG_FILE_NAME = 'packs.json';

/** Both phone platforms report storage in decimal units. */
export const BYTES_PER_MEGABYTE = 1_000_000;

/** The unit of every request, read and write. React Native buffers a whole response in memory. */
export const CHUNK_BYTES = 512 * 1024;
/** A second request keeps the link busy during the first one's round trip and disk write. */
export const PARALLEL_REQUEST_COUNT = 2;

export const STALL_TIMEOUT_MS = 30_000;
export const CATALOG_TIMEOUT_MS = 10_000;
export const MAX_RETRY_COUNT = 2;
export const RETRY_DELAY_MS = 1_000;

/** The reported free space includes blocks that the system reserves. */
export const STORAGE_MARGIN_BYTES = 20 * BYTES_PER_MEGABYTE;

export const MAX_CATALOG_BYTES = 64 * 1024;
export const MAX_CATALOG_ENTRY_COUNT = 64;
export const MAX_PACK_BYTES = 500 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ENTRY_COUNT = 64;
