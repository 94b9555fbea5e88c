import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openSync } from 'fontkit';
import { CONTENT_DIRECTORY, FONT_DIRECTORY, PROJECT_DIRECTORY } from '../../scripts/paths';
import { VIDEO_TIMELINES } from '../../src/content/videoTimelines';
import { findInvalidIds, getHangulSyllables } from '../../test/content/contentRules';

interface TextEntry {
  /** The source, followed by the dot-separated path of the field. */
  id: string;
  text: string;
}

const BODY_FONT_FILES = ['Pretendard-Medium.otf', 'Pretendard-Bold.otf'];
const DISPLAY_FONT_FILE = 'Jua-Regular.ttf';
const DISPLAY_FIELD_PATTERN = /\.(title|shortTitle|prompt|answer|distractors\.\d+|question|label)$/;

// The search field shows these (U+3131 to U+3163) while a syllable is being composed.
const COMPATIBILITY_JAMO: TextEntry = {
  id: 'compatibility jamo',
  text: String.fromCodePoint(...Array.from({ length: 51 }, (_, index) => 0x3131 + index)),
};

function collectTextEntries(value: unknown, id: string): TextEntry[] {
  if (typeof value === 'string') {
    return [{ id, text: value }];
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([key, child]) =>
      collectTextEntries(child, `${id}.${key}`),
    );
  }
  return [];
}

function readTextEntries(directory: string): TextEntry[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.json'))
    .flatMap(file =>
      collectTextEntries(JSON.parse(readFileSync(path.join(directory, file), 'utf8')), file),
    );
}

/** Returns one `<id>: <characters>` line for each entry that `fontFile` cannot render. */
function findMissingGlyphs(fontFile: string, entries: TextEntry[]): string[] {
  const font = openSync(path.join(FONT_DIRECTORY, fontFile));
  if ('fonts' in font) {
    throw new Error(`Expected a single font, but ${fontFile} is a collection`);
  }
  const supportedCharacters = new Set([
    '\n',
    ...font.characterSet.map(code => String.fromCodePoint(code)),
  ]);
  return entries.flatMap(({ id, text }) => {
    const missingCharacters = [...text].filter(character => !supportedCharacters.has(character));
    return missingCharacters.length > 0 ? [`${id}: ${missingCharacters.join('')}`] : [];
  });
}

const CONTENT_ENTRIES = [
  ...readTextEntries(CONTENT_DIRECTORY),
  ...VIDEO_TIMELINES.flatMap(timeline => collectTextEntries(timeline, timeline.id)),
];
const LOCALE_ENTRIES = readTextEntries(path.join(PROJECT_DIRECTORY, 'src/i18n/locales'));
const ALL_ENTRIES = [...CONTENT_ENTRIES, ...LOCALE_ENTRIES];

describe('bundled text', () => {
  test('is in Unicode normalization form C', () => {
    expect(findInvalidIds(ALL_ENTRIES, ({ text }) => text === text.normalize('NFC'))).toEqual([]);
  });
});

describe.each(BODY_FONT_FILES)('%s', fontFile => {
  test('has every character of the content and the locales', () => {
    expect(findMissingGlyphs(fontFile, ALL_ENTRIES)).toEqual([]);
  });

  test('has the compatibility jamo', () => {
    expect(findMissingGlyphs(fontFile, [COMPATIBILITY_JAMO])).toEqual([]);
  });
});

describe(DISPLAY_FONT_FILE, () => {
  test('has every character of the titles, prompts, tiles and choices', () => {
    const displayEntries = CONTENT_ENTRIES.filter(({ id }) => DISPLAY_FIELD_PATTERN.test(id));
    expect(findMissingGlyphs(DISPLAY_FONT_FILE, displayEntries)).toEqual([]);
  });

  test('has every Hangul syllable of the locales', () => {
    const hangulEntries = LOCALE_ENTRIES.map(({ id, text }) => ({
      id,
      text: getHangulSyllables(text).join(''),
    }));
    expect(findMissingGlyphs(DISPLAY_FONT_FILE, hangulEntries)).toEqual([]);
  });
});
