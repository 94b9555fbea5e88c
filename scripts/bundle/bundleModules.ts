import fs from 'node:fs/promises';
import { getPackageDirectory } from '../npmPackages';

/** Everything else in the repository, such as dev/, test/, server/ and scripts/, is tooling. */
const APP_PATH_PATTERN = /^(index\.js$|App\.tsx$|src\/|assets\/)/;

/** Returns the path, relative to the project, of each file in a bundle's source map. */
export async function readModulePaths(sourceMapPath: string): Promise<string[]> {
  const { sources }: { sources: string[] } = JSON.parse(await fs.readFile(sourceMapPath, 'utf8'));
  // Metro's generated modules, such as `__prelude__`, have no leading slash.
  return sources.filter(source => source.startsWith('/')).map(source => source.slice(1));
}

/** Returns the paths in `modulePaths` that belong to neither the app nor an npm package. */
export function findToolingPaths(modulePaths: readonly string[]): string[] {
  return modulePaths.filter(
    modulePath => !APP_PATH_PATTERN.test(modulePath) && !getPackageDirectory(modulePath),
  );
}

/** Returns the directory, relative to the project, of each npm package in `modulePaths`. */
export function listPackageDirectories(modulePaths: readonly string[]): string[] {
  return [...new Set(modulePaths.flatMap(modulePath => getPackageDirectory(modulePath) ?? []))];
}
