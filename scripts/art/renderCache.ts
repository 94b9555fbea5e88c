import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../paths';

const CACHE_DIRECTORY = path.join(BUILD_DIRECTORY, 'cache/art');

/** Returns the bytes stored on disk under `keyParts`, and calls `render` when there are none. */
export async function readOrRender(
  keyParts: readonly (string | number)[],
  render: () => Promise<Buffer>,
): Promise<Buffer> {
  const key = createHash('sha256').update(keyParts.join('|')).digest('hex');
  const filePath = path.join(CACHE_DIRECTORY, key);
  const cached = await fs.readFile(filePath).catch(() => null);
  if (cached) {
    return cached;
  }
  const rendered = await render();
  // The rename keeps a concurrent render process from reading an incomplete file.
  const temporaryPath = `${filePath}.${process.pid}.${process.hrtime.bigint()}`;
  await fs.mkdir(CACHE_DIRECTORY, { recursive: true });
  await fs.writeFile(temporaryPath, rendered);
  await fs.rename(temporaryPath, filePath);
  return rendered;
}
