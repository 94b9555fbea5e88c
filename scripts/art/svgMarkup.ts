import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { FONT_DIRECTORY } from '../paths';

const FONT_FILES = ['Jua-Regular.ttf', 'Pretendard-Bold.otf'].map(fileName =>
  path.join(FONT_DIRECTORY, fileName),
);

/** Parses `svg` with the app's fonts; `<text>` defaults to Jua. */
export function parseSvg(svg: string): Resvg {
  const fontFiles = svg.includes('<text') ? FONT_FILES : [];
  return new Resvg(svg, { font: { loadSystemFonts: false, fontFiles, defaultFontFamily: 'Jua' } });
}

export function wrapInSvg(attributes: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

export function getAttribute(tag: string, name: string): string | undefined {
  return tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1];
}

export function createDataUri(png: Buffer): string {
  return `data:image/png;base64,${png.toString('base64')}`;
}

export interface SvgSize {
  /** Output pixels: the root element's `width`. */
  outputWidth: number;
  viewBoxWidth: number;
  viewBoxHeight: number;
}

export function getSvgSize(svg: string): SvgSize {
  const rootTag = svg.match(/<svg[^>]*>/)?.[0] ?? '';
  const [, , viewBoxWidth, viewBoxHeight] = getAttribute(rootTag, 'viewBox')?.split(' ') ?? [];
  const outputWidth = getAttribute(rootTag, 'width');
  if (!viewBoxWidth || !viewBoxHeight || !outputWidth) {
    throw new Error(`The SVG root needs viewBox, width and height attributes: tag=${rootTag}`);
  }
  return {
    outputWidth: Number(outputWidth),
    viewBoxWidth: Number(viewBoxWidth),
    viewBoxHeight: Number(viewBoxHeight),
  };
}

/** Returns the offset of the `</g>` that closes the group whose content starts at `offset`. */
export function findGroupEnd(svg: string, offset: number): number {
  const tagPattern = /<g[\s>]|<\/g>/g;
  tagPattern.lastIndex = offset;
  let depth = 1;
  for (const tag of svg.matchAll(tagPattern)) {
    depth += tag[0] === '</g>' ? -1 : 1;
    if (depth === 0) {
      return tag.index;
    }
  }
  throw new Error(`Unclosed group: offset=${offset}`);
}
