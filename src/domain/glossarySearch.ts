import type { GlossaryEntry } from '../types/content';
import { createSearchText, type SearchText } from './glossarySearchText';

type MatchType = 'exact' | 'prefix' | 'substring' | 'composingPrefix' | 'composing' | 'question';

interface SearchKey extends SearchText {
  source: 'title' | 'alias';
}

interface SearchQuery extends SearchText {
  isInitialsOnly: boolean;
}

/** A lower rank is listed first. */
const RANKS: Record<SearchKey['source'], Record<MatchType, number>> = {
  title: { exact: 0, prefix: 2, substring: 3, composingPrefix: 4, composing: 5, question: 6 },
  alias: { exact: 1, prefix: 8, substring: 9, composingPrefix: 10, composing: 11, question: 7 },
};
// One syllable, such as 일 or 힘, occurs in too many unrelated sentences.
const MIN_SYLLABLES_IN_QUESTION = 2;
const CONSONANTS_ONLY = /^[ㄱ-ㅎ]+$/;

const searchKeyCache = new WeakMap<GlossaryEntry, SearchKey[]>();

/**
 * Returns the entries whose title or alias matches `query`, best match first, or every entry for
 * a blank `query`. Entries that match equally well keep their order in `entries`.
 */
export function searchGlossary(entries: readonly GlossaryEntry[], query: string): GlossaryEntry[] {
  if (isBlankQuery(query)) {
    return [...entries];
  }
  const queryText = createSearchText(query);
  if (queryText.text === '') {
    return [];
  }
  const searchQuery = { ...queryText, isInitialsOnly: CONSONANTS_ONLY.test(queryText.jamo) };

  return entries
    .map(entry => ({ entry, rank: getEntryRank(entry, searchQuery) }))
    .filter(({ rank }) => Number.isFinite(rank))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}

export function isBlankQuery(query: string): boolean {
  return query.trim() === '';
}

/** Returns the best rank among the keys of `entry`, or Infinity when none matches. */
function getEntryRank(entry: GlossaryEntry, query: SearchQuery): number {
  let bestRank = Infinity;
  for (const key of getSearchKeys(entry)) {
    const matchType = query.isInitialsOnly ? matchInitials(key, query) : matchText(key, query);
    if (matchType !== null) {
      // The fraction (0-1) orders equal match types: 운동 에너지 precedes 에너지 in a question
      // that contains both, and 지레 precedes 지렛대의 원리 for the query 지.
      const lengthDifference = Math.abs(key.text.length - query.text.length);
      const rank = RANKS[key.source][matchType] + lengthDifference / (lengthDifference + 1);
      bestRank = Math.min(bestRank, rank);
    }
  }
  return bestRank;
}

function matchInitials(key: SearchKey, query: SearchQuery): MatchType | null {
  // `query.jamo` has the clusters split that a keyboard merges: ㅇㄵ becomes ㅇㄴㅈ.
  const index = key.initials.indexOf(query.jamo);
  if (index === -1) {
    return null;
  }
  return index === 0 ? 'composingPrefix' : 'composing';
}

function matchText(key: SearchKey, query: SearchQuery): MatchType | null {
  if (!key.jamo.includes(query.jamo)) {
    const isInQuestion =
      key.hangulSyllableCount >= MIN_SYLLABLES_IN_QUESTION && query.text.includes(key.text);
    return isInQuestion ? 'question' : null;
  }
  if (key.text === query.text) {
    return 'exact';
  }
  if (key.jamo.startsWith(query.jamo)) {
    return key.text.startsWith(query.text) ? 'prefix' : 'composingPrefix';
  }
  if (key.syllableOffsets.some(offset => key.jamo.startsWith(query.jamo, offset))) {
    return key.text.includes(query.text) ? 'substring' : 'composing';
  }
  return null;
}

function getSearchKeys(entry: GlossaryEntry): SearchKey[] {
  let keys = searchKeyCache.get(entry);
  if (keys === undefined) {
    keys = [
      { ...createSearchText(entry.title), source: 'title' },
      ...entry.aliases.map((alias): SearchKey => ({ ...createSearchText(alias), source: 'alias' })),
    ];
    searchKeyCache.set(entry, keys);
  }
  return keys;
}
