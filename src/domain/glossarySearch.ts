import type { GlossaryEntry } from '../types/content';
import { createSearchText, type SearchText } from './glossarySearchText';

type MatchType = 'exact' | 'prefix' | 'substring' | 'composingPrefix' | 'composing' | 'question';
type MatchRanks = Record<MatchType, number>;

interface SearchKeys {
  title: SearchText;
  aliases: SearchText[];
}

interface SearchQuery extends SearchText {
  isInitialsOnly: boolean;
}

// The two tables share one scale, on which a lower rank is listed first.
const TITLE_RANKS: MatchRanks = {
  exact: 0,
  prefix: 2,
  substring: 3,
  composingPrefix: 4,
  composing: 5,
  question: 6,
};
const ALIAS_RANKS: MatchRanks = {
  exact: 1,
  question: 7,
  prefix: 8,
  substring: 9,
  composingPrefix: 10,
  composing: 11,
};
// One syllable, such as 일 or 힘, occurs in too many unrelated sentences.
const MIN_SYLLABLES_IN_QUESTION = 2;
const CONSONANTS_ONLY = /^[ㄱ-ㅎ]+$/;

const searchKeyCache = new WeakMap<GlossaryEntry, SearchKeys>();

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

/** Returns the best rank among the title and aliases of `entry`, or Infinity when none matches. */
function getEntryRank(entry: GlossaryEntry, query: SearchQuery): number {
  const { title, aliases } = getSearchKeys(entry);
  let bestRank = getKeyRank(title, query, TITLE_RANKS);
  for (const alias of aliases) {
    bestRank = Math.min(bestRank, getKeyRank(alias, query, ALIAS_RANKS));
  }
  return bestRank;
}

function getKeyRank(key: SearchText, query: SearchQuery, ranks: MatchRanks): number {
  const matchType = query.isInitialsOnly ? matchInitials(key, query) : matchText(key, query);
  if (matchType === null) {
    return Infinity;
  }
  // The fraction (0-1) prefers the key closest in length among equal match types, so 운동 에너지
  // precedes 에너지 for a question that contains both.
  const lengthDifference = Math.abs(key.text.length - query.text.length);
  return ranks[matchType] + lengthDifference / (lengthDifference + 1);
}

function matchInitials(key: SearchText, query: SearchQuery): MatchType | null {
  // `query.jamo` has the clusters split that a keyboard merges: ㅇㄵ becomes ㅇㄴㅈ.
  const index = key.initials.indexOf(query.jamo);
  if (index === -1) {
    return null;
  }
  return index === 0 ? 'composingPrefix' : 'composing';
}

function matchText(key: SearchText, query: SearchQuery): MatchType | null {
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

function getSearchKeys(entry: GlossaryEntry): SearchKeys {
  let keys = searchKeyCache.get(entry);
  if (keys === undefined) {
    keys = { title: createSearchText(entry.title), aliases: entry.aliases.map(createSearchText) };
    searchKeyCache.set(entry, keys);
  }
  return keys;
}
