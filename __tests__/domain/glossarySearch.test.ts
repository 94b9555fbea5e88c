import fc from 'fast-check';
import { GLOSSARY_ENTRIES, getGlossaryEntry } from '../../src/content/glossaryEntries';
import { searchGlossary } from '../../src/domain/glossarySearch';
import { getCompositionStates } from '../../test/twoSetKeyboard';

function searchIds(query: string): string[] {
  return searchGlossary(GLOSSARY_ENTRIES, query).map(entry => entry.id);
}

function matchesTitle(title: string, query: string): boolean {
  return searchGlossary([{ ...getGlossaryEntry('work'), title, aliases: [] }], query).length > 0;
}

describe('matching', () => {
  test.each([
    ['에너지', '엔'],
    ['에너지', '에넞'],
    ['도르래', '돌'],
    ['도르래', '도를'],
    ['지렛대', '지레'],
    ['열기구', '엵'],
    ['위치 에너지', '우'],
    ['위치 에너지', '윛'],
    ['위치 에너지', '위치에너지'],
    ['에너지', '\u110B\u1166\u1102\u1165'],
    ['에너지', 'ㅇㄴㅈ'],
    ['에너지', 'ㅇㄵ'],
    ['에너지', 'ㅇㆍ'],
    ['에너지', '에ㄴㆍ'],
    ['줄(J)', 'j'],
    ['빗면', '빗면이 뭐예요?'],
  ])('title %s matches query %s', (title, query) => {
    expect(matchesTitle(title, query)).toBe(true);
  });

  test.each([
    ['에너지', 'zzzz'],
    ['에너지', '123'],
    ['에너지', '😀'],
    ['에너지', 'ㅓ'],
    ['일', 'ㄹ'],
    ['일', '내일 날씨'],
  ])('title %s does not match query %s', (title, query) => {
    expect(matchesTitle(title, query)).toBe(false);
  });

  test.each(['\u318D', '\u119E', '\u11A2'])('ignores the Cheonjiin dot %j', dot => {
    expect(searchIds(`ㅇ${dot}`)).toEqual(searchIds('ㅇ'));
  });

  test.each(['zzzz', 'asdfgh', 'ㅋㅋㅋ', '뷁뷁', '?!', '.*', '\\', '\ud83d', 'الطاقة'])(
    'finds nothing for the nonsense query %j',
    query => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  test.each(['', '  '])('returns every entry for the blank query %j', query => {
    expect(searchGlossary(GLOSSARY_ENTRIES, query)).toEqual(GLOSSARY_ENTRIES);
  });

  test('finds a title at the end of a 100,000-character query', () => {
    expect(searchIds(`${'뷁'.repeat(100_000)}쐐기`)).toEqual(['wedge']);
  });

  test('lists no entry twice for any string', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), query => {
        const entryIds = searchIds(query);
        expect(new Set(entryIds).size).toBe(entryIds.length);
      }),
    );
  });
});

describe('ranking', () => {
  test.each(GLOSSARY_ENTRIES)('lists $id first for its exact title', entry => {
    expect(searchIds(entry.title)[0]).toBe(entry.id);
  });

  test.each([
    ['a misspelling', '도르레', 'pulley'],
    ["a child's word", '응가', 'dung-bus'],
    ['an invention', '자격루', 'jang-yeongsil'],
    ['initial consonants', 'ㅇㄴㅈ', 'energy'],
    ['a question with two nested titles', '운동 에너지가 뭐야?', 'kinetic-energy'],
    ['a question about a one-syllable title', '힘이 뭐예요', 'force'],
  ])('lists the intended entry first for %s', (_, query, expectedEntryId) => {
    expect(searchIds(query)[0]).toBe(expectedEntryId);
  });
});

describe('typing on a two-set keyboard', () => {
  test('the keyboard model attaches the next consonant to the previous syllable', () => {
    expect(getCompositionStates('열기')).toEqual(['ㅇ', '여', '열', '엵', '열기']);
  });

  test.each(GLOSSARY_ENTRIES)('lists $id after every keystroke of its title', entry => {
    const missedStates = getCompositionStates(entry.title).filter(
      state => !searchIds(state).includes(entry.id),
    );

    expect(missedStates).toEqual([]);
  });

  test('matches any Hangul title after every keystroke', () => {
    const syllable = fc
      .integer({ min: 0xac00, max: 0xd7a3 })
      .map(code => String.fromCharCode(code));

    fc.assert(
      fc.property(fc.string({ unit: syllable, minLength: 1, maxLength: 6 }), title => {
        expect(getCompositionStates(title).filter(state => !matchesTitle(title, state))).toEqual(
          [],
        );
      }),
    );
  });
});
