import path from 'node:path';
import { readProjectFile } from './readProjectFile';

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
  return JSON.parse(readProjectFile(path.join(packageDirectory, 'package.json')));
}
