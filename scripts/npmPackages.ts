import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths';

const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;

export interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

/** Returns the innermost npm package directory in the POSIX `filePath`, or null outside one. */
export function getPackageDirectory(filePath: string): string | null {
  return filePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? null;
}

/** Reads `package.json` in `packageDirectory`, which is absolute or relative to the project. */
export function readPackageManifest(packageDirectory: string): PackageManifest {
  const filePath = path.resolve(PROJECT_DIRECTORY, packageDirectory, 'package.json');
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}
