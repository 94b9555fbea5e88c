import type { FileSystemService } from '../services/fileSystem';
import type { DocumentStore } from '../store/documentStore';
import type { ContentPack } from '../types/records';
import { getPackFileNames } from './packFiles';
import { createPackRecord, savePackRecord } from './packRecords';
import {
  deleteChildren,
  getArchivePath,
  getInstallDirectory,
  getPackDirectory,
  isArchivePath,
  PACK_ROOT_DIRECTORY,
} from './packStorage';

async function hasAllFiles(fileSystem: FileSystemService, record: ContentPack): Promise<boolean> {
  const fileNames = await fileSystem.listDirectory(getInstallDirectory(record));
  return getPackFileNames(record.id).every(fileName => fileNames.includes(fileName));
}

/** A pack keeps its installed version, and an archive that a download or update can resume. */
function isReferencedPath(record: ContentPack, path: string): boolean {
  if (record.status === 'ready') {
    const isUpdateArchive = isArchivePath(path) && path !== getArchivePath(record);
    return path === getInstallDirectory(record) || isUpdateArchive;
  }
  return record.status !== 'failed' && path === getArchivePath(record);
}

/** Sets each interrupted download, and each ready pack that lacks a file, to `absent`. */
export async function reconcileRecords(
  fileSystem: FileSystemService,
  store: DocumentStore,
): Promise<void> {
  for (const record of store.getState().documents.contentPacks) {
    const isIncomplete = record.status === 'ready' && !(await hasAllFiles(fileSystem, record));
    if (record.status === 'downloading' || isIncomplete) {
      await savePackRecord(store, createPackRecord(record, 'absent'));
    }
  }
}

/** Deletes staging directories, superseded versions and everything else that has no record. */
export async function deleteUnreferencedFiles(
  fileSystem: FileSystemService,
  store: DocumentStore,
): Promise<void> {
  const records = store.getState().documents.contentPacks;
  const packDirectories = records.map(record => getPackDirectory(record.id));
  await deleteChildren(fileSystem, PACK_ROOT_DIRECTORY, path => !packDirectories.includes(path));
  for (const record of records) {
    const packDirectory = getPackDirectory(record.id);
    await deleteChildren(fileSystem, packDirectory, path => !isReferencedPath(record, path));
  }
}
