import { createPackRecord, savePackRecord } from '../src/packs/packRecords';
import { getInstallDirectory } from '../src/packs/packStorage';
import type { FileSystemService } from '../src/services/fileSystem';
import type { DocumentStore } from '../src/store/documentStore';
import { createTestPack } from './createTestPack';

/** Writes the files and the ready record of the version that `FakePackSource` lists by default. */
export async function installPacks(
  { fileSystem }: { fileSystem: FileSystemService },
  store: DocumentStore,
  packIds: readonly string[],
): Promise<void> {
  for (const { entry, files } of packIds.map(packId => createTestPack(packId))) {
    const directory = getInstallDirectory(entry);
    await fileSystem.createDirectory(directory);
    for (const [fileName, bytes] of Object.entries(files)) {
      await fileSystem.appendBytes(`${directory}/${fileName}`, bytes);
    }
    await savePackRecord(store, createPackRecord(entry, 'ready'));
  }
}
