import { numberToHangul } from 'es-hangul';

/** Longer symbols come first, so that `cm` is not read as `c` and `m`. */
const SYMBOL_READINGS = [
  ['cm', '센티미터'],
  ['mm', '밀리미터'],
  ['km', '킬로미터'],
  ['kg', '킬로그램'],
  ['mL', '밀리리터'],
  ['LED', '엘이디'],
  ['°C', '도'],
  ['m', '미터'],
  ['g', '그램'],
  ['L', '리터'],
  ['N', '뉴턴'],
  ['J', '줄'],
  ['W', '와트'],
  ['°', '도'],
  ['%', '퍼센트'],
  ['×', '곱하기'],
  ['÷', '나누기'],
] as const;

/** Counts the syllables that a Korean voice speaks for `text`, including numbers and units. */
export function countSpokenSyllables(text: string): number {
  const spokenText = SYMBOL_READINGS.reduce(
    (result, [symbol, reading]) => result.replaceAll(symbol, reading),
    text.replaceAll(/\d+(\.\d+)?/g, digits => numberToHangul(Number(digits))),
  );
  return spokenText.match(/[가-힣A-Za-z]/g)?.length ?? 0;
}
