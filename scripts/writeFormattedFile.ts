import fs from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

/** Writes generated source in the project's format. Leaves the file untouched when it is equal. */
export async function writeFormattedFile(filePath: string, source: string): Promise<void> {
  const formatted = await format(source, {
    ...(await resolveConfig(filePath)),
    filepath: filePath,
  });
  const current = await fs.readFile(filePath, 'utf8').catch(() => null);
  if (formatted !== current) {
    await fs.writeFile(filePath, formatted);
  }
}
