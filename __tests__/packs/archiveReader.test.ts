import fc from 'fast-check';
import { Zip, ZipPassThrough, zipSync } from 'fflate';
import { createArchive } from '../../scripts/packs/createPack';
import { MAX_ARCHIVE_ENTRY_COUNT } from '../../src/config/packs';
import { createArchiveReader } from '../../src/packs/archiveReader';
import { PackError } from '../../src/services/packSource';
import { createSeededBytes } from '../../test/createTestPack';

const CONTENTS = createSeededBytes('a', 40);
const FILES = { 'a.mp4': CONTENTS, 'b.jpg': createSeededBytes('b', 25) };
const ARCHIVE = createArchive(FILES);

function readFiles(archive: Uint8Array, chunkBytes = archive.length, names = Object.keys(FILES)) {
  const reader = createArchiveReader();
  const files: Record<string, Uint8Array> = {};
  for (let offset = 0; offset < archive.length; offset += chunkBytes) {
    for (const piece of reader.readChunk(archive.subarray(offset, offset + chunkBytes))) {
      files[piece.fileName] = Buffer.concat([files[piece.fileName] ?? Buffer.of(), piece.bytes]);
    }
  }
  reader.assertComplete(names);
  return files;
}

test('returns the same files for every chunk size', () => {
  for (let chunkBytes = 1; chunkBytes <= ARCHIVE.length; chunkBytes += 1) {
    expect(readFiles(ARCHIVE, chunkBytes)).toEqual(FILES);
  }
});

test('accepts a file that only a later version of the app uses', () => {
  expect(readFiles(ARCHIVE, ARCHIVE.length, ['a.mp4'])).toEqual(FILES);
});

test.each(['../a.mp4', '/a.mp4', 'x/a.mp4', 'x\\a.mp4', '..', '.a.mp4', 'A.mp4', '일.mp4'])(
  'rejects the entry name %s',
  name => {
    expect(() => readFiles(createArchive({ [name]: CONTENTS }))).toThrow('unsafe or duplicate');
  },
);

test('rejects a duplicate entry', () => {
  expect(() => readFiles(Buffer.concat([ARCHIVE, ARCHIVE]))).toThrow('unsafe or duplicate');
});

test('rejects a compressed entry, whose extracted size has no bound', () => {
  expect(() => readFiles(zipSync(FILES, { level: 9 }))).toThrow('compression=8');
});

test('regression 6: rejects an entry whose header has no size', () => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const file = new ZipPassThrough('a.mp4');
  zip.add(file);
  file.push(CONTENTS, true);
  zip.end();

  expect(() => readFiles(Buffer.concat(chunks))).toThrow('size=undefined');
});

test('rejects more entries than the limit', () => {
  const entries = Array.from({ length: MAX_ARCHIVE_ENTRY_COUNT + 1 }, (_, index) => [
    `${index}.jpg`,
    CONTENTS,
  ]);

  expect(() => readFiles(createArchive(Object.fromEntries(entries)))).toThrow('maxCount');
});

test('rejects an archive that is truncated anywhere before the end of its contents', () => {
  const contentsEnd = Buffer.from(ARCHIVE).indexOf(FILES['b.jpg']) + FILES['b.jpg'].length;

  for (let length = 0; length < contentsEnd; length += 1) {
    expect(() => readFiles(ARCHIVE.subarray(0, length))).toThrow('missing or truncated');
  }
});

test('answers a fuzzed archive with a PackError or with bounded files that have safe names', () => {
  const edits = fc.array(fc.tuple(fc.nat(ARCHIVE.length - 1), fc.nat(255)), { maxLength: 6 });
  const cases = fc.record({ edits, chunkBytes: fc.integer({ min: 1, max: ARCHIVE.length }) });

  function isSafelyHandled(fuzzCase: { edits: [number, number][]; chunkBytes: number }): boolean {
    const archive = ARCHIVE.slice();
    fuzzCase.edits.forEach(([offset, value]) => archive.set([value], offset));
    try {
      const files = readFiles(archive, fuzzCase.chunkBytes, []);
      const hasSafeNames = Object.keys(files).every(name => !/[/\\]|\.\./.test(name));
      return hasSafeNames && Buffer.concat(Object.values(files)).length <= archive.length;
    } catch (error) {
      return error instanceof PackError;
    }
  }

  const samples = fc.sample(cases, { seed: 1, numRuns: 2_000 });
  expect(samples.filter(sample => !isSafelyHandled(sample))).toEqual([]);
});
