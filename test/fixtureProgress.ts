import { PROGRESS_DOCUMENT_NAMES } from '../src/store/documentFormat';
import type { Documents } from '../src/types/records';
import storageFormat1 from './fixtures/storageFormat1.json';

/** The progress documents of the stored-data fixture: a child a few days into the app. */
export const FIXTURE_PROGRESS: Partial<Documents> = Object.fromEntries(
  PROGRESS_DOCUMENT_NAMES.map(name => [name, storageFormat1[`yeongcha.${name}`].data]),
);
