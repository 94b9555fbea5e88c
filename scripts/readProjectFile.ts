import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths';

/** Reads the UTF-8 file at `filePath`, which is absolute or relative to the project. */
export function readProjectFile(filePath: string): string {
  return fs.readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}
