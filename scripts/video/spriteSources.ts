import fs from 'node:fs';
import path from 'node:path';
import { findGroupEnd, getAttribute, parseSvg, wrapInSvg } from '../art/svgMarkup';
import { ART_DIRECTORY } from '../paths';
import type { SpriteSource } from './spriteCache';

/** Room around measured geometry for its contact shadow, in drawing units. */
const SHADOW_PADDING = 18;
const DEFINITIONS_PATTERN = /<defs>[\s\S]*?<\/defs>/g;

const sourcesByKey = new Map<string, SpriteSource>();

function getOrCreateSource(key: string, createSource: () => SpriteSource): SpriteSource {
  const source = sourcesByKey.get(key) ?? createSource();
  sourcesByKey.set(key, source);
  return source;
}

function readArtFile(artName: string): string {
  return fs.readFileSync(path.join(ART_DIRECTORY, `${artName}.svg`), 'utf8');
}

/** Wraps `markup` in a document whose viewBox fits its geometry. */
function createFittedSource(markup: string): SpriteSource {
  // resvg skips elements whose filter or included art it cannot resolve.
  const measurable = markup.replaceAll(/\sfilter="[^"]*"/g, '').replaceAll('<image ', '<rect ');
  const bounds = parseSvg(wrapInSvg('width="4000" height="4000"', measurable)).getBBox();
  if (!bounds) {
    throw new Error(`Sprite has no visible geometry: markup=${markup.slice(0, 160)}`);
  }
  const left = Math.floor(bounds.x - SHADOW_PADDING);
  const top = Math.floor(bounds.y - SHADOW_PADDING);
  const width = Math.ceil(bounds.width + 2 * SHADOW_PADDING);
  const height = Math.ceil(bounds.height + 2 * SHADOW_PADDING);
  const attributes = `viewBox="${left} ${top} ${width} ${height}" width="${width}" height="${height}"`;
  return { svg: wrapInSvg(attributes, markup), left, top, width, height };
}

/** Returns the opening tags of the groups that are still open at `offset`, outermost first. */
function listAncestorTags(svg: string, offset: number): string[] {
  const ancestorTags: string[] = [];
  for (const [tag] of svg.slice(0, offset).matchAll(/<g(?:\s[^>]*)?>|<\/g>/g)) {
    if (tag === '</g>') {
      ancestorTags.pop();
    } else {
      ancestorTags.push(tag);
    }
  }
  return ancestorTags;
}

export function getArtSource(artName: string): SpriteSource {
  return getOrCreateSource(artName, () => {
    const svg = readArtFile(artName);
    const viewBox = getAttribute(svg, 'viewBox')?.split(' ').map(Number) ?? [];
    const [left = 0, top = 0, width, height] = viewBox;
    if (!width || !height) {
      throw new Error(`The SVG root needs a viewBox: artName=${artName}`);
    }
    return { svg, left, top, width, height };
  });
}

/** The group keeps the transforms and filters of its ancestors. */
export function getGroupSource(artName: string, groupId: string): SpriteSource {
  return getOrCreateSource(`${artName}#${groupId}`, () => {
    const { svg } = getArtSource(artName);
    const match = svg.match(new RegExp(`<g\\s(?:[^>]*\\s)?id="${groupId}"[^>]*>`));
    if (match?.index === undefined) {
      throw new Error(`No such group: artName=${artName}, groupId=${groupId}`);
    }
    const contentStart = match.index + match[0].length;
    const openingTags = listAncestorTags(svg, contentStart);
    const content = svg.slice(contentStart, findGroupEnd(svg, contentStart));
    const definitions = (svg.match(DEFINITIONS_PATTERN) ?? []).join('');
    return createFittedSource(
      openingTags.join('') + content + '</g>'.repeat(openingTags.length) + definitions,
    );
  });
}

export function getMarkupSource(markup: string): SpriteSource {
  return getOrCreateSource(markup, () => createFittedSource(markup));
}
