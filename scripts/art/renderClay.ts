import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { ART_DIRECTORY } from '../paths';
import { renderClayGroups } from './clayGroups';
import { readOrRender } from './renderCache';
import { createDataUri, getAttribute, getSvgSize, parseSvg } from './svgMarkup';

const INCLUDE_PATTERN = /<image\s[^>]*href="([^":]+)\.svg"[^>]*>/g;
const BASE_DENSITY_DPI = 72;

// Removes the faint part of the contact shadows, so that a cut-out has no halo.
const TRIM_SHADOW_FILTER = `<filter id="trim-shadow" color-interpolation-filters="sRGB">
  <feComponentTransfer><feFuncA type="linear" slope="1.73" intercept="-0.73"/></feComponentTransfer>
</filter>`;

/** Reads `media/art/<artName>.svg`, for example `props/crate`. */
function readArtSource(artName: string): Promise<string> {
  return fs.readFile(path.join(ART_DIRECTORY, `${artName}.svg`), 'utf8');
}

/** Inlines each `<image href="props/crate.svg" width height>`, resolved against `media/art`. */
async function renderIncludes(svg: string, scale: number): Promise<string> {
  let result = svg;
  for (const [tag, artName] of svg.matchAll(INCLUDE_PATTERN)) {
    const source = await readArtSource(artName!);
    const { viewBoxWidth } = getSvgSize(source);
    const drawnScale = (scale * Number(getAttribute(tag, 'width') ?? viewBoxWidth)) / viewBoxWidth;
    const png = await renderClay(source, Math.ceil(drawnScale * 4) / 4);
    result = result.replace(tag, tag.replace(`${artName}.svg`, createDataUri(png)));
  }
  return result;
}

/** Converts `<text>` to outlines in the app's fonts, because sharp sees only system fonts. */
function outlineText(svg: string): string {
  return svg.includes('<text') ? parseSvg(svg).toString() : svg;
}

/** Rasterises a clay SVG to PNG at `scale` output pixels per viewBox unit. */
export async function renderClay(svg: string, scale: number): Promise<Buffer> {
  const withIncludes = await renderIncludes(svg, scale);
  return readOrRender(['image', scale, withIncludes], async () => {
    const { outputWidth, viewBoxWidth } = getSvgSize(svg);
    const lit = await renderClayGroups(withIncludes, scale);
    const complete = outlineText(lit.replace(/<\/svg>\s*$/, `${TRIM_SHADOW_FILTER}</svg>`));
    const density = (BASE_DENSITY_DPI * scale * viewBoxWidth) / outputWidth;
    return sharp(Buffer.from(complete), { density, unlimited: true })
      .png({ compressionLevel: 2 })
      .toBuffer();
  });
}

/** Rasterises `media/art/<artName>.svg` at the size that its root element declares. */
export async function renderArt(artName: string): Promise<Buffer> {
  const svg = await readArtSource(artName);
  const { outputWidth, viewBoxWidth } = getSvgSize(svg);
  return renderClay(svg, outputWidth / viewBoxWidth);
}
