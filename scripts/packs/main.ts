// Builds the packs into build/packs/ and updates the catalogue that ships in the app.
import path from 'node:path';
import { CONTENT_DIRECTORY } from '../paths';
import { writeFormattedFile } from '../writeFormattedFile';
import { buildPacks, MEDIA_DIRECTORY, PACK_OUTPUT_DIRECTORY } from './buildPacks';

async function main(): Promise<void> {
  const catalog = await buildPacks(MEDIA_DIRECTORY, PACK_OUTPUT_DIRECTORY);
  await writeFormattedFile(
    path.join(CONTENT_DIRECTORY, 'packCatalog.json'),
    JSON.stringify(catalog, null, 2),
  );
  console.table(catalog, ['id', 'version', 'sizeBytes']);
  console.log(`Packs written to ${PACK_OUTPUT_DIRECTORY}`);
}

void main();
