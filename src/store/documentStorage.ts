import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { DocumentName, Documents } from '../types/records';
import { DEFAULT_DOCUMENTS, FORMAT_VERSION, getDocumentKey } from './documentFormat';
import { DOCUMENT_SCHEMAS } from './documentSchemas';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

interface ReadResult<Name extends DocumentName> {
  data: Documents[Name];
  /** True when the stored text was invalid and has moved to a backup key. */
  isBackedUp: boolean;
}

/** Returns null for text that is truncated, invalid or written in another format version. */
function parseDocument<Name extends DocumentName>(
  name: Name,
  text: string,
): Documents[Name] | null {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION ? DOCUMENT_SCHEMAS[name].parse(data) : null;
  } catch {
    return null;
  }
}

/** Returns the stored keys of the named documents and of their backups. */
async function listKeys(storage: KeyValueStorage, names: readonly DocumentName[]) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => names.some(name => key.startsWith(getDocumentKey(name))));
}

/** Rejects when the storage fails, in which case the document must not be overwritten. */
export async function readDocument<Name extends DocumentName>(
  storage: KeyValueStorage,
  name: Name,
): Promise<ReadResult<Name>> {
  const key = getDocumentKey(name);
  const text = await storage.getItem(key);
  const data = text === null ? DEFAULT_DOCUMENTS[name] : parseDocument(name, text);
  if (data !== null) {
    return { data, isBackedUp: false };
  }
  const backupNumber = (await listKeys(storage, [name])).length;
  await storage.setMany({ [`${key}.unreadable.${backupNumber}`]: text! });
  await storage.removeMany([key]);
  return { data: DEFAULT_DOCUMENTS[name], isBackedUp: true };
}

export async function removeDocuments(
  storage: KeyValueStorage,
  names: readonly DocumentName[],
): Promise<void> {
  await storage.removeMany(await listKeys(storage, names));
}
