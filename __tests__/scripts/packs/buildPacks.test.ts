import fs from 'node:fs/promises';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { buildPacks } from '../../../scripts/packs/buildPacks';
import BUNDLED_CATALOG from '../../../src/content/packCatalog.json';
import { createMediaDirectory } from '../../../test/createMediaDirectory';

let mediaDirectory: string;
const getOutputPath = (fileName = '') => path.join(mediaDirectory, 'output', fileName);
const buildTestPacks = () => buildPacks(mediaDirectory, getOutputPath());

beforeEach(async () => {
  mediaDirectory = await createMediaDirectory();
});
afterEach(() => fs.rm(mediaDirectory, { recursive: true }));

test("a pack holds its topics' videos and their experiments' videos and thumbnails", async () => {
  const [entry] = await buildTestPacks();

  const files = unzipSync(await fs.readFile(getOutputPath(entry!.url)));
  expect(Object.keys(files)).toEqual(['t1.mp4', 't2.mp4', 'e1.mp4', 'e1.jpg', 'e2.mp4', 'e2.jpg']);
});

test('the packs do not depend on file modification times', async () => {
  const firstCatalog = await buildTestPacks();
  await fs.utimes(path.join(mediaDirectory, 't1.mp4'), 0, 0);

  expect(await buildTestPacks()).toEqual(firstCatalog);
});

test('a changed video changes the URL of its pack only', async () => {
  const firstUrls = (await buildTestPacks()).map(({ url }) => url);
  await fs.appendFile(path.join(mediaDirectory, 't3.mp4'), 'x');

  const changedEntries = (await buildTestPacks()).filter(({ url }) => !firstUrls.includes(url));

  expect(changedEntries.map(({ id }) => id)).toEqual(['pack-2']);
});

test('a pack that differs from the bundled catalogue has the next version', async () => {
  const versions = (await buildTestPacks()).map(({ version }) => version);

  expect(versions).toEqual(BUNDLED_CATALOG.map(({ version }) => version + 1));
});

test('the error for missing media names every missing file', async () => {
  await fs.rm(path.join(mediaDirectory, 't2.mp4'));
  await fs.rm(path.join(mediaDirectory, 'e14.jpg'));

  await expect(buildTestPacks()).rejects.toThrow('fileNames=t2.mp4, e14.jpg');
});
