import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { PACK_DEFINITIONS } from '../src/config/packs';
import { createTestPack } from './createTestPack';

/** Creates a temporary directory with a small generated file for every video and thumbnail. */
export async function createMediaDirectory(): Promise<string> {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'pack-media-'));
  for (const { id } of PACK_DEFINITIONS) {
    for (const [fileName, bytes] of Object.entries(createTestPack(id).files)) {
      await fs.writeFile(path.join(directory, fileName), bytes);
    }
  }
  return directory;
}
