import countBy from 'lodash-es/countBy';
import { GLOSSARY_ENTRIES, getGlossaryEntry } from '../../src/content/glossaryEntries';
import { glossaryEntrySchema } from '../../src/content/schemas';
import {
  findDuplicates,
  findInvalidIds,
  findSchemaErrors,
  hasBundledImage,
} from '../../test/content/contentRules';

const ENTRY_IDS = GLOSSARY_ENTRIES.map(entry => entry.id);
const TERMS = GLOSSARY_ENTRIES.filter(entry => entry.kind === 'term');
const TALES = GLOSSARY_ENTRIES.filter(entry => entry.kind !== 'term');

test('has 60 terms, 14 scientists and 12 stories', () => {
  expect(countBy(GLOSSARY_ENTRIES, 'kind')).toEqual({ term: 60, scientist: 14, story: 12 });
});

test('every entry matches the schema', () => {
  expect(findSchemaErrors(GLOSSARY_ENTRIES, glossaryEntrySchema)).toEqual([]);
});

test.each(['id', 'title', 'image'] as const)('no two entries share their %s', field => {
  expect(findDuplicates(GLOSSARY_ENTRIES.map(entry => entry[field]))).toEqual([]);
});

test('every illustration is bundled', () => {
  expect(findInvalidIds(GLOSSARY_ENTRIES, hasBundledImage)).toEqual([]);
});

test('every related id names another entry', () => {
  const invalidIds = findInvalidIds(GLOSSARY_ENTRIES, entry =>
    entry.relatedIds.every(id => id !== entry.id && ENTRY_IDS.includes(id)),
  );

  expect(invalidIds).toEqual([]);
});

test('every definition is one sentence', () => {
  expect(findInvalidIds(TERMS, term => /^[^.!?]+\.$/.test(term.body))).toEqual([]);
});

test('only the advanced notes use formulas', () => {
  expect(findInvalidIds(TERMS, term => !/[×÷=]/.test(term.body + term.example))).toEqual([]);
});

test('every tale has four to six paragraphs', () => {
  const invalidIds = findInvalidIds(TALES, tale => {
    const paragraphCount = tale.body.split('\n\n').length;
    return paragraphCount >= 4 && paragraphCount <= 6;
  });

  expect(invalidIds).toEqual([]);
});

test.each(['archimedes', 'galileo', 'newton', 'watt', 'joule'])(
  'the tale of %s marks its legend',
  entryId => {
    expect(getGlossaryEntry(entryId).body).toContain('전설');
  },
);

test('getGlossaryEntry throws for an unknown id', () => {
  expect(() => getGlossaryEntry('missing')).toThrow('entryId=missing');
});
