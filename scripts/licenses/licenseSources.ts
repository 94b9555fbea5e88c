import fs from 'node:fs';
import path from 'node:path';
import { readPackageManifest } from '../npmPackages';
import { PROJECT_DIRECTORY } from '../paths';
import { readProjectFile } from '../readProjectFile';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)\b/i;

export interface LicenseSource {
  name: string;
  /** An SPDX identifier. */
  license: string;
  text: string;
}

/** Combines a copyright line with the standard text in `assets/licenses/<license>.txt`. */
export function createStandardSource(name: string, license: string, holder: string): LicenseSource {
  const standardText = readProjectFile(`assets/licenses/${license}.txt`);
  return { name, license, text: `Copyright (c) ${holder}\n\n${standardText}` };
}

export function readFileSource(name: string, license: string, filePath: string): LicenseSource {
  return { name, license, text: readProjectFile(filePath) };
}

/** Reads a package's licence files, or the standard text when the package publishes none. */
export function readPackageSource(packageDirectory: string): LicenseSource {
  const { name, license, author } = readPackageManifest(packageDirectory);
  if (!license) {
    throw new Error(`package.json declares no license: name=${name}`);
  }
  const texts = fs
    .readdirSync(path.resolve(PROJECT_DIRECTORY, packageDirectory))
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readProjectFile(path.join(packageDirectory, fileName)));
  if (texts.length > 0) {
    return { name, license, text: texts.join('\n\n') };
  }
  // A string author has the form `Name <email> (url)`.
  const holder = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return createStandardSource(name, license, holder || `the ${name} authors`);
}
