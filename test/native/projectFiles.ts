import fs from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { PROJECT_DIRECTORY } from '../../scripts/paths';

/** An element as xml2js parses it: attributes under `$`, text under `_`, children by tag name. */
export type XmlElement = { $: Record<string, string>; _?: string } & Record<string, XmlElement[]>;

export function resolveProjectPath(filePath: string): string {
  return path.resolve(PROJECT_DIRECTORY, filePath);
}

export function readProjectFile(filePath: string): string {
  return fs.readFileSync(resolveProjectPath(filePath), 'utf8');
}

export function readPlist(filePath: string) {
  return parsePlist(readProjectFile(filePath));
}

export async function readXmlRoot(filePath: string): Promise<XmlElement> {
  const [root] = Object.values(await XML.parseXMLAsync(readProjectFile(filePath)));
  return root as XmlElement;
}

/** Returns the paths, resolved against `directory`, of the files under it that match `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}
