import { BYTES_PER_MEGABYTE } from '../../config/packs';

/** Rounds up, so that a small size is never shown as 0 and a required size is never too low. */
export function formatMegabytes(byteCount: number): string {
  return String(Math.ceil(byteCount / BYTES_PER_MEGABYTE));
}
