import chunk from 'lodash-es/chunk';
import { GLOSSARY_ENTRIES } from '../../content/glossaryEntries';
import { TOPICS } from '../../content/topics';
import type { GlossaryEntry, GlossaryKind } from '../../types/content';

export type ListRow = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'cards'; entries: GlossaryEntry[]; columnCount: number }
  | { type: 'result'; entry: GlossaryEntry }
);

/** Returns the card grid of one tab. Terms are grouped under the lesson that teaches them. */
export function createTabRows(kind: GlossaryKind, isTablet: boolean): ListRow[] {
  const entries = GLOSSARY_ENTRIES.filter(entry => entry.kind === kind);
  const phoneColumnCount = kind === 'story' ? 1 : 2;
  const columnCount = isTablet ? phoneColumnCount + 1 : phoneColumnCount;
  if (kind !== 'term') {
    return createCardRows(entries, columnCount);
  }
  return TOPICS.flatMap((topic): ListRow[] => [
    { type: 'heading', key: topic.id, title: topic.title },
    ...createCardRows(
      entries.filter(entry => entry.topicId === topic.id),
      columnCount,
    ),
  ]);
}

export function createResultRows(results: readonly GlossaryEntry[]): ListRow[] {
  return results.map(entry => ({ type: 'result', key: `result:${entry.id}`, entry }));
}

function createCardRows(entries: GlossaryEntry[], columnCount: number): ListRow[] {
  return chunk(entries, columnCount).map(rowEntries => ({
    type: 'cards',
    key: rowEntries.map(entry => entry.id).join(),
    entries: rowEntries,
    columnCount,
  }));
}
