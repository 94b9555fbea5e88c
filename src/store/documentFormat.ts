import type { DocumentName, Documents } from '../types/records';

/** Raising this needs a migration in `parseDocument` and a new fixture in test/fixtures. */
export const FORMAT_VERSION = 1;

/** The documents that "Reset all progress" deletes, with their initial values. */
export const EMPTY_PROGRESS: Omit<Documents, 'settings' | 'contentPacks'> = {
  topicProgress: [],
  experimentViews: [],
  favourites: [],
  quizAttempts: [],
  gameProgress: [],
  labProgress: [],
  missedQuestions: [],
  seenDemonstrations: [],
};

export const DEFAULT_DOCUMENTS: Documents = {
  ...EMPTY_PROGRESS,
  settings: { soundOn: true, hapticsOn: true, captionsOn: true, readAloudOn: true },
  contentPacks: [],
};

export const DOCUMENT_NAMES = Object.keys(DEFAULT_DOCUMENTS) as DocumentName[];
export const PROGRESS_DOCUMENT_NAMES = Object.keys(EMPTY_PROGRESS) as DocumentName[];

export function getDocumentKey(name: DocumentName): string {
  return `yeongcha.${name}`;
}

/** Returns the storage entries, by key, that hold `documents`. */
export function serializeDocuments(documents: Partial<Documents>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(documents).map(([name, data]) => [
      getDocumentKey(name as DocumentName),
      JSON.stringify({ version: FORMAT_VERSION, data }),
    ]),
  );
}
