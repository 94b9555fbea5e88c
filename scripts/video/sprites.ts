// Synchronous drawing of clay art. A sprite that is not rendered yet is skipped, so a frame loop is
// `do { drawFrame(); } while (await loadMissingSprites());`.
import type { SKRSContext2D } from '@napi-rs/canvas';
import { clampValue } from './animation';
import { drawSprite, type SpriteSource } from './spriteCache';
import { getArtSource, getGroupSource, getMarkupSource } from './spriteSources';

export { loadMissingSprites } from './spriteCache';

/** Fractions of the art's viewBox. */
const NAMED_ANCHORS = {
  center: { x: 0.5, y: 0.5 },
  bottom: { x: 0.5, y: 1 },
  top: { x: 0.5, y: 0 },
  left: { x: 0, y: 0.5 },
  right: { x: 1, y: 0.5 },
  topLeft: { x: 0, y: 0 },
};

export type Anchor = keyof typeof NAMED_ANCHORS | { x: number; y: number };

interface Placement {
  x: number;
  y: number;
  /** Radians, clockwise about (`x`, `y`). */
  rotation?: number;
  flipX?: boolean;
  opacity?: number;
}

export interface ArtPlacement extends Placement {
  /** The drawn width of the whole viewBox. */
  width: number;
  /** Stretches the art. The default keeps its aspect ratio. */
  height?: number;
  /** The point of the viewBox that lies at (`x`, `y`). The default is `center`. */
  anchor?: Anchor;
}

export interface ClayPlacement extends Partial<Placement> {
  scale?: number;
}

function applyPlacement(context: SKRSContext2D, placement: Partial<Placement>): void {
  const { x = 0, y = 0, rotation = 0, flipX = false, opacity = 1 } = placement;
  context.translate(x, y);
  context.rotate(rotation);
  context.scale(flipX ? -1 : 1, 1);
  context.globalAlpha *= clampValue(opacity);
}

function drawInViewBox(
  context: SKRSContext2D,
  source: SpriteSource,
  viewBox: SpriteSource,
  placement: ArtPlacement,
): void {
  const { width, height = (width * viewBox.height) / viewBox.width, anchor = 'center' } = placement;
  if (width <= 0 || height <= 0) {
    return;
  }
  const fraction = typeof anchor === 'string' ? NAMED_ANCHORS[anchor] : anchor;
  context.save();
  applyPlacement(context, placement);
  context.scale(width / viewBox.width, height / viewBox.height);
  context.translate(
    -viewBox.left - fraction.x * viewBox.width,
    -viewBox.top - fraction.y * viewBox.height,
  );
  drawSprite(context, source);
  context.restore();
}

function drawAtOrigin(context: SKRSContext2D, source: SpriteSource, placement: ClayPlacement) {
  const { scale = 1 } = placement;
  if (scale <= 0) {
    return;
  }
  context.save();
  applyPlacement(context, placement);
  context.scale(scale, scale);
  drawSprite(context, source);
  context.restore();
}

/** Draws `media/art/<artName>.svg`, for example `props/crate`. */
export function drawArt(context: SKRSContext2D, artName: string, placement: ArtPlacement): void {
  const source = getArtSource(artName);
  drawInViewBox(context, source, source, placement);
}

/** Draws only `<g id="groupId">`, where `drawArt` would draw it with the same `placement`. */
export function drawArtGroup(
  context: SKRSContext2D,
  artName: string,
  groupId: string,
  placement: ArtPlacement,
): void {
  drawInViewBox(context, getGroupSource(artName, groupId), getArtSource(artName), placement);
}

/** Draws `<g id="groupId">` in SVG units with the SVG's origin at (`x`, `y`), for part sheets. */
export function drawArtPart(
  context: SKRSContext2D,
  artName: string,
  groupId: string,
  placement: ClayPlacement = {},
): void {
  drawAtOrigin(context, getGroupSource(artName, groupId), placement);
}

/**
 * Draws SVG elements with `data-clay` groups, with their origin at (`x`, `y`). Each distinct
 * `markup` costs one render, so round its numbers and animate through `placement`.
 */
export function drawClay(
  context: SKRSContext2D,
  markup: string,
  placement: ClayPlacement = {},
): void {
  drawAtOrigin(context, getMarkupSource(markup), placement);
}
