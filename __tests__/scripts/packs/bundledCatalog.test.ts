import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildPacks } from '../../../scripts/packs/buildPacks';
import { VIDEO_DIRECTORY } from '../../../scripts/paths';
import BUNDLED_CATALOG from '../../../src/content/packCatalog.json';

test('the bundled catalogue matches the committed media (run `npm run build:packs`)', async () => {
  const outputDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'packs-'));

  const catalog = await buildPacks(VIDEO_DIRECTORY, outputDirectory).finally(() =>
    fs.rm(outputDirectory, { recursive: true }),
  );

  expect(BUNDLED_CATALOG).toEqual(catalog);
});
