import type { GlossaryEntry } from '../../types/content';
import scientists from './scientists.json';
import stories from './stories.json';
import terms from './terms.json';

/** Terms in lesson order, then scientists by date of birth, then stories. */
export const GLOSSARY_ENTRIES = [...terms, ...scientists, ...stories] as readonly GlossaryEntry[];

const ENTRIES_BY_ID = new Map(GLOSSARY_ENTRIES.map(entry => [entry.id, entry]));

export function getGlossaryEntry(entryId: string): GlossaryEntry {
  const entry = ENTRIES_BY_ID.get(entryId);
  if (entry === undefined) {
    throw new Error(`Unknown glossary entry: entryId=${entryId}`);
  }
  return entry;
}
