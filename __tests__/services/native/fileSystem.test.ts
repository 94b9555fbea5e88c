import * as nativeFs from '@dr.pogodin/react-native-fs';
import { createNativeFileSystem } from '../../../src/services/native/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/My Documents',
  appendFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(async () => ({ freeSpace: 123, totalSpace: 456 })),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(async () => '/wCA'),
  readdir: jest.fn(async () => ['a.mp4']),
  stat: jest.fn(async () => ({ size: 42 })),
  unlink: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text: string) => new Uint8Array(Buffer.from(text, 'base64')),
}));

const BYTES = Uint8Array.of(0xff, 0x00, 0x80);
const fileSystem = createNativeFileSystem();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(nativeFs.exists).mockResolvedValue(true);
});

test('appends binary data as base64', async () => {
  await fileSystem.appendBytes('a', BYTES);

  expect(nativeFs.appendFile).toHaveBeenCalledWith('/My Documents/a', '/wCA', 'base64');
});

test('reads base64 with the length before the position', async () => {
  expect(await fileSystem.readBytes('a', 100, 3)).toEqual(BYTES);
  expect(nativeFs.read).toHaveBeenCalledWith('/My Documents/a', 3, 100, 'base64');
});

test('excludes a directory from iCloud backup', async () => {
  await fileSystem.createDirectory('packs');

  expect(nativeFs.mkdir).toHaveBeenCalledWith('/My Documents/packs', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('moves between absolute paths', async () => {
  await fileSystem.movePath('a', 'b');

  expect(nativeFs.moveFile).toHaveBeenCalledWith('/My Documents/a', '/My Documents/b');
});

test('reports the free space', async () => {
  expect(await fileSystem.getFreeBytes()).toBe(123);
});

test('percent-encodes a file URI, which the video library does not', async () => {
  expect(await fileSystem.getFileUri('a.mp4')).toBe('file:///My%20Documents/a.mp4');
});

describe.each([
  { exists: true, size: 42, names: ['a.mp4'], unlinkCount: 1 },
  { exists: false, size: null, names: [], unlinkCount: 0 },
])('for a path with exists=$exists', ({ exists, size, names, unlinkCount }) => {
  beforeEach(() => jest.mocked(nativeFs.exists).mockResolvedValue(exists));

  test(`the size is ${size}`, async () => {
    expect(await fileSystem.getFileSize('a')).toBe(size);
  });

  test(`the listing has ${names.length} name(s)`, async () => {
    expect(await fileSystem.listDirectory('a')).toEqual(names);
  });

  test(`deleting calls unlink ${unlinkCount} time(s)`, async () => {
    await fileSystem.deletePath('a');

    expect(nativeFs.unlink).toHaveBeenCalledTimes(unlinkCount);
  });
});
