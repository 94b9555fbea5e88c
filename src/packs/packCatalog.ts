import { z } from 'zod/v3';
import { MAX_CATALOG_ENTRY_COUNT, MAX_PACK_BYTES } from '../config/packs';
import { PackError } from '../services/packSource';

const MAX_TITLE_LENGTH = 100;
// The id and the checksum become path segments on the device.
const PACK_ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,39}$/;
const CHECKSUM_PATTERN = /^[0-9a-f]{64}$/;
// A relative path with no `..` segment, so that the app contacts no other host.
const RELATIVE_URL_PATTERN = /^\w[\w.-]{0,199}(\/\w[\w.-]{0,199}){0,7}$/;

const catalogEntrySchema = z.object({
  id: z.string().regex(PACK_ID_PATTERN),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  version: z.number().int().safe().positive(),
  sizeBytes: z.number().int().positive().lte(MAX_PACK_BYTES),
  checksum: z.string().regex(CHECKSUM_PATTERN),
  url: z.string().regex(RELATIVE_URL_PATTERN),
});

const catalogSchema = z
  .array(catalogEntrySchema)
  .max(MAX_CATALOG_ENTRY_COUNT)
  .refine(entries => new Set(entries.map(({ id }) => id)).size === entries.length, 'Duplicate id');

export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

/** Validates the JSON value of `packs.json`. One invalid entry rejects the whole catalogue. */
export function parseCatalog(value: unknown): CatalogEntry[] {
  const result = catalogSchema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new PackError(
      'invalidCatalog',
      `Invalid catalogue: path=${issue?.path.join('.')}, code=${issue?.code}, issue=${issue?.message}`,
    );
  }
  return result.data;
}
