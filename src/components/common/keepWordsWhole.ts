import { Platform } from 'react-native';

const WORD_JOINER = '\u2060';
const SYLLABLE_BOUNDARY_PATTERN = /[가-힣](?=\S)|\S(?=[가-힣])/g;

/**
 * Android breaks Korean lines between any two syllables and has no option against it, so this
 * inserts word joiners there. The result is for display only, never for search or speech.
 */
export function keepWordsWhole(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(SYLLABLE_BOUNDARY_PATTERN, `$&${WORD_JOINER}`)
    : text;
}
