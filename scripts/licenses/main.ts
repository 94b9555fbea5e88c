// Usage: npm run licenses
// Reads the source maps of the last `npm run bundle` and rewrites src/content/licenses.json.
import fs from 'node:fs';
import path from 'node:path';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import { listPackageDirectories, readModulePaths } from '../bundle/bundleModules';
import { getBundlePaths } from '../bundle/releaseBundle';
import { listLinkedPackageDirectories } from '../native/autolinking';
import { PLATFORMS, type Platform } from '../native/platforms';
import { CONTENT_DIRECTORY } from '../paths';
import { writeFormattedFile } from '../writeFormattedFile';
import { readMediaSources, readNativeLibrarySources } from './embeddedWorks';
import { createLicenseDocument } from './licenseDocument';
import { readPackageSource } from './licenseSources';

async function listShippedPackageDirectories(platform: Platform): Promise<string[]> {
  const { sourceMapPath } = getBundlePaths(platform);
  if (!fs.existsSync(sourceMapPath)) {
    throw new Error(`No source map: path=${sourceMapPath}. Run \`npm run bundle\` first.`);
  }
  const modulePaths = await readModulePaths(sourceMapPath);
  return [...listPackageDirectories(modulePaths), ...listLinkedPackageDirectories(platform)];
}

async function writeLicenses(): Promise<void> {
  const packageDirectories = await Promise.all(PLATFORMS.map(listShippedPackageDirectories));
  const packageSources = uniqBy(packageDirectories.flat().map(readPackageSource), 'name');
  const librarySources = sortBy([...packageSources, ...readNativeLibrarySources()], ({ name }) =>
    name.replace('@', '').toLowerCase(),
  );
  const licenseDocument = createLicenseDocument([...readMediaSources(), ...librarySources]);
  await writeFormattedFile(
    path.join(CONTENT_DIRECTORY, 'licenses.json'),
    JSON.stringify(licenseDocument),
  );
  console.log(`${licenseDocument.notices.length} notices`);
}

void writeLicenses();
