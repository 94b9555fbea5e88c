import sharp from 'sharp';
import { applyLighting, type FinishName } from './lighting';
import { readOrRender } from './renderCache';
import { createDataUri, findGroupEnd, parseSvg, wrapInSvg } from './svgMarkup';

const CLAY_GROUP_PATTERN = /<g\s[^>]*data-clay="(gloss|matte|soft) ([\d.]+)"[^>]*>/g;
const MIN_GROUP_SCALE = 1.25;
const SUPERSAMPLING = 1.25;

interface ClayGroup {
  markup: string;
  finishName: FinishName;
  radius: number;
}

/** Returns an `<image>` element that shows `group` inflated and lit. */
async function renderGroup(group: ClayGroup, scale: number): Promise<string> {
  const { markup, finishName, radius } = group;
  const bounds = parseSvg(wrapInSvg('width="4000" height="4000"', markup)).getBBox();
  if (!bounds) {
    throw new Error(`Clay group has no visible geometry: markup=${markup.slice(0, 120)}`);
  }
  const shadowSize = Math.min(9, 1.5 + radius * 0.22);
  const padding = Math.ceil(shadowSize * 3.5 + 4);
  const left = Math.floor(bounds.x - padding);
  const top = Math.floor(bounds.y - padding);
  const width = Math.ceil((bounds.width + 2 * padding) * scale);
  const height = Math.ceil((bounds.height + 2 * padding) * scale);
  const viewBox = `${left} ${top} ${width / scale} ${height / scale}`;
  const flatSvg = wrapInSvg(`width="${width}" height="${height}" viewBox="${viewBox}"`, markup);
  const litPixels = applyLighting(
    { width, height, pixels: parseSvg(flatSvg).render().pixels },
    { finishName, bevelPx: radius * scale * 1.15, shadowSizePx: shadowSize * scale },
  );
  const png = await sharp(litPixels, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 2 })
    .toBuffer();
  const size = `width="${width / scale}" height="${height / scale}"`;
  return `<image x="${left}" y="${top}" ${size} href="${createDataUri(png)}"/>`;
}

/**
 * Replaces the content of each `<g data-clay="<finish> <radius>">` with its lit image.
 * `scale` is output pixels per SVG unit. Clay groups must not be nested.
 */
export async function renderClayGroups(svg: string, scale: number): Promise<string> {
  const definitions = (svg.match(/<defs>[\s\S]*?<\/defs>/g) ?? []).join('');
  // Quantising the scale lets renders at similar sizes share cache entries.
  const groupScale = Math.max(MIN_GROUP_SCALE, Math.ceil(scale * SUPERSAMPLING * 4) / 4);
  let result = '';
  let offset = 0;
  for (const match of svg.matchAll(CLAY_GROUP_PATTERN)) {
    if (match.index < offset) {
      throw new Error(`Clay groups must not be nested: tag=${match[0]}`);
    }
    const contentStart = match.index + match[0].length;
    const contentEnd = findGroupEnd(svg, contentStart);
    const content = svg.slice(contentStart, contentEnd);
    const group: ClayGroup = {
      markup: /url\(#|href="#/.test(content) ? definitions + content : content,
      finishName: match[1] as FinishName,
      radius: Number(match[2]),
    };
    const image = await readOrRender(
      ['group', group.finishName, group.radius, groupScale, group.markup],
      async () => Buffer.from(await renderGroup(group, groupScale)),
    );
    result += svg.slice(offset, contentStart) + image.toString();
    offset = contentEnd;
  }
  return result + svg.slice(offset);
}
