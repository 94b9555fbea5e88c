import { disassemble } from 'es-hangul';
import memoize from 'lodash-es/memoize';

/** A title, alias or query in the forms that the search compares. */
export interface SearchText {
  /** NFC, lowercase, without whitespace or punctuation. */
  text: string;
  /** `text` as keystrokes: `ㅇㅔㄴㅓㅈㅣ` for 에너지. */
  jamo: string;
  /** The index in `jamo` at which each character of `text` starts. */
  syllableOffsets: number[];
  /** The first jamo of each character: `ㅇㄴㅈ` for 에너지. */
  initials: string;
  hangulSyllableCount: number;
}

const IGNORED_CHARACTERS = /[\s().,!?~'"-]/g;
// A Cheonjiin keyboard shows these dots while a vowel is being composed.
const CHEONJIIN_DOTS = /[\u318D\u119E\u11A2]/g;
const HANGUL_SYLLABLES = /[가-힣]/g;

// Titles and aliases share a few hundred syllables, so the cache shortens the first search.
const disassembleCharacter = memoize(disassemble);

export function createSearchText(source: string): SearchText {
  // NFKC would turn typed consonants such as ㅇㄴㅈ into conjoining jamo, which match nothing.
  const text = source
    .normalize('NFC')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(CHEONJIIN_DOTS, '');

  let jamo = '';
  let initials = '';
  const syllableOffsets: number[] = [];
  for (const character of text) {
    const characterJamo = disassembleCharacter(character);
    syllableOffsets.push(jamo.length);
    jamo += characterJamo;
    initials += characterJamo.charAt(0);
  }

  const hangulSyllableCount = text.match(HANGUL_SYLLABLES)?.length ?? 0;
  return { text, jamo, syllableOffsets, initials, hangulSyllableCount };
}
