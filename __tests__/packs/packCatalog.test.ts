import fc from 'fast-check';
import { MAX_CATALOG_ENTRY_COUNT, MAX_PACK_BYTES } from '../../src/config/packs';
import { parseCatalog } from '../../src/packs/packCatalog';
import { PackError } from '../../src/services/packSource';
import { createTestPack } from '../../test/createTestPack';

const { entry } = createTestPack('pack-1');

test('ignores a field that a later host adds', () => {
  expect(parseCatalog([{ ...entry, language: 'ko' }])).toEqual([entry]);
});

test.each([
  ['id', '../pack-1'],
  ['id', 'pack/1'],
  ['id', ''],
  ['checksum', '../'.padEnd(64, 'a')],
  ['version', 1.5],
  ['sizeBytes', 0],
  ['sizeBytes', '1000'],
  ['sizeBytes', MAX_PACK_BYTES + 1],
  ['url', 'https://other.invalid/pack.zip'],
  ['url', '//other.invalid/pack.zip'],
  ['url', 'a/../../pack.zip'],
  ['title', undefined],
])('rejects %s=%p and names the field', (fieldName, value) => {
  expect(() => parseCatalog([{ ...entry, [fieldName]: value }])).toThrow(`path=0.${fieldName}`);
});

test('rejects a duplicate id', () => {
  expect(() => parseCatalog([entry, entry])).toThrow('Duplicate id');
});

test('rejects more entries than the limit', () => {
  const entries = Array.from({ length: MAX_CATALOG_ENTRY_COUNT + 1 }, (_, index) => ({
    ...entry,
    id: `pack-${index}`,
  }));

  expect(() => parseCatalog(entries)).toThrow('too_big');
});

test('answers fuzzed input with a PackError or with entries whose paths are safe', () => {
  const pathLikeText = fc.string({ unit: fc.constantFrom(...'a1./\\:%-\n') });
  const alteredCatalog = fc
    .tuple(fc.constantFrom(...Object.keys(entry)), fc.oneof(fc.jsonValue(), pathLikeText))
    .map(([fieldName, value]) => [{ ...entry, [fieldName]: value }]);

  function isSafelyHandled(value: unknown): boolean {
    try {
      return parseCatalog(value).every(
        ({ id, checksum, url }) =>
          !/[./\\]/.test(id + checksum) && !/^\/|[:\\%]|(^|\/)\.\./.test(url),
      );
    } catch (error) {
      return error instanceof PackError;
    }
  }

  const values = fc.sample(fc.oneof(fc.jsonValue(), alteredCatalog), { seed: 1, numRuns: 2_000 });
  expect(values.filter(value => !isSafelyHandled(value))).toEqual([]);
});
