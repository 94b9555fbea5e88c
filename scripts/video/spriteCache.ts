import { loadImage, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { renderClay } from '../art/renderClay';

/** Pixels per drawing unit. Neighbours differ by at most 2, which bilinear filtering handles. */
const RESOLUTION_TIERS = [0.125, 0.25, 0.5, 1, 2, 3, 4, 6];
const MAX_UPSCALE = 1.2;
const MAX_SPRITE_SIZE_PX = 2560;

/** A complete SVG document and its viewBox. Images are cached by the identity of this object. */
export interface SpriteSource {
  svg: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

const imagesBySource = new Map<SpriteSource, Map<number, Image>>();
let missingSprites: { source: SpriteSource; tier: number }[] = [];

function selectTier(source: SpriteSource, pixelsPerUnit: number): number {
  const maxTier = Math.max(1, MAX_SPRITE_SIZE_PX / Math.max(source.width, source.height));
  const allowedTiers = RESOLUTION_TIERS.filter(tier => tier <= maxTier);
  return allowedTiers.find(tier => tier * MAX_UPSCALE >= pixelsPerUnit) ?? allowedTiers.at(-1)!;
}

/** Tiers below 1 are resized from tier 1, so a pop-in animation costs one clay render. */
async function renderTier(source: SpriteSource, tier: number): Promise<Buffer> {
  if (tier >= 1) {
    return renderClay(source.svg, tier);
  }
  return sharp(await renderClay(source.svg, 1))
    .resize(Math.ceil(source.width * tier), Math.ceil(source.height * tier), { fit: 'fill' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Draws `source` in its own units under the current transform, or records it as missing. */
export function drawSprite(context: SKRSContext2D, source: SpriteSource): void {
  const { a, b, c, d } = context.getTransform();
  const tier = selectTier(source, Math.max(Math.hypot(a, b), Math.hypot(c, d)));
  const image = imagesBySource.get(source)?.get(tier);
  if (image) {
    context.drawImage(image, source.left, source.top, source.width, source.height);
  } else {
    missingSprites.push({ source, tier });
  }
}

/** Renders the sprites that were skipped. Returns true when the frame must be drawn again. */
export async function loadMissingSprites(): Promise<boolean> {
  const requests = missingSprites;
  missingSprites = [];
  for (const { source, tier } of requests) {
    const images = imagesBySource.get(source) ?? new Map<number, Image>();
    imagesBySource.set(source, images);
    if (!images.has(tier)) {
      images.set(tier, await loadImage(await renderTier(source, tier)));
    }
  }
  return requests.length > 0;
}
