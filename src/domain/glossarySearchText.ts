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

  const jamoGroups = [...text].map(character => disassembleCharacter(character));
  const syllableOffsets: number[] = [];
  let offset = 0;
  for (const group of jamoGroups) {
    syllableOffsets.push(offset);
    offset += group.length;
  }

  return {
    text,
    jamo: jamoGroups.join(''),
    syllableOffsets,
    initials: jamoGroups.map(group => group.charAt(0)).join(''),
    hangulSyllableCount: text.match(HANGUL_SYLLABLES)?.length ?? 0,
  };
}
