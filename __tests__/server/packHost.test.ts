import fs from 'node:fs/promises';
import path from 'node:path';
import type { PackHost } from '../../server/serveDirectory';
import { startPackHost } from '../../server/startPackHost';
import { parseCatalog } from '../../src/packs/packCatalog';
import { createHttpPackSource } from '../../src/services/httpPackSource';
import { createMediaDirectory } from '../../test/createMediaDirectory';
import { createTestPack } from '../../test/createTestPack';

const { entry, archive } = createTestPack('pack-1');
let mediaDirectory: string;
let host: PackHost;

const getBaseUrl = () => `http://127.0.0.1:${host.port}`;
const fetchPath = (urlPath: string, init?: RequestInit) =>
  fetch(`${getBaseUrl()}/${urlPath}`, init);

beforeAll(async () => {
  mediaDirectory = await createMediaDirectory();
  const outputDirectory = path.join(mediaDirectory, 'output');
  host = await startPackHost({ host: '127.0.0.1', port: 0, mediaDirectory, outputDirectory });
});

afterAll(async () => {
  await host.close();
  await fs.rm(mediaDirectory, { recursive: true });
});

test('lists the four packs', async () => {
  const catalog = parseCatalog(await (await fetchPath('packs.json')).json());

  expect(catalog.map(({ id }) => id)).toEqual(['pack-1', 'pack-2', 'pack-3', 'pack-4']);
});

test.each([
  { urlPath: 'packs.json', directive: 'no-cache' },
  { urlPath: entry.url, directive: 'immutable' },
  { urlPath: 'missing.zip', directive: 'no-store' },
])('sends the cache directive $directive', async ({ urlPath, directive }) => {
  expect((await fetchPath(urlPath)).headers.get('Cache-Control')).toContain(directive);
});

test.each([
  { offset: 0, length: 1 },
  { offset: 100, length: 900 },
  { offset: entry.sizeBytes - 10, length: 10 },
])("serves the app's PackSource $length bytes at $offset", async ({ offset, length }) => {
  const source = createHttpPackSource({ baseURL: getBaseUrl(), proxy: false });

  const bytes = await source.fetchRange({
    url: entry.url,
    offset,
    length,
    totalBytes: entry.sizeBytes,
    signal: new AbortController().signal,
    onProgress: () => {},
  });

  expect([...bytes]).toEqual([...archive.subarray(offset, offset + length)]);
});

test.each<[string, number, string, RequestInit]>([
  ['a range beyond the end', 416, entry.url, { headers: { Range: `bytes=${entry.sizeBytes}-` } }],
  ['an unknown file', 404, 'missing.zip', {}],
  ['the directory', 404, '', {}],
  ['a file outside the directory', 403, '..%2Ft1.mp4', {}],
  ['a malformed path', 400, '%E0%A4%A', {}],
  ['an upload', 405, 'packs.json', { method: 'PUT', body: '[]' }],
])('answers %s with status %d', async (_description, status, urlPath, init) => {
  expect((await fetchPath(urlPath, init)).status).toBe(status);
});

test('lets the preview read Content-Range', async () => {
  const { headers } = await fetchPath(entry.url);

  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Expose-Headers')).toBe('Content-Range');
});
