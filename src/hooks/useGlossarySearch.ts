import { useEffect, useState } from 'react';
import { GLOSSARY_ENTRIES } from '../content/glossaryEntries';
import { isBlankQuery, searchGlossary } from '../domain/glossarySearch';
import type { GlossaryEntry } from '../types/content';

/** A Cheonjiin keyboard passes through syllables that match nothing, such as 맛 before 마차. */
export const NO_RESULTS_DELAY_MS = 350;

interface GlossarySearch {
  query: string;
  /** Null for a blank query. Becomes empty only after NO_RESULTS_DELAY_MS without a match. */
  results: GlossaryEntry[] | null;
  setQuery: (query: string) => void;
}

export function useGlossarySearch(): GlossarySearch {
  const [query, setQuery] = useState('');
  const [results, setResults] = useState<GlossaryEntry[] | null>(null);

  useEffect(() => {
    const matches = isBlankQuery(query) ? null : searchGlossary(GLOSSARY_ENTRIES, query);
    if (matches?.length === 0) {
      const timeoutId = setTimeout(() => setResults(matches), NO_RESULTS_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
    setResults(matches);
  }, [query]);

  return { query, results, setQuery };
}
