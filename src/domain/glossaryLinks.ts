import escapeRegExp from 'lodash-es/escapeRegExp';
import type { GlossaryEntry } from '../types/content';

export interface TextSegment {
  text: string;
  /** The entry that this segment links to; absent for plain text. */
  entryId?: string;
}

export interface LinkIndex {
  pattern: RegExp;
  /** Keyed by title without spaces. */
  entryIdsByTitle: ReadonlyMap<string, string>;
}

// Particles and copula forms. Any other ending makes a different word: 일어나요, 열어요, 힘들어요.
const NOUN_ENDINGS = [
  ...'이 가 은 는 을 를 의 에 에서 에게 와 과 도 만 로 으로 나 이나 랑 이랑'.split(' '),
  ...'보다 처럼 만큼 부터 까지 마다 밖에 조차 란 이란 라고 이라고 라는 이라는'.split(' '),
  ...'예요 이에요 였어요 이었어요 야 이야 지요 이지요 죠 이죠 이고 인 이라서 일까요'.split(' '),
].join('|');
const WORD_START = '(?<![가-힣A-Za-z0-9])';
const WORD_END = '(?![가-힣])';

// 일 also means "event", as in 무슨 일이 일어날까요.
const EVENT_PREFIX = /(무슨|어떤|이런|그런|신기한|놀라운|위험한) $/;
const EVENT_SUFFIX = /^[이은도] (일어|생기|생겨|생겼|생길|벌어)/;

/**
 * Indexes the terms and scientists by their full titles. A unit therefore links only with its
 * symbol, as 줄(J), and never as 줄 (rope).
 */
export function createLinkIndex(entries: readonly GlossaryEntry[]): LinkIndex {
  const linkedEntries = entries.filter(entry => entry.kind !== 'story');
  const titlePatterns = linkedEntries
    .map(entry => entry.title)
    .sort((a, b) => b.length - a.length)
    .map(createTitlePattern);

  return {
    pattern: new RegExp(
      `${WORD_START}(?:${titlePatterns.join('|')})(?=(?:${NOUN_ENDINGS}){0,2}${WORD_END})`,
      'g',
    ),
    entryIdsByTitle: new Map(linkedEntries.map(entry => [removeSpaces(entry.title), entry.id])),
  };
}

/**
 * Splits `text` into plain and linked segments. The longest title wins, each entry links at its
 * first occurrence only, and `excludedEntryId` never links.
 */
export function splitLinkedText(
  linkIndex: LinkIndex,
  text: string,
  excludedEntryId?: string,
): TextSegment[] {
  const segments: TextSegment[] = [];
  const skippedEntryIds = new Set([excludedEntryId]);
  let plainStart = 0;

  for (const match of text.matchAll(linkIndex.pattern)) {
    const [title] = match;
    const end = match.index + title.length;
    const entryId = linkIndex.entryIdsByTitle.get(removeSpaces(title));
    const isEvent =
      title === '일' &&
      (EVENT_PREFIX.test(text.slice(0, match.index)) || EVENT_SUFFIX.test(text.slice(end)));

    if (!isEvent && !skippedEntryIds.has(entryId)) {
      segments.push({ text: text.slice(plainStart, match.index) }, { text: title, entryId });
      skippedEntryIds.add(entryId);
      plainStart = end;
    }
  }

  segments.push({ text: text.slice(plainStart) });
  return segments.filter(segment => segment.text !== '');
}

function createTitlePattern(title: string): string {
  const pattern = escapeRegExp(title).replace(/ /g, ' ?');
  // A single syllable needs an ending: without one, 열 and 일 are numerals, as in 열 개.
  return title.length === 1 ? `${pattern}(?=[가-힣])` : pattern;
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}
