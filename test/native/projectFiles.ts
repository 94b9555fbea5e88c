import fs from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { parse as parsePlist, type PlistObject } from 'plist';
import { PROJECT_DIRECTORY } from '../../scripts/paths';
import { readProjectFile } from '../../scripts/readProjectFile';

/** An element as xml2js parses it: attributes under `$`, text under `_`, children by tag name. */
export type XmlElement = { $: Record<string, string>; _?: string } & Record<string, XmlElement[]>;

export function resolveProjectPath(filePath: string): string {
  return path.resolve(PROJECT_DIRECTORY, filePath);
}

export function readPlist(filePath: string): PlistObject {
  return parsePlist(readProjectFile(filePath)) as PlistObject;
}

export async function readXmlRoot(filePath: string): Promise<XmlElement> {
  const [root] = Object.values(await XML.parseXMLAsync(readProjectFile(filePath)));
  return root as XmlElement;
}

export function listXmlChildren(element: XmlElement, tagName: string): XmlElement[] {
  return element[tagName] ?? [];
}

export function getFirstXmlChild(element: XmlElement, tagName: string): XmlElement {
  const [child] = listXmlChildren(element, tagName);
  if (!child) {
    throw new Error(`No such child element: tagName=${tagName}`);
  }
  return child;
}

/** Returns the paths, resolved against `directory`, of the files under it that match `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}
